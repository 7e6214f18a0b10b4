import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { Failure } from '@/core/errors';
import type { Sharer } from '@/core/ports';
import { extensionOf } from '@/core/stored-uri';
import { mimeTypeFor } from '@/utils/mime-types';

import { existingFileAt } from './store';

export const sharer: Sharer = {
  async share(uris) {
    const urls = uris.map((uri) => existingFileAt(uri).uri);
    const [url] = urls;
    if (!url) return;
    try {
      // expo-sharing takes only one file.
      if (urls.length > 1) await Share.open({ urls, failOnCancel: false });
      else await shareAsync(url, { mimeType: mimeTypeFor(extensionOf(url)) });
    } catch (cause) {
      throw new Failure('Unsupported', 'Sharing did not work. Try again.', { cause });
    }
  },
};

import { downloadZip } from 'client-zip';

import type { Downloads } from '@/core/ports';

import { fileAt } from './files';

/** The browser gives no word of when it has finished reading a download's address. */
const ADDRESS_LIFE_MS = 60_000;

export const downloads: Downloads = {
  type: 'downloads',

  async download(uris) {
    const files = await Promise.all(uris.map(fileAt));
    const single = files.length === 1 ? files[0] : undefined;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(single ?? (await downloadZip(files).blob()));
    link.download = single?.name ?? 'photos-small.zip';
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
  },
};

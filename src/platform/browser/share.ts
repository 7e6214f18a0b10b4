import { Failure } from '@/core/errors';
import type { Sharer } from '@/core/ports';

import { fileAt } from './files';

const canShareFiles = navigator.canShare?.({
  files: [new File([], 'photo.jpg', { type: 'image/jpeg' })],
});

async function share(uris: string[]): Promise<void> {
  const files = await Promise.all(uris.map(fileAt));
  await navigator.share({ files }).catch((cause: DOMException) => {
    if (cause.name === 'AbortError') return;
    throw new Failure('Unsupported', 'This browser cannot share that. Save it instead.', { cause });
  });
}

export const sharer: Sharer | null = canShareFiles ? { share } : null;

import type { OpenFile } from '@/core/ports';

const held = new Map<string, { opening: Promise<OpenFile>; users: number }>();

/** Opens a file once for all who show it at the same time, since a HEIC takes seconds to decode. */
export async function openShared(key: string, open: () => Promise<OpenFile>): Promise<OpenFile> {
  const entry = held.get(key) ?? { opening: open(), users: 0 };
  held.set(key, entry);
  entry.users++;
  const file = await entry.opening.catch((error) => {
    held.delete(key);
    throw error;
  });
  function close() {
    if (--entry.users > 0) return;
    held.delete(key);
    file.close();
  }
  return { url: file.url, close };
}

import { useState } from 'react';

import type { OpenFile } from '@/core/ports';
import { useOpenFile } from '@/hooks/use-open-file';

export type Trouble = 'gone' | 'unreadable';
export type OpenSide = ReturnType<typeof useSide>;

/** One of the two files: its address once it is open, or why it cannot be shown. */
export function useSide(uri: string | null, open: (uri: string) => Promise<OpenFile | null>) {
  const [unreadable, setUnreadable] = useState(false);
  const onError = () => setUnreadable(true);
  const file = useOpenFile(uri ?? '', async () => {
    if (uri === null) return null;
    return open(uri).catch(() => {
      onError();
      return null;
    });
  });
  const gone = file.status === 'gone' ? 'gone' : null;
  const trouble: Trouble | null = unreadable ? 'unreadable' : gone;
  return { url: file.status === 'open' ? file.url : null, trouble, onError };
}

import { useEffect, useEffectEvent, useState } from 'react';

import type { OpenFile } from '@/core/ports';

export type Opened = { status: 'opening' } | { status: 'gone' } | { status: 'open'; url: string };

/** Holds a file open while mounted, and opens it again when `key` changes. */
export function useOpenFile(key: string, open: () => Promise<OpenFile | null>): Opened {
  const [opened, setOpened] = useState<{ key: string; url: string | null }>();
  const openLatest = useEffectEvent(open);

  useEffect(() => {
    let isCurrent = true;
    const opening = openLatest().catch(() => null);
    opening.then((file) => isCurrent && setOpened({ key, url: file?.url ?? null }));
    return () => {
      isCurrent = false;
      opening.then((file) => file?.close());
    };
  }, [key]);

  if (opened?.key !== key) return { status: 'opening' };
  return opened.url === null ? { status: 'gone' } : { status: 'open', url: opened.url };
}

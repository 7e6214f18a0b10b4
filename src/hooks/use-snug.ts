import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Snug } from '@/core/snug';
import type { SnugState } from '@/core/state';

export const SnugContext = createContext<Snug | null>(null);

export function useSnug(): Snug {
  const snug = use(SnugContext);
  if (!snug) throw new Error('useSnug needs the root layout above it.');
  return snug;
}

export function useSnugState<Slice>(select: (state: SnugState) => Slice): Slice {
  return useStore(useSnug().state, select);
}

import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { MediaKind } from '@/core/model';
import type { Draft } from '@/core/state';
import { useSnug } from '@/hooks/use-snug';

/** Holds the draft that a settings screen opened with. Reached by a link, it goes home. */
export function WithDraft({
  kind,
  children,
}: {
  kind: MediaKind;
  children(draft: Draft): ReactNode;
}) {
  const { state } = useSnug();
  const [draft] = useState(() => state.getState().draft);
  return draft?.kind === kind ? children(draft) : <Redirect href="/" />;
}

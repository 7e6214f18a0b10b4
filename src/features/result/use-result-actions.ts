import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Question } from '@/components/dialog';
import type { NoticeProps } from '@/components/notice';
import { reasonFor } from '@/core/errors';
import type { JobRecord } from '@/core/history';
import { isShareable, type Deliverable } from '@/core/outputs';
import { goHome, settingsRouteFor } from '@/hooks/navigation';
import { useFocusedValue } from '@/hooks/use-focused-value';
import { useSnug } from '@/hooks/use-snug';

import { useSave } from './use-save';

export type ResultActions = ReturnType<typeof useResultActions>;

/** Everything that Result can do. One action runs at a time, and its failure shows as `notice`. */
export function useResultActions(record: JobRecord, ask: (question: Question) => void) {
  const { drafts, jobs, outputs, services } = useSnug();
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const busy = useRef(false);

  async function attempt(action: () => Promise<unknown>) {
    if (busy.current) return;
    busy.current = true;
    setNotice(null);
    await action().catch((error) => setNotice({ kind: 'problem', text: reasonFor(error) }));
    busy.current = false;
  }

  const goneIds = useFocusedValue(
    useCallback(async () => {
      const entries = record.entries.filter(isShareable);
      const sizes = await Promise.all(
        entries.map(({ output }) => services.files.sizeOf(output.outputUri)),
      );
      return entries.filter((_, index) => sizes[index] === null).map(({ item }) => item.id);
    }, [record, services]),
  );
  const isGone = ({ item }: Deliverable) => goneIds?.includes(item.id) ?? false;

  function remove(entries: Deliverable[]) {
    const onYes = () =>
      attempt(() => {
        if (entries.length === record.entries.filter(isShareable).length) goHome();
        return outputs.remove(record, entries);
      });
    if (entries.every(isGone)) return onYes();
    ask({
      title: entries.length === 1 ? 'Delete this output?' : `Delete ${entries.length} outputs?`,
      text: 'Your originals and anything that you saved are not touched.',
      yes: 'Delete',
      no: 'Keep',
      onYes,
    });
  }

  const reopen = () =>
    attempt(async () => router.replace(settingsRouteFor((await drafts.reopen(record)).kind)));

  const retry = () =>
    attempt(async () => {
      const draft = await drafts.reopen(record);
      if (await jobs.start(draft, record.settings, record.job.id)) router.push('/progress');
    });

  return {
    ...useSave(record, { attempt, ask, setNotice }),
    notice,
    isGone,
    canShare: services.sharer !== null,
    share: (entries: Deliverable[]) => attempt(() => outputs.share(entries)),
    remove,
    reopen,
    retry,
  };
}

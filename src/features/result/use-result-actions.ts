import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Question } from '@/components/dialog';
import type { NoticeProps } from '@/components/notice';
import { announceLateProblem } from '@/components/toasts';
import { reasonFor } from '@/core/errors';
import type { JobRecord } from '@/core/history';
import { isShareable, type Deliverable } from '@/core/outputs';
import type { Draft } from '@/core/state';
import { goHome, settingsRouteFor } from '@/hooks/navigation';
import { useFocusedValue } from '@/hooks/use-focused-value';
import { useSnug } from '@/hooks/use-snug';

import { useSave } from './use-save';

export type ResultActions = ReturnType<typeof useResultActions>;

/** A save goes on after Result has closed, and its failure must still be seen. */
function useNotice() {
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function show(next: NoticeProps | null) {
    if (isOpen.current) setNotice(next);
    else if (next?.kind === 'problem') announceLateProblem(next.text);
  }
  return [notice, show] as const;
}

/** Everything that Result can do. One action runs at a time, and its failure shows as `notice`. */
export function useResultActions(record: JobRecord, ask: (question: Question) => void) {
  const { drafts, jobs, outputs, services, state } = useSnug();
  const [notice, setNotice] = useNotice();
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
      attempt(async () => {
        if (entries.length === record.entries.filter(isShareable).length) {
          goHome();
          // The screen has to leave before its job does, or it would say that the job is missing.
          await new Promise((resolve) => setTimeout(resolve));
        }
        await outputs.remove(record, entries);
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

  const { kind } = record.job;
  const openSettings = () => router.replace(settingsRouteFor(kind));

  async function chooseAgain() {
    if (await drafts.pick(kind, record.settings)) return openSettings();
    const text = state.getState().pickProblem;
    drafts.forgetProblem();
    if (text) setNotice({ kind: 'problem', text });
  }

  const withOriginals = (then: (draft: Draft) => unknown) =>
    attempt(async () => {
      const draft = await drafts.reopen(record);
      if (draft) return then(draft);
      ask({
        title: 'Choose the original again?',
        text: 'Snug no longer has a copy of it. Your settings are kept.',
        yes: 'Choose',
        no: 'Not now',
        onYes: () => attempt(chooseAgain),
      });
    });

  async function restart(draft: Draft) {
    if (await jobs.start(draft, record.settings, record.job.id)) router.push('/progress');
  }

  return {
    ...useSave(record, { attempt, ask, setNotice }),
    notice,
    isGone,
    canShare: services.sharer !== null,
    share: (entries: Deliverable[]) => attempt(() => outputs.share(entries)),
    remove,
    reopen: () => withOriginals(openSettings),
    retry: () => withOriginals(restart),
  };
}

import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Question } from '@/components/dialog';
import type { NoticeProps } from '@/components/notice';
import { announce } from '@/components/toasts';
import { isFailure } from '@/core/errors';
import type { JobRecord } from '@/core/history';
import type { Deliverable, SaveReport } from '@/core/outputs';
import type { Gallery } from '@/core/ports';
import { findReplaceable, replaceOriginals, type KeptReason } from '@/core/replace-originals';
import { useSnug, useSnugState } from '@/hooks/use-snug';

import { failedSaveWords, keptWords, replaceWords, savedWords } from './result-words';

type Tools = {
  attempt(action: () => Promise<unknown>): Promise<void>;
  ask(question: Question): void;
  setNotice(notice: NoticeProps): void;
};

/** Saving, with the permission before it and "Replace original" after it. */
export function useSave({ settings }: JobRecord, { attempt, ask, setNotice }: Tools) {
  const { outputs, services } = useSnug();
  const { albumName, replaceOriginal } = useSnugState((state) => state.preferences);
  const gallery = services.saver.type === 'gallery' ? services.saver : null;
  const [isSaving, setIsSaving] = useState(false);
  const [saveProblems, setSaveProblems] = useState<Record<string, string>>({});
  const awaitingAccess = useRef<Deliverable[] | null>(null);

  const sayKept = (reason: KeptReason) => setNotice({ kind: 'info', text: keptWords[reason] });

  async function offerReplace(library: Gallery, saved: Deliverable[]) {
    const { replaceable, kept } = await findReplaceable(library, saved);
    if (kept[0]) sayKept(kept[0]);
    if (replaceable.length === 0) return;
    ask({
      ...replaceWords(replaceable, settings),
      yes: 'Delete',
      no: 'Keep',
      onYes: () =>
        attempt(async () => {
          const outcome = await replaceOriginals(library, replaceable);
          if (outcome !== 'deleted') sayKept(outcome);
          else announce(replaceable.length === 1 ? 'Original deleted' : 'Originals deleted');
        }),
    });
  }

  async function tell(report: SaveReport) {
    const { saved, savedBefore, failed } = report;
    setSaveProblems(
      Object.fromEntries(failed.map(({ item, reason }) => [item.id, `Not saved. ${reason}`])),
    );
    if (saved.length > 0) announce(savedWords(report, gallery && albumName));
    else if (savedBefore.length > 0) {
      announce('Already saved', { label: 'Save again', onClick: () => save(savedBefore, true) });
    } else if (failed.length === 0) announce('Already in your gallery');
    if (gallery && replaceOriginal) await offerReplace(gallery, saved);
    if (failed.length > 0) setNotice({ kind: 'problem', text: failedSaveWords(report) });
  }

  const save = (entries: Deliverable[], again = false): Promise<void> =>
    attempt(() => {
      setIsSaving(true);
      return outputs
        .save(entries, again)
        .finally(() => setIsSaving(false))
        .then(tell, (error) => {
          if (!isFailure(error, 'NoAccess')) throw error;
          awaitingAccess.current = entries;
          router.navigate({ pathname: '/permission', params: { to: 'save' } });
        });
    });

  const resume = useEffectEvent(async () => {
    const entries = awaitingAccess.current;
    awaitingAccess.current = null;
    if (entries && (await gallery?.canSave())) save(entries);
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) resume();
  }, [isFocused]);

  return { save, isSaving, saveProblems, saveLabel: gallery ? 'Save to gallery' : 'Save' };
}

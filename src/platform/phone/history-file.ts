import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { HistoryFile } from '@/core/ports';
import { inTurn } from '@/utils/in-turn';

import { deleteIfPresent, failureFor } from './store';

// Expo can neither write nor replace a file in one step, so new text takes three names in turn.
/** Being written: never read. */
const draft = () => new File(Paths.document, 'history.draft');
/** Whole, and newer than the current file, which may already be deleted. */
const next = () => new File(Paths.document, 'history.next.json');
const current = () => new File(Paths.document, 'history.json');

const SET_ASIDE = 'history-unread-';
const setAsideFiles = () => Paths.document.list().filter(({ name }) => name.startsWith(SET_ASIDE));

/** Takes a write through its last step, which a kill may have cut short. */
async function finishWrite(): Promise<void> {
  deleteIfPresent(draft());
  if (next().exists) await next().move(current(), { overwrite: true });
}

const onDisk = inTurn();

const whenWhole = <T>(task: () => Promise<T>) => onDisk(() => finishWrite().then(task));

export const historyFile: HistoryFile = {
  read: () => whenWhole(async () => (current().exists ? current().text() : null)),

  write: (text) =>
    whenWhole(async () => {
      try {
        draft().write(text);
        await draft().move(next());
      } catch (error) {
        throw failureFor(error, 'The list of recent jobs could not be saved.');
      } finally {
        await finishWrite();
      }
    }),

  setAside: () =>
    whenWhole(() => current().move(new File(Paths.document, `${SET_ASIDE}${randomUUID()}.json`))),

  hasSetAside: async () => setAsideFiles().length > 0,

  deleteSetAside: async () => setAsideFiles().forEach(deleteIfPresent),

  exclusively: inTurn(),

  // A phone runs one copy of the app.
  watch() {},
};

import { inTurn } from '@/utils/in-turn';

import { reasonFor } from './errors';
import { parseHistory, serialiseHistory, type History } from './history';
import type { HistoryFile } from './ports';
import type { StateStore } from './state';

type Change = (history: History) => History;

export type HistoryKeeper = ReturnType<typeof createHistoryKeeper>;

/**
 * Keeps `state.history` and the file in step. A change shows at once and is then applied to
 * whatever the file holds, since another browser tab may have written it. A change that cannot be
 * written stays in view and is tried again with the next one.
 */
export function createHistoryKeeper(file: HistoryFile, state: StateStore) {
  let known: { text: string | null; history: History } = { text: null, history: [] };
  let unwritten: Change[] = [];
  const queue = inTurn();

  const applied = (changes: Change[]) =>
    changes.reduce((history, change) => change(history), known.history);

  async function read() {
    const text = await file.read();
    if (text === known.text) return;
    try {
      known = { text, history: text === null ? [] : parseHistory(text) };
    } catch {
      await file.setAside();
      known = { text: null, history: [] };
      state.setState({ historySetAside: true });
    }
  }

  async function readAndWrite() {
    await read();
    const changes = unwritten;
    if (changes.length === 0) return;
    const history = applied(changes);
    const text = serialiseHistory(history);
    await file.write(text);
    known = { text, history };
    unwritten = unwritten.slice(changes.length);
  }

  /** Resolves to whether the file and the state now agree. Never rejects. */
  function sync(): Promise<boolean> {
    return queue(async () => {
      const historyProblem = await file.exclusively(readAndWrite).then(
        () => null,
        (error) =>
          `Snug could not update its history. ${reasonFor(error, 'Restart it to try again.')}`,
      );
      state.setState({ history: applied(unwritten), historyProblem });
      return historyProblem === null;
    });
  }

  function update(change: Change): Promise<boolean> {
    unwritten = [...unwritten, change];
    state.setState(({ history }) => ({ history: change(history) }));
    return sync();
  }

  file.watch(sync);
  return { sync, update };
}

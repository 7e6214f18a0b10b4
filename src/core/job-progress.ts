import { overallFraction, type StateStore } from './state';

/** The pace of the first moments, with start-up in it, says little about the rest. */
const SETTLED = { afterMs: 1000, fraction: 0.03 };

/** Puts one job's progress and time left in the state. */
export function createProgressReporter(state: StateStore) {
  let startedAtMs = Date.now();

  return (index: number, exact: number, attempt = 1): void => {
    const { run } = state.getState();
    // Whole percentages, so that an engine that reports every frame redraws nothing more.
    const fraction = Math.floor(Math.min(1, exact) * 100) / 100;
    if (!run || (run.fractions[index] === fraction && run.attempt === attempt)) return;
    if (attempt !== run.attempt) startedAtMs = Date.now();

    const fractions = run.fractions.map((old, at) => (at === index ? fraction : old));
    const done = overallFraction(fractions);
    const elapsedMs = Date.now() - startedAtMs;
    const isSettled = elapsedMs >= SETTLED.afterMs && done >= SETTLED.fraction;
    const remainingMs = isSettled ? (elapsedMs * (1 - done)) / done : null;
    state.setState({ run: { ...run, fractions, attempt, remainingMs } });
  };
}

import { mean } from '@/utils/statistics';

import type { Run, StateStore } from './state';

/** Engines report every frame or attempt, and redrawing that often would slow them down. */
const REDRAW_MS = 100;
/** The pace of the first moments, with start-up in it, says little about the rest. */
const SETTLED = { afterMs: 1000, fraction: 0.03 };

/** Puts the progress and the time left of the job that has just started in the state. */
export function createProgressReporter(state: StateStore, started: Run) {
  const fractions = [...started.fractions];
  let { attempt } = started;
  let attemptStartedAtMs = Date.now();
  let isDue = false;

  function publish() {
    isDue = false;
    const { run } = state.getState();
    if (run?.jobId !== started.jobId || run.status !== 'running') return;
    const done = mean(fractions);
    const elapsedMs = Date.now() - attemptStartedAtMs;
    const isSettled = elapsedMs >= SETTLED.afterMs && done >= SETTLED.fraction;
    const remainingMs = isSettled ? (elapsedMs * (1 - done)) / done : null;
    state.setState({ run: { ...run, fractions: [...fractions], attempt, remainingMs } });
  }

  return (index: number, exact: number, ofAttempt = 1): void => {
    const fraction = Math.floor(Math.min(1, exact) * 100) / 100;
    if (fractions[index] === fraction && ofAttempt === attempt) return;
    if (ofAttempt !== attempt) attemptStartedAtMs = Date.now();
    attempt = ofAttempt;
    fractions[index] = fraction;
    if (!isDue) setTimeout(publish, REDRAW_MS);
    isDue = true;
  };
}

import { createStore } from 'zustand/vanilla';

import type { Player } from './player';
import type { Timeline } from './timeline';
import { clamp } from './zoom';

const TICK_MS = 25;
/** Within this, the two count as together. */
const IN_STEP_S = 0.012;
/** Past this, the one ahead waits. With one tick added, it stays under 100 ms. */
const WAIT_S = 0.065;
const RATE_NUDGE = 0.1;
/** The two files can differ in length by a few frames, so this near counts as the end. */
const END_S = 0.25;
/** A player that stays stopped this long was paused by the system: a call, the background. */
const STOPPED_TICKS = 20;

export type Side = 'before' | 'after';
export type Playback = ReturnType<typeof createPlayback>;

/**
 * Drives two players as one. The output is heard, so it keeps its pace and the original is nudged
 * to match. Nothing seeks to catch up: a slow decoder would only fall behind again.
 */
export function createPlayback(timeline: Timeline) {
  const store = createStore(() => ({ playing: false, seconds: timeline.snap(0) }));
  const players = new Map<Side, Player>();
  const running = new Set<Side>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let rate = 1;
  let stoppedTicks = 0;
  let playsAfterScrub = false;
  /** Where the output has gone to show the original's frame, if it has left the position. */
  let matchedS: number | null = null;

  function setRunning(side: Side, runs: boolean) {
    const player = players.get(side);
    if (!player || running.has(side) === runs) return;
    running[runs ? 'add' : 'delete'](side);
    player[runs ? 'play' : 'pause']();
  }

  function keepInStep(before: Player, aheadS: number) {
    const waitsPast = (side: Side) => (running.has(side) ? WAIT_S : IN_STEP_S);
    setRunning('before', aheadS < waitsPast('before'));
    setRunning('after', -aheadS < waitsPast('after'));
    // A nudge lasts until the gap has closed, since each change of rate costs a player some work.
    const closing = (1 - rate) * aheadS > 0;
    const nudged = 1 - RATE_NUDGE * clamp(Math.trunc(aheadS / IN_STEP_S), -1, 1);
    if (closing || nudged === rate || !running.has('before')) return;
    rate = nudged;
    before.setRate(rate);
  }

  function tick() {
    const [before, after] = [players.get('before'), players.get('after')];
    if (!after) return;
    const seconds = after.time();
    if (before) keepInStep(before, before.time() - seconds);
    else setRunning('after', true);
    store.setState({ seconds });
    const stopped = [...running].some((side) => players.get(side)?.isStopped());
    stoppedTicks = stopped ? stoppedTicks + 1 : 0;
    if (stoppedTicks >= STOPPED_TICKS) pause();
  }

  function stopAt(seconds: number) {
    clearInterval(timer);
    matchedS = null;
    store.setState({ playing: false, seconds: timeline.snap(seconds) });
    for (const [side, player] of players) {
      setRunning(side, false);
      player.seek(store.getState().seconds);
    }
  }

  const pause = () => stopAt(players.get('after')?.time() ?? store.getState().seconds);

  const isAtEnd = () => store.getState().seconds > timeline.snap(Infinity) - END_S;

  function play() {
    if (store.getState().playing) return;
    if (isAtEnd()) stopAt(0);
    else if (matchedS !== null) stopAt(store.getState().seconds);
    store.setState({ playing: true });
    stoppedTicks = 0;
    timer = setInterval(tick, TICK_MS);
    // At once, since a browser lets sound start only from a tap.
    setRunning('after', true);
    setRunning('before', true);
  }

  return {
    store,
    play,
    pause,

    /** In a trimmed or unevenly timed original, a seek can end a frame off. The output follows it. */
    matchFrames() {
      if (store.getState().playing) return;
      const after = players.get('after');
      const [beforeS, afterS] = [players.get('before')?.frameTime?.(), after?.frameTime?.()];
      const matchS = beforeS == null || afterS == null ? null : timeline.matchAt(beforeS, afterS);
      if (matchS === null || matchS === matchedS) return;
      matchedS = matchS;
      after?.seek(matchS);
    },

    /** Players also report an end when a seek lands there. */
    end() {
      if (store.getState().playing) stopAt(Infinity);
    },

    scrub(seconds: number) {
      playsAfterScrub ||= store.getState().playing;
      stopAt(seconds);
    },

    endScrub() {
      if (playsAfterScrub && !isAtEnd()) play();
      playsAfterScrub = false;
    },

    /** Null means that the player is being released, and may not be touched again. */
    attach(side: Side, player: Player | null) {
      running.delete(side);
      if (side === 'before') rate = 1;
      if (player) {
        players.set(side, player);
        player.seek(store.getState().seconds);
        return;
      }
      players.delete(side);
      if (side === 'before') return;
      clearInterval(timer);
      store.setState({ playing: false, seconds: timeline.snap(store.getState().seconds) });
    },
  };
}

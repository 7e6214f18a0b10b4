import type { StoredUri } from '@/core/stored-uri';

import { createQueue } from '../../media/photo/queue';
import { bridgeTo } from '../worker-bridge';
import type { PhotoWorkerApi } from './photo.worker';

/**
 * Two at least, so that thumbnails have a worker while an estimate holds another. On four cores a
 * fourth is no faster, since the page needs one, and it raises the peak memory.
 */
export const POOL_SIZE = Math.min(3, Math.max(2, navigator.hardwareConcurrency));
/** A worker that has decoded HEIC keeps that memory until it ends. */
const IDLE_MS = 30_000;
/** A worker's spent buffers wait long for collection. Replacing it keeps a long batch's memory flat. */
const PHOTOS_PER_WORKER = 5;

const startWorker = () => new Worker(new URL('./photo.worker', window.location.href));

export type Call = ReturnType<typeof bridgeTo<PhotoWorkerApi>>['call'];

function createSlot() {
  const bridge = bridgeTo<PhotoWorkerApi>(startWorker);
  const enqueue = createQueue();
  let photosDone = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const slot = {
    /** The photo that the worker keeps decoded. */
    holds: null as StoredUri | null,
    usedAt: 0,
    load: 0,
    run<T>(task: (call: Call) => Promise<T>, signal?: AbortSignal): Promise<T> {
      clearTimeout(idleTimer);
      slot.load++;
      const result = enqueue(() => task(bridge.call), signal);
      void enqueue(() => {
        if (--slot.load === 0 && !slot.holds) idleTimer = setTimeout(bridge.stop, IDLE_MS);
      });
      return result;
    },
    release() {
      slot.holds = null;
      const isSpent = ++photosDone % PHOTOS_PER_WORKER === 0;
      void slot.run(async (call) => {
        // It only fails when the worker has ended, which frees the photo too.
        await call('release', undefined).catch(() => {});
        if (isSpent) bridge.stop();
      });
    },
  };
  return slot;
}

export type Slot = ReturnType<typeof createSlot>;

const slots = Array.from({ length: POOL_SIZE }, createSlot);

const first = (candidates: Slot[], rank: (slot: Slot) => number) =>
  candidates.toSorted((a, b) => rank(a) - rank(b))[0];

export const leastBusySlot = (): Slot => first(slots, ({ load }) => load)!;

/** A worker that has nothing to do and no photo in hand. A running job leaves none. */
export const spareSlot = (): Slot | undefined => slots.find(({ holds, load }) => !holds && !load);

export const slotHolding = (uri: StoredUri): Slot | undefined =>
  slots.find(({ holds }) => holds === uri);

/** The worker that has this photo in hand, or else the one that can best take it. */
export function slotFor(uri: StoredUri): Slot {
  const free = slots.filter(({ holds }) => !holds);
  const slot =
    slotHolding(uri) ?? first(free, ({ load }) => load) ?? first(slots, ({ usedAt }) => usedAt)!;
  if (slot.holds && slot.holds !== uri) slot.release();
  return Object.assign(slot, { holds: uri, usedAt: performance.now() });
}

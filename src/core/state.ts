import { createStore, type StoreApi } from 'zustand/vanilla';

import { defaultLimits, type Limits } from '@/constants/limits';

import type { History } from './history';
import type { Choices, Job, MediaKind, Source } from './model';
import { defaultPreferences, type Preferences } from './preferences';

/** What is on a settings screen. `choices` are those of an earlier job, to start from. */
export type Draft = { kind: MediaKind; sources: Source[]; choices: Choices | null };

/** The job that this copy of the app is running, or ran last. */
export type Run = {
  jobId: string;
  status: Job['status'];
  sources: Source[];
  /** 0 to 1 for each source. */
  fractions: number[];
  /** Which encode of a video this is, from 1. */
  attempt: number;
  /** Null until the pace is known. */
  remainingMs: number | null;
};

export type SnugState = {
  history: History;
  historyProblem: string | null;
  /** A history that could not be read was set aside during this run of the app. */
  historySetAside: boolean;
  preferences: Preferences;
  limits: Limits;
  /** The kind being chosen or read, from the tap until its settings can show. */
  picking: MediaKind | null;
  pickProblem: string | null;
  draft: Draft | null;
  run: Run | null;
};

export type StateStore = StoreApi<SnugState>;

export const createState = (): StateStore =>
  createStore<SnugState>(() => ({
    history: [],
    historyProblem: null,
    historySetAside: false,
    preferences: defaultPreferences,
    limits: defaultLimits,
    picking: null,
    pickProblem: null,
    draft: null,
    run: null,
  }));

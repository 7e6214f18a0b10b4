import * as v from 'valibot';

import { photoFacts, type PhotoFacts } from './photo-facts';
import { videoFacts, type VideoFacts } from './video-facts';

export const mediaKind = v.picklist(['video', 'photo']);
export const videoLevel = v.picklist(['light', 'balanced', 'strong']);

export const job = v.object({
  id: v.string(),
  kind: mediaKind,
  createdAt: v.string(),
  status: v.picklist(['pending', 'running', 'done', 'cancelled', 'failed']),
  settingsId: v.string(),
  itemIds: v.array(v.string()),
});

const choices = v.object({
  mode: v.picklist(['level', 'quality', 'target']),
  level: v.nullable(videoLevel),
  quality: v.nullable(v.number()),
  targetBytes: v.nullable(v.number()),
  /** Whether a photo target is for each photo or for the whole batch. */
  targetScope: v.picklist(['each', 'together']),
  maxLongEdgePx: v.nullable(v.number()),
  /** The short side as displayed. */
  maxHeightP: v.nullable(v.picklist([1080, 720, 480])),
  keepAudio: v.boolean(),
  outputFormat: v.picklist(['jpeg', 'original']),
});

export const compressionSettings = v.object({ id: v.string(), ...choices.entries });

const sourceFile = v.object({
  sourceUri: v.string(),
  sourceAssetId: v.nullable(v.string()),
  /** The user's own text: shown, never used as a path. */
  fileName: v.string(),
  sourceBytes: v.number(),
});

/** A picked photo that the probe refused. It stays in its batch, to be reported as failed. */
const unreadableFacts = v.object({ kind: v.literal('unreadable'), reason: v.string() });

const itemBase = { id: v.string(), jobId: v.string(), ...sourceFile.entries };

export const mediaItem = v.variant('kind', [
  v.object({ ...itemBase, ...videoFacts.entries }),
  v.object({ ...itemBase, ...photoFacts.entries }),
  v.object({ ...itemBase, ...unreadableFacts.entries }),
]);

export const output = v.object({
  id: v.string(),
  itemId: v.string(),
  /**
   * `no-gain` is "Already optimised"; `already-fits` was within its target from the start. For
   * both, the file is a copy of the source without its location, to share but not to save.
   */
  outcome: v.picklist(['smaller', 'no-gain', 'already-fits', 'failed']),
  /** Null after a failure, and once the user has deleted the file. */
  outputUri: v.nullable(v.string()),
  outputBytes: v.number(),
  width: v.number(),
  height: v.number(),
  estimatedBytes: v.number(),
  targetMet: v.nullable(v.boolean()),
  attempts: v.number(),
  savedAssetId: v.nullable(v.string()),
  sharedAt: v.nullable(v.string()),
  error: v.nullable(v.string()),
  /** Something about the result that the user did not ask for. */
  note: v.nullable(v.string()),
});

export type MediaKind = v.InferOutput<typeof mediaKind>;
export type VideoLevel = v.InferOutput<typeof videoLevel>;
export type Job = v.InferOutput<typeof job>;
export type Choices = v.InferOutput<typeof choices>;
export type CompressionSettings = v.InferOutput<typeof compressionSettings>;
export type MediaItem = v.InferOutput<typeof mediaItem>;
export type Output = v.InferOutput<typeof output>;

export type SourceFile = v.InferOutput<typeof sourceFile>;
export type VideoSource = SourceFile & VideoFacts;
export type PhotoSource = SourceFile & PhotoFacts;
export type UnreadableSource = SourceFile & v.InferOutput<typeof unreadableFacts>;
export type Source = VideoSource | PhotoSource | UnreadableSource;

/** The choices that change nothing; a screen overrides those that it offers. */
export const neutralChoices: Omit<Choices, 'mode'> = {
  level: null,
  quality: null,
  targetBytes: null,
  targetScope: 'each',
  maxLongEdgePx: null,
  maxHeightP: null,
  keepAudio: true,
  outputFormat: 'jpeg',
};

export const photosOf = <Each extends Source>(sources: Each[]) =>
  sources.filter((source): source is Extract<Each, PhotoSource> => source.kind === 'photo');

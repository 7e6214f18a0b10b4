import * as v from 'valibot';

const audioFacts = v.object({
  /** A codec string: `mp4a.40.2` for AAC-LC, `opus`, `pcm-s16`; `unknown` if unrecognised. */
  codec: v.string(),
  kbps: v.number(),
  channels: v.number(),
  sampleRateHz: v.number(),
  /** Set by an engine that has asked its decoders and been refused. */
  undecodable: v.optional(v.boolean()),
});

/** What decoded frames show, on brightness from 0 to 255. */
const videoContent = v.object({
  /** How far pixels stand out from those 1, 2, 4 and 8 away, squared: high for a sharp picture. */
  detail: v.array(v.number()),
  /** The mean change of a pixel from one frame to the next. */
  motion: v.number(),
});

/** What a probe learns about a video. Stored in the history. */
export const videoFacts = v.object({
  kind: v.literal('video'),
  /** From the file's content, not its name. */
  mimeType: v.string(),
  /** As displayed: after rotation and pixel aspect. */
  width: v.number(),
  height: v.number(),
  durationMs: v.number(),
  /** The picture's own length, which is shorter where the sound runs on. */
  pictureMs: v.optional(v.number()),
  /** A cut from a stream does not start at zero. Set by an engine whose output does. */
  skippedStartMs: v.optional(v.number()),
  /** Of the video track alone. */
  sourceBitrateKbps: v.number(),
  /** The share of that bitrate that is filler, there only to hold it constant. */
  paddingShare: v.optional(v.number()),
  /** Frames divided by duration. */
  fps: v.number(),
  /** Frames come at clearly uneven intervals, as in a screen recording. */
  unevenFrames: v.boolean(),
  /** Most frames hardly differ from the one before. Absent where that could not be measured. */
  mostlyStill: v.optional(v.boolean()),
  /** How many times larger a key frame is than another: high for a steady, detailed scene. */
  keyFrameRatio: v.optional(v.number()),
  /** Absent where the engine cannot look at frames, and where they were blank. */
  content: v.optional(videoContent),
  audio: v.nullable(audioFacts),
  hdr: v.boolean(),
  hasLocation: v.boolean(),
  /** ISO 8601. */
  capturedAt: v.nullable(v.string()),
});

export type AudioFacts = v.InferOutput<typeof audioFacts>;
export type VideoContent = v.InferOutput<typeof videoContent>;
export type VideoFacts = v.InferOutput<typeof videoFacts>;

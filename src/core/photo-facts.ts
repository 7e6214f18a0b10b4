import * as v from 'valibot';

/** What a probe learns about a photo from its headers, without decoding it. Stored in the history. */
export const photoFacts = v.object({
  kind: v.literal('photo'),
  /** From the file's content, not its name. */
  mimeType: v.string(),
  /** As displayed: after orientation. */
  width: v.number(),
  height: v.number(),
  /** EXIF orientation, 1 to 8. */
  orientation: v.number(),
  hasAlpha: v.boolean(),
  animated: v.boolean(),
  /** A motion photo: a video is appended. */
  hasMotion: v.boolean(),
  hdr: v.boolean(),
  hasLocation: v.boolean(),
  /** ISO 8601, with an offset only where the file gives one. */
  capturedAt: v.nullable(v.string()),
});

export type PhotoFacts = v.InferOutput<typeof photoFacts>;

import type { VideoSource } from '../model';
import type { StoredUri } from '../stored-uri';
import type { AudioFacts, VideoFacts } from '../video-facts';
import type { OpenFile, PickedFile } from './device';
import type { Encoded } from './encoded';

/** What an engine can do. The plan and the estimate are built from it. */
export type VideoAbilities = {
  /** Under this many bits per pixel per frame, a smaller picture looks better. */
  minBitsPerPixel: number;
  /** The frame rate it writes for a source, unless asked to lower it. */
  fpsFor(sourceFps: number): number;
  lowersFrameRate: boolean;
  /** It corrects its bitrate as it goes, from the bytes written. */
  steersBitrate?: boolean;
  /** The rate it writes for this sound, or null where it would corrupt or drop it. */
  audioKbpsFor(audio: AudioFacts): number | null;
  /** Whether HDR is tone-mapped depends on the device, and the engine cannot tell. */
  mayLeaveHdrPale?: boolean;
  /** How many copies of the output are on disk at once while it finishes. */
  workingCopies: number;
};

/** One encode, with every number resolved. */
export type VideoAttempt = {
  /** As displayed; even, and never larger than the source. */
  width: number;
  height: number;
  fps: number;
  videoKbps: number;
  /** 0 for no sound. */
  audioKbps: number;
};

/** Every call rejects with a `Failure` and leaves no partial file. None retries. */
export type VideoEngine = {
  videoAbilities: VideoAbilities;
  /**
   * Rejects with `Unsupported`, naming the cause, for a file this engine cannot compress. With
   * `withContent`, an engine that can decodes a few frames for the plan.
   */
  probeVideo(
    file: Pick<PickedFile, 'uri' | 'reported'>,
    options?: { withContent: boolean },
  ): Promise<VideoFacts>;
  /** Writes H.264 and AAC in MP4, index first, SDR, with the source's capture date. */
  compressVideo(
    source: VideoSource,
    attempt: VideoAttempt & { outputUri: StoredUri },
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<Encoded>;
  /**
   * Copies picture and sound without loss into the container that `outputUri` names (mp4, webm or
   * mkv), leaving out location and every other track and keeping the capture date. A source
   * given with no `audio` is copied without sound.
   */
  cleanVideo(source: VideoSource, outputUri: StoredUri, signal: AbortSignal): Promise<Encoded>;
  /** Writes an upright JPEG of an early frame, at list size. */
  writeVideoThumbnail(uri: StoredUri, outputUri: StoredUri): Promise<void>;
  /**
   * Opens the frame shown at a time, upright and at full size, as a picture. Absent where the
   * player reads all that the engine does.
   */
  openVideoFrame?(source: VideoSource, seconds: number): Promise<OpenFile>;
};

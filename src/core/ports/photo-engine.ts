import type { PhotoSource } from '../model';
import type { PhotoFacts } from '../photo-facts';
import type { StoredUri } from '../stored-uri';
import type { OpenFile, PickedFile } from './device';
import type { Encoded } from './encoded';

export type PhotoFormat = 'jpeg' | 'png' | 'webp';

export type PhotoAbilities = {
  formats: PhotoFormat[];
  /** Whether it can put white behind transparency. */
  fillsWhite: boolean;
  /** How many photos it works on at once. */
  parallel: number;
};

/** One encode, with every number resolved. */
export type PhotoAttempt = {
  outputUri: StoredUri;
  width: number;
  height: number;
  format: PhotoFormat;
  /** 10 to 100. */
  quality: number;
};

/** Every call rejects with a `Failure` and leaves no partial file. None retries. */
export type PhotoEngine = {
  photoAbilities: PhotoAbilities;
  /** Rejects with `Unsupported`, naming the cause, for a file this engine cannot compress. */
  probePhoto(file: Pick<PickedFile, 'uri' | 'reported'>): Promise<PhotoFacts>;
  /** Writes the photo upright, with its capture date and no other metadata. */
  compressPhoto(source: PhotoSource, attempt: PhotoAttempt, signal: AbortSignal): Promise<Encoded>;
  /**
   * Whether any pixel is see-through: screenshots often have an alpha channel that they do not use.
   * Only an engine that cannot put white behind transparency needs it.
   */
  hasTransparency?(source: PhotoSource, signal: AbortSignal): Promise<boolean>;
  /** Frees the decoded photo that `compressPhoto` holds between attempts. */
  releasePhoto(source: PhotoSource): void;
  /** Copies the photo without loss and without location. */
  cleanPhoto(source: PhotoSource, outputUri: StoredUri, signal: AbortSignal): Promise<Encoded>;
  /** Opens the photo's true pixels, upright, in a form that the image component can draw. */
  openPhoto(source: PhotoSource): Promise<OpenFile>;
  /** Writes an upright JPEG at list size. Absent where the image component scales photos itself. */
  writePhotoThumbnail?(source: PhotoSource, outputUri: StoredUri): Promise<void>;
};

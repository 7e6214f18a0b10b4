import {
  MkvOutputFormat,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  WebMOutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';

import type { WritableBytes } from '../bytes';
import { moveIndexFirst } from './mp4-rewrite';

export type WriteOptions = {
  /** `webm` or `mkv`; anything else is written as MP4. */
  extension: string;
  capturedAt: string | null;
  signal?: AbortSignal;
};

const CHUNK_BYTES = 2 ** 20;

function formatFor(extension: string) {
  if (extension === 'webm') return new WebMOutputFormat();
  return extension === 'mkv' ? new MkvOutputFormat() : new Mp4OutputFormat({ fastStart: false });
}

/**
 * Streams whatever `fill` adds into an empty file, with the capture date as its only tag and the
 * index first. Resolves with its size. After a failure the caller deletes the file.
 */
export async function writeVideo(
  file: Omit<WritableBytes, 'size'>,
  { extension, capturedAt, signal }: WriteOptions,
  fill: (output: Output) => Promise<void>,
): Promise<number> {
  let size = 0;
  const stream = new WritableStream<StreamTargetChunk>({
    write({ position, data }) {
      size = Math.max(size, position + data.length);
      return file.write(position, data);
    },
  });
  const output = new Output({
    format: formatFor(extension),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTES }),
  });
  output.setMetadataTags({ creationTime: capturedAt ? new Date(capturedAt) : null });

  try {
    await fill(output);
    await output.finalize();
  } catch (error) {
    // Cancelling fails too when the file does, and the first failure says more.
    await output.cancel().catch(() => {});
    throw error;
  }
  if (output.format instanceof Mp4OutputFormat) {
    const written: WritableBytes = {
      size,
      read: (start, end) => file.read(start, end),
      write: (position, bytes) => file.write(position, bytes),
    };
    await moveIndexFirst(written, signal);
  }
  return size;
}

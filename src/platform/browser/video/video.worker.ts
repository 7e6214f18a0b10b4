import { registerAacEncoder } from '@mediabunny/aac-encoder';

import type { VideoAttempt } from '@/core/ports';
import type { StoredUri } from '@/core/stored-uri';
import type { VideoFacts } from '@/core/video-facts';
import { copyClean } from '@/platform/media/video/copy-clean';
import { withVideo } from '@/platform/media/video/open-video';
import { writeVideo, type WriteOptions } from '@/platform/media/video/write-video';

import { createStoredFile, writeWhole } from '../opfs';
import { serve } from '../worker-server';
import { drawThumbnail, probe } from './inspect';
import { transcode } from './transcode';
import { bytesOf, withNewFile } from './worker-files';

type Task = { file: File; uri: StoredUri };

const api = {
  probe: (file: File) => withVideo(bytesOf(file), probe),

  thumbnail: async ({ file, uri }: Task) => {
    const jpeg = await withVideo(bytesOf(file), drawThumbnail);
    await writeWhole(await createStoredFile(uri), jpeg);
  },

  clean: ({ file, uri, ...options }: Task & WriteOptions) =>
    withNewFile(uri, (target) => copyClean(bytesOf(file), target, options)),

  compress: (
    { file, uri, source, attempt }: Task & { source: VideoFacts; attempt: VideoAttempt },
    onProgress: (fraction: number) => void,
  ) =>
    withVideo(bytesOf(file), (video) =>
      withNewFile(uri, (target) =>
        writeVideo(target, { extension: 'mp4', capturedAt: source.capturedAt }, (output) =>
          transcode({ video, source, attempt, output }, onProgress),
        ),
      ),
    ),
};

export type VideoWorker = typeof api;

// Also where the browser has its own: those start late by an amount that they do not report.
registerAacEncoder();
serve(api);

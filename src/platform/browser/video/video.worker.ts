import { registerAacEncoder } from '@mediabunny/aac-encoder';

import type { VideoAttempt } from '@/core/ports';
import type { StoredUri } from '@/core/stored-uri';
import type { VideoFacts } from '@/core/video-facts';
import { copyClean, type CopyOptions } from '@/platform/media/video/copy-clean';
import { withVideo, type OpenVideo } from '@/platform/media/video/open-video';
import { writeVideo } from '@/platform/media/video/write-video';

import { serve } from '../worker-server';
import { drawStill, probe, requireDecoder, type Still } from './inspect';
import { transcode } from './transcode';
import { bytesOf, withNewFile } from './worker-files';

type Task = { file: File; uri: StoredUri };

const withDecodable = <Result>(file: File, task: (video: OpenVideo) => Promise<Result>) =>
  withVideo(bytesOf(file), (video) => requireDecoder(video).then(() => task(video)));

const api = {
  probe: ({ file, withContent = false }: { file: File; withContent?: boolean }) =>
    withDecodable(file, (video) => probe(video, withContent)),

  still: ({ file, ...still }: { file: File } & Still) =>
    withDecodable(file, (video) => drawStill(video, still)),

  clean: ({ file, uri, ...options }: Task & CopyOptions) =>
    withNewFile(uri, (target) => copyClean(bytesOf(file), target, options)),

  compress: (
    { file, uri, source, attempt }: Task & { source: VideoFacts; attempt: VideoAttempt },
    onProgress: (fraction: number) => void,
  ) =>
    withDecodable(file, (video) =>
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

import { VideoSampleSink, type InputVideoTrack } from 'mediabunny';

import type { Transcode } from './transcode';

const SAME_TIME_S = 0.0005;

const HD_LINES = 720;
const BT601: VideoColorSpaceInit = {
  primaries: 'smpte170m',
  transfer: 'smpte170m',
  matrix: 'smpte170m',
  fullRange: false,
};

/** Players take a small picture with no colour tags for BT.601, where mediabunny assumes BT.709. */
export function frameSink(track: InputVideoTrack): VideoSampleSink {
  async function getDecoderConfig() {
    const config = await track.getDecoderConfig();
    if (!config || config.colorSpace?.matrix || (config.codedHeight ?? 0) >= HD_LINES)
      return config;
    return {
      ...config,
      colorSpace: { ...BT601, fullRange: config.colorSpace?.fullRange ?? false },
    };
  }
  return new VideoSampleSink(Object.assign(Object.create(track), { getDecoderConfig }));
}

/** The frames that play, on the output's clock and at its rate. The first is shown from the start. */
export async function* playedFrames({ video, source, attempt }: Transcode) {
  const sink = frameSink(video.picture.track);
  // Half a source frame short, so that a frame that comes a little early still takes its turn.
  const leastGapS = attempt.fps < source.fps ? 1 / attempt.fps - 0.5 / source.fps : SAME_TIME_S;
  let shownS: number | null = null;
  for (const { from, to, at } of video.picture.spans) {
    for await (const sample of sink.samples(from, to)) {
      const timeS = Math.max(sample.timestamp, from) - from + at;
      if (shownS !== null && timeS - shownS < leastGapS) {
        sample.close();
        continue;
      }
      sample.setTimestamp(shownS === null ? 0 : timeS);
      shownS = timeS;
      yield sample;
    }
  }
}

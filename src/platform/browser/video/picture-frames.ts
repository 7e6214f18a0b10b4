import { VideoSampleSink, type InputVideoTrack } from 'mediabunny';

import type { Transcode } from './transcode';

/** Lets a frame that comes a little early still take its turn. */
const TURN_SLACK = 0.25;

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
  const thins = attempt.fps < source.fps;
  let lastTurn = -Infinity;
  let isFirst = true;
  for (const { from, to, at } of video.picture.spans) {
    for await (const sample of sink.samples(from, to)) {
      const timeS = isFirst ? 0 : Math.max(sample.timestamp, from) - from + at;
      const turn = thins ? Math.floor(timeS * attempt.fps + TURN_SLACK) : Math.round(timeS * 1000);
      isFirst = false;
      sample.setTimestamp(timeS);
      if (turn > lastTurn) yield sample;
      else sample.close();
      lastTurn = Math.max(lastTurn, turn);
    }
  }
}

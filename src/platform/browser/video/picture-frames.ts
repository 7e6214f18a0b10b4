import { VideoSampleSink, type VideoSample } from 'mediabunny';

import type { Transcode } from './transcode';

export type Sides = { width: number; height: number };

/** A frame on the output's clock. The caller closes it. */
export type TimedFrame = { sample: VideoSample; timeS: number };

/** Lets a frame that comes a little early still take its turn. */
const TURN_SLACK = 0.25;
const SHAPE_TOLERANCE = 0.02;

/** The frames that play, thinned to the attempt's rate. The first is shown from the start. */
export async function* playedFrames({ video, source, attempt }: Transcode) {
  const thins = attempt.fps < source.fps;
  let lastTurn = -Infinity;
  let isFirst = true;
  for (const { from, to, at } of video.picture.spans) {
    for await (const sample of new VideoSampleSink(video.picture.track).samples(from, to)) {
      const timeS = isFirst ? 0 : Math.max(sample.timestamp, from) - from + at;
      const turn = thins ? Math.floor(timeS * attempt.fps + TURN_SLACK) : Math.round(timeS * 1000);
      isFirst = false;
      if (turn > lastTurn) yield { sample, timeS } satisfies TimedFrame;
      else sample.close();
      lastTurn = Math.max(lastTurn, turn);
    }
  }
}

/** Readies frames for the encoder, which scales them itself and is far quicker than a canvas. */
export function framePreparer({ source }: Transcode, { width, height }: Sides) {
  let canvas: OffscreenCanvasRenderingContext2D | undefined;
  let firstShape: number | undefined;

  return ({ sample, timeS }: TimedFrame): VideoFrame => {
    sample.setTimestamp(timeS);
    const shape = sample.visibleRect.width / sample.visibleRect.height;
    // A recorded window can change shape partway.
    const reshaped = Math.abs(shape / (firstShape ??= shape) - 1) > SHAPE_TOLERANCE;
    if (!source.hdr && !reshaped) return sample.toVideoFrame();

    canvas ??= new OffscreenCanvas(width, height).getContext('2d', { alpha: false })!;
    sample.drawWithFit(canvas, { fit: reshaped ? 'contain' : 'fill', rotation: 0, flip: false });
    return new VideoFrame(canvas.canvas, { timestamp: sample.microsecondTimestamp });
  };
}

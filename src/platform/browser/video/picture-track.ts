import { EncodedPacket, EncodedVideoPacketSource } from 'mediabunny';

import { Failure } from '@/core/errors';
import { isScreenRecording } from '@/core/video-picture';
import { bytesAt } from '@/core/video-plan';
import { endOf } from '@/platform/media/video/open-video';

import { framePreparer } from './frame-preparer';
import { h264Config } from './h264-config';
import { playedFrames } from './picture-frames';
import { MOST_OVER_PLAN, rateAim } from './rate-aim';
import type { Transcode } from './transcode';

/** Frames waiting in the encoder: enough to keep it busy while the next is decoded. */
const QUEUED_FRAMES = 8;
/** The index holds a header, and an entry for each frame and each packet of sound. */
const INDEX_BYTES = { header: 1_300, perFrame: 6, perSecondOfSound: 220 };

/** Stores each packet once the next has told how long it lasts. */
function packetStore(target: EncodedVideoPacketSource, onError: (error: unknown) => void) {
  let held: { packet: EncodedPacket; meta?: EncodedVideoChunkMetadata } | undefined;
  let stored = Promise.resolve();
  const release = (untilS: number) => {
    if (!held) return stored;
    const { packet, meta } = held;
    const timed = packet.clone({ duration: Math.max(0, untilS - packet.timestamp) });
    return (stored = stored.then(() => target.add(timed, meta)).catch(onError));
  };
  return {
    add(packet: EncodedPacket, meta?: EncodedVideoChunkMetadata) {
      void release(packet.timestamp);
      held = { packet, meta };
    },
    finish: release,
  };
}

/** Adds the output's picture track, which spends whatever the sound and the index leave. */
export async function addPicture(job: Transcode, soundBytes: () => number) {
  const { video, attempt, output } = job;
  const { track, spans } = video.picture;
  // Turning is left to the player, as phones leave it, which spares a pass over every frame.
  const [rotation, flip] = [await track.getRotation(), await track.getFlip()];
  const stored =
    rotation % 180 ? { ...attempt, width: attempt.height, height: attempt.width } : attempt;
  const config = await h264Config(stored, attempt.videoKbps * MOST_OVER_PLAN);
  if (!config) throw new Failure('Unsupported', 'This browser cannot write H.264 at this size.');
  // Gains text over 4 dB, and would make camera footage overshoot.
  const contentHint = isScreenRecording(job.source) ? 'text' : undefined;
  const target = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(target, { rotation, flip });

  const endS = endOf(spans);
  const indexBytes =
    INDEX_BYTES.header +
    endS *
      (attempt.fps * INDEX_BYTES.perFrame + (attempt.audioKbps && INDEX_BYTES.perSecondOfSound));
  const fileBytes = bytesAt(attempt.videoKbps + attempt.audioKbps, video.durationS * 1000);
  const aim = rateAim(endS, attempt.fps, () => fileBytes - indexBytes - soundBytes());

  async function run(onTime: (seconds: number) => void): Promise<void> {
    let failure: unknown;
    let wake = () => {};
    const fail = (error: unknown) => {
      failure ??= error;
      wake();
    };
    const store = packetStore(target, fail);
    const encoder = new VideoEncoder({
      output(chunk, meta) {
        const packet = EncodedPacket.fromEncodedChunk(chunk);
        aim.count(packet);
        store.add(packet, meta);
        onTime(packet.timestamp);
      },
      error: fail,
    });
    encoder.ondequeue = () => wake();

    try {
      const prepare = framePreparer(stored, job.source.hdr);
      for await (const sample of playedFrames(job)) {
        const frame = await prepare(sample);
        sample.close();
        const { bitrate, keyFrame } = aim.next(sample.timestamp);
        if (bitrate) encoder.configure({ ...config!, contentHint, bitrate });
        encoder.encode(frame, { keyFrame });
        frame.close();
        while (!failure && encoder.encodeQueueSize >= QUEUED_FRAMES) {
          await new Promise<void>((resolve) => (wake = resolve));
        }
        if (failure) throw failure;
      }
      await encoder.flush();
      await store.finish(endS);
      if (failure) throw failure;
      target.close();
    } finally {
      if (encoder.state !== 'closed') encoder.close();
    }
  }

  return { run };
}

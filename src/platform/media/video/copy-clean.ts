import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type EncodedPacket,
  type InputTrack,
  type Output,
} from 'mediabunny';

import { Failure, stopIfAborted } from '@/core/errors';

import type { ReadableBytes, WritableBytes } from '../bytes';
import { withVideo, type OpenVideo, type Playing } from './open-video';
import { writeVideo, type WriteOptions } from './write-video';

type Lane = { packets: AsyncGenerator<EncodedPacket>; add(packet: EncodedPacket): Promise<void> };

export type CopyOptions = WriteOptions & {
  /** States another shape for the picture, before rotation. Its pixels stay as they are. */
  shownAs?: { width: number; height: number };
  silent?: boolean;
};

const cannotCopy = () => new Failure('Unsupported', 'This video cannot be copied without loss.');

/** The packets that a track needs to play, on the output's clock. */
export async function* packetsOf({ track, spans: [span, ...more] }: Playing<InputTrack>) {
  // Joining several edits takes an encode.
  if (!span || more.length) throw cannotCopy();
  const sink = new EncodedPacketSink(track);
  const options = { verifyKeyPackets: true };
  const leadIn = (track.isAudioTrack() && (await track.getPreRollDuration())) || 0;
  const first =
    (await sink.getKeyPacket(span.from - leadIn, options)) ??
    (await sink.getFirstKeyPacket(options));
  // Frames past the end are kept only if one that plays is stored after them, and so needs them.
  let pastEnd: EncodedPacket[] = [];
  for await (const packet of sink.packets(first ?? undefined, undefined, options)) {
    pastEnd.push(packet.clone({ timestamp: packet.timestamp - span.from + span.at }));
    if (packet.timestamp > span.to + 1) return;
    if (packet.timestamp >= span.to && packet.duration > 0) continue;
    yield* pastEnd;
    pastEnd = [];
  }
}

async function addLanes(
  { picture, sound }: OpenVideo,
  output: Output,
  { shownAs, silent }: CopyOptions,
): Promise<Lane[]> {
  const codecs = output.format.getSupportedCodecs();
  const videoCodec = await picture.track.getCodec();
  const videoConfig = await picture.track.getDecoderConfig();
  if (!videoCodec || !videoConfig || !codecs.includes(videoCodec)) throw cannotCopy();
  const shape = shownAs && {
    displayAspectWidth: shownAs.width,
    displayAspectHeight: shownAs.height,
  };
  const shaped = { ...videoConfig, ...shape };
  const frames = new EncodedVideoPacketSource(videoCodec);
  output.addVideoTrack(frames, {
    rotation: await picture.track.getRotation(),
    flip: await picture.track.getFlip(),
  });
  const lanes: Lane[] = [
    { packets: packetsOf(picture), add: (p) => frames.add(p, { decoderConfig: shaped }) },
  ];
  if (!sound || silent) return lanes;

  const audioCodec = await sound.track.getCodec();
  const audioConfig = await sound.track.getDecoderConfig();
  if (!audioCodec || !audioConfig || !codecs.includes(audioCodec)) throw cannotCopy();
  const samples = new EncodedAudioPacketSource(audioCodec);
  output.addAudioTrack(samples);
  return [
    ...lanes,
    { packets: packetsOf(sound), add: (p) => samples.add(p, { decoderConfig: audioConfig }) },
  ];
}

/** Always the earliest packet next, so that neither track piles up in memory. */
async function interleave(lanes: Lane[], signal?: AbortSignal): Promise<void> {
  const heads = new Map<Lane, EncodedPacket>();
  const advance = async (lane: Lane) => {
    const { done, value } = await lane.packets.next();
    if (done) heads.delete(lane);
    else heads.set(lane, value);
  };
  for (const lane of lanes) await advance(lane);
  while (heads.size) {
    if (signal) stopIfAborted(signal);
    const [lane, packet] = [...heads].reduce((a, b) => (b[1].timestamp < a[1].timestamp ? b : a));
    await lane.add(packet);
    await advance(lane);
  }
}

/**
 * Copies picture and sound without loss, and nothing else: no location and no other track.
 * Resolves with the copy's size. Rejects with `Unsupported` where the container cannot hold them.
 */
export function copyClean(
  source: ReadableBytes,
  target: Omit<WritableBytes, 'size'>,
  options: CopyOptions,
): Promise<number> {
  return withVideo(source, (video) =>
    writeVideo(target, options, async (output) => {
      const lanes = await addLanes(video, output, options);
      await output.start();
      await interleave(lanes, options.signal);
    }),
  );
}

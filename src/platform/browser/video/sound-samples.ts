import {
  AudioSampleSink,
  EncodedPacketSink,
  type AudioSample,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

import type { Playing } from '@/platform/media/video/open-video';

/** Too little to hear as out of step. */
export const SLIP_S = 0.03;
const ROUNDING_S = 0.002;

/**
 * Decoders count samples and ignore the file's clock, so after a gap in a recording they run
 * early. Each packet gives one piece of sound, which is put back at that packet's time.
 */
async function* onFileClock(track: InputAudioTrack, from: number, to: number) {
  const packets = new EncodedPacketSink(track);
  const options = { metadataOnly: true };
  let packet: EncodedPacket | null | undefined;
  let shiftS = 0;
  for await (const sample of new AudioSampleSink(track).samples(from)) {
    packet =
      packet === undefined
        ? await packets.getPacket(sample.timestamp + ROUNDING_S, options)
        : packet && (await packets.getNextPacket(packet, options));
    const lagS = packet ? packet.timestamp - sample.timestamp : shiftS;
    if (Math.abs(lagS - shiftS) > SLIP_S) shiftS = lagS;
    sample.setTimestamp(sample.timestamp + shiftS);
    if (sample.timestamp >= to) return sample.close();
    yield sample;
  }
}

/** What plays, on the output's clock, with nothing overlapping. The encoder fills any gaps. */
export async function* playedSamples({
  track,
  spans,
}: Playing<InputAudioTrack>): AsyncGenerator<AudioSample> {
  let playedS = 0;
  for (const { from, to, at } of spans) {
    for await (const decoded of onFileClock(track, from, to)) {
      const { timestamp, sampleRate, numberOfFrames } = decoded;
      const overlapS = playedS - (timestamp - from + at);
      const skipS = Math.max(0, from - timestamp, overlapS > ROUNDING_S ? overlapS : 0);
      const start = Math.round(skipS * sampleRate);
      const end = Math.min(numberOfFrames, Math.round((to - timestamp) * sampleRate));
      if (start < end) {
        const sample = decoded.trim(start, end);
        const dueS = sample.timestamp - from + at;
        sample.setTimestamp(dueS - playedS > ROUNDING_S ? dueS : playedS);
        playedS = sample.timestamp + sample.duration;
        yield sample;
      }
      decoded.close();
    }
  }
}

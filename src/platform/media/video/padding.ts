import type { EncodedPacket, EncodedPacketSink } from 'mediabunny';

const SAMPLES = 12;
const FILLER = 0xff;

/** H.264 and HEVC pad a frame by ending it with a run of one byte, and a closing byte. */
const fillerBytes = (data: Uint8Array) =>
  data.length - 2 - data.subarray(0, -1).findLastIndex((byte) => byte !== FILLER);

/**
 * The share of some packets' bytes that only holds the bitrate constant, as screen recorders do.
 * The index does not show it, so a few packets are read, from across the range of sizes.
 */
export async function paddingShare(
  sink: EncodedPacketSink,
  packets: EncodedPacket[],
): Promise<number> {
  const step = Math.ceil(packets.length / SAMPLES);
  const samples = packets
    .filter(({ byteLength }) => byteLength > 0)
    .sort((a, b) => a.byteLength - b.byteLength)
    .filter((_, rank) => rank % step === step >> 1)
    .sort((a, b) => a.timestamp - b.timestamp);
  let [filler, all] = [0, 0];
  for (const sample of samples) {
    const { data } = (await sink.getPacket(sample.timestamp)) ?? sample;
    filler += fillerBytes(data);
    all += data.length;
  }
  return all && filler / all;
}

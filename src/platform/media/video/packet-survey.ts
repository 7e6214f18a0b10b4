import {
  EncodedPacketSink,
  type EncodedPacket,
  type InputTrack,
  type PacketType,
} from 'mediabunny';

import { MB } from '@/constants/units';
import { mean, sum } from '@/utils/statistics';

import type { OpenVideo, Playing } from './open-video';
import { paddingShare } from './padding';

type Survey = {
  kbps: number;
  packetsPerS: number;
  /** The share of the time that is spent in gaps well over the usual one. */
  stalledShare: number;
  /** Three packets in four are no larger than this. */
  commonBytes: number;
  /** A key packet's size over another's, on average. Absent without both kinds. */
  keyRatio?: number;
  /** The share of those others' bytes that is filler. */
  paddingShare: number;
};

const WINDOWS = 8;
const WINDOW_S = 1.5;
const UNINDEXED_BYTES = 5 * MB;
/** One dropped frame doubles a gap, and cameras do drop frames; a still screen waits longer. */
const STALL_GAPS = 2.5;

const sizesOf = (packets: EncodedPacket[]) => packets.map(({ byteLength }) => byteLength);

const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;

/** A larger file is sampled, so that it opens as quickly as a small one. */
export const isSurveyedWhole = ({ durationS, file }: OpenVideo): boolean =>
  durationS <= WINDOWS * WINDOW_S || (durationS <= 40 && file.size <= 30 * MB);

/** Without a single index, a window costs reading all that is in it. */
function windowCount({ durationS, file, mp4 }: OpenVideo): number {
  if (mp4 && !mp4.isFragmented) return WINDOWS;
  const windowBytes = (file.size / durationS) * WINDOW_S;
  return Math.max(1, Math.min(WINDOWS, Math.floor(UNINDEXED_BYTES / windowBytes)));
}

/** Measures a track from its packets' sizes and times, without decoding any. */
export async function surveyPackets(
  video: OpenVideo,
  { track, spans }: Playing<InputTrack>,
): Promise<Survey> {
  const sink = new EncodedPacketSink(track);
  const options = { metadataOnly: true };
  const [from, to] = [spans[0]?.from ?? 0, Math.max(...spans.map((span) => span.to))];
  const windows = isSurveyedWhole(video)
    ? [{ start: from, end: to }]
    : Array.from({ length: windowCount(video) }, (_, count) => {
        const start = from + ((to - from) * count) / windowCount(video);
        return { start, end: Math.min(to, start + WINDOW_S) };
      });

  const gaps: number[] = [];
  const seen: Record<PacketType, EncodedPacket[]> = { key: [], delta: [] };
  const leadingKeySizes: number[] = [];
  for (const { start, end } of windows) {
    const times: number[] = [];
    const first = (await sink.getPacket(start, options)) ?? undefined;
    const key = await sink.getKeyPacket(start, options);
    if (key) leadingKeySizes.push(key.byteLength);
    let stop = to;
    for await (const packet of sink.packets(first, undefined, options)) {
      if (packet.timestamp >= end && times.length) {
        stop = Math.min(stop, packet.timestamp);
        // Frames are stored out of order, so earlier ones may still follow.
        if (packet.timestamp >= end + 0.5) break;
      } else if (packet.timestamp >= (first?.timestamp ?? start)) {
        times.push(packet.timestamp);
        seen[packet.type].push(packet);
      }
    }
    times.sort((a, b) => a - b);
    times.forEach((time, at) => gaps.push((times[at + 1] ?? stop) - time));
  }

  const [keySizes, deltaSizes] = [sizesOf(seen.key), sizesOf(seen.delta)];
  const allSizes = [...keySizes, ...deltaSizes];
  const keyRatio = mean([...leadingKeySizes, ...keySizes]) / mean(deltaSizes);
  const seconds = sum(gaps) || video.durationS;
  const usual = quantile(gaps, 0.5);
  return {
    kbps: (sum(allSizes) * 8) / seconds / 1000,
    packetsPerS: gaps.length / seconds,
    stalledShare: sum(gaps.filter((gap) => gap > usual * STALL_GAPS)) / seconds,
    commonBytes: quantile(allSizes, 0.75),
    keyRatio: Number.isFinite(keyRatio) ? keyRatio : undefined,
    paddingShare: await paddingShare(sink, seen.delta),
  };
}

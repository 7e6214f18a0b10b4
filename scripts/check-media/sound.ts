import { ffmpeg } from '../../e2e/support/ffmpeg';
import { correlation } from './pictures';

const RATE = 8000;
const WINDOW = RATE / 2;
const MAX_LAG = RATE / 2;
/** Root mean square of 16-bit samples: about 66 dB under full scale. */
const SILENCE = 16;
const SAME_SOUND = 0.6;
const MAX_LOUDNESS_CHANGE_DB = 6;
/** Sound this far from its picture starts to show. */
const MAX_LAG_MS = 45;

/** Mono samples from the file's time zero, with silence in any gap that is more than jitter. */
function decode(file: string): Int16Array {
  const onTimeline = `aresample=${RATE}:async=1:first_pts=0:min_hard_comp=0.03`;
  const { out } = ffmpeg(
    '-i',
    file,
    '-map',
    '0:a:0',
    '-af',
    onTimeline,
    '-ac',
    1,
    '-f',
    's16le',
    '-',
  );
  return new Int16Array(new Uint8Array(out).buffer);
}

const loudness = (samples: Int16Array) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length) || 0;

/** Finds the loudest stretch of the source between two samples in the output. */
function locate(source: Int16Array, output: Int16Array, from: number, to: number) {
  const size = Math.min(WINDOW, to - from);
  const stretchAt = (at: number) => source.subarray(at, at + size);
  let start = from;
  for (let at = from; at + size <= to; at += size) {
    if (loudness(stretchAt(at)) > loudness(stretchAt(start))) start = at;
  }
  if (loudness(stretchAt(start)) < SILENCE) return [];

  const padded = new Int16Array(Math.max(source.length, output.length) + 2 * MAX_LAG);
  padded.set(output, MAX_LAG);
  const matches = Array.from({ length: 2 * MAX_LAG }, (_, shift) => ({
    lagMs: ((shift - MAX_LAG) * 1000) / RATE,
    score: correlation(stretchAt(start), padded.subarray(start + shift)),
  }));
  // A steady tone matches at every period, so the nearest of the best matches counts.
  const best = Math.max(0, ...matches.map(({ score }) => score));
  const [nearest] = matches
    .filter(({ score }) => score >= best * 0.98)
    .sort((a, b) => Math.abs(a.lagMs) - Math.abs(b.lagMs));
  return [nearest ?? { lagMs: 0, score: 0 }];
}

/** Looks at each half, so that a drift shows as well as an offset. */
export function judgeSound(
  sourceFile: string,
  outputFile: string,
  picture: { lagMs: number; unsureMs: number },
): { figure: string; fault: string | false } {
  const [source, output] = [decode(sourceFile), decode(outputFile)];
  const middle = Math.floor(source.length / 2);
  const found = [
    ...locate(source, output, 0, middle),
    ...locate(source, output, middle, source.length),
  ];
  if (!found.length) return { figure: 'silent source', fault: false };

  const changeDb = 20 * Math.log10(loudness(output) / loudness(source));
  if (Math.abs(changeDb) > MAX_LOUDNESS_CHANGE_DB) {
    return { figure: '', fault: `loudness changed by ${changeDb.toFixed(0)} dB` };
  }
  if (found.some(({ score }) => score < SAME_SOUND)) {
    return { figure: '', fault: "not the source's sound, or far out of step" };
  }
  const [lagMs = 0] = found
    .map((match) => Math.round(match.lagMs - picture.lagMs))
    .sort((a, b) => Math.abs(b) - Math.abs(a));
  const allowedMs = MAX_LAG_MS + picture.unsureMs;
  return { figure: `${lagMs} ms`, fault: Math.abs(lagMs) > allowedMs && 'sound out of step' };
}

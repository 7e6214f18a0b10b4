import { extensionFor } from '@/utils/mime-types';

import { Failure, isFailure, nullIfUnsupported } from './errors';
import type { Choices, VideoSource } from './model';
import type { Encoded, VideoAttempt } from './ports';
import type { ShrinkContext, Shrunk } from './shrink';
import { shortSide } from './video-picture';
import { planVideo } from './video-plan';
import { planRetry } from './video-retry';

/** The largest picture that every device's encoder takes. */
const SAFE_NOTCH = 1080;
/** Players and containers disagree on a length by a frame or two, and more with an edit list. */
const lengthToleranceMs = (durationMs: number) => Math.max(500, durationMs * 0.02);

/** `attempt` counts from 1. */
export type VideoProgress = (fraction: number, attempt: number) => void;

/** Libraries report success on files without picture or sound, so each output is read back. */
async function checked(
  source: VideoSource,
  file: Encoded,
  wantsAudio: boolean,
  { compressor, newOutputUri, discard, signal }: ShrinkContext,
): Promise<Encoded> {
  const refuse = (what: string, cause?: unknown) =>
    new Failure('Unsupported', `The compressed video came out ${what}, so it was not kept.`, {
      cause,
    });
  const facts = await compressor.probeVideo({ uri: file.uri }).catch((cause) => {
    throw refuse('without a picture', cause);
  });
  if (wantsAudio && !facts.audio) throw refuse('without its sound');
  const leastMs = (wantsAudio ? null : source.pictureMs) ?? source.durationMs;
  const errorMs = Math.max(leastMs - facts.durationMs, facts.durationMs - source.durationMs);
  if (errorMs > lengthToleranceMs(source.durationMs)) {
    throw refuse('with the wrong length');
  }
  if (!facts.hasLocation) return file;

  const located = {
    ...source,
    ...facts,
    capturedAt: source.capturedAt,
    sourceUri: file.uri,
    sourceBytes: file.bytes,
  };
  const clean = await compressor.cleanVideo(located, newOutputUri(source, 'mp4'), signal);
  await discard(file.uri);
  return clean;
}

/** The source without its location, or null where it cannot be copied without loss. */
async function cleanCopy(source: VideoSource, context: ShrinkContext): Promise<Encoded | null> {
  const extension = extensionFor(source.mimeType);
  const uri = context.newOutputUri(
    source,
    extension === 'webm' || extension === 'mkv' ? extension : 'mp4',
  );
  return context.compressor.cleanVideo(source, uri, context.signal).catch(nullIfUnsupported);
}

/** Encodes by the plan, retries while too large, and keeps the best. */
export async function shrinkVideo(
  source: VideoSource,
  choices: Choices,
  context: ShrinkContext,
  onProgress: VideoProgress,
): Promise<Shrunk> {
  const { compressor, limits, signal } = context;
  const abilities = compressor.videoAbilities;
  const { targetBytes } = choices;
  const plan = planVideo(source, choices, abilities, limits);
  if (plan.cannotKeepAudio) {
    throw new Failure('Unsupported', 'This sound cannot be kept. Turn off Keep audio to go on.');
  }
  let attempts = 0;
  let note: string | null = null;

  const end = (outcome: 'smaller' | 'no-gain', file: Encoded): Shrunk => ({
    outcome,
    file,
    attempts,
    note,
    estimatedBytes: plan.estimatedBytes,
    targetMet: targetBytes === null ? null : file.bytes <= targetBytes,
  });

  const encode = (attempt: VideoAttempt) =>
    compressor.compressVideo(
      source,
      { ...attempt, outputUri: context.newOutputUri(source, 'mp4') },
      (fraction) => onProgress(fraction, attempts + 1),
      signal,
    );

  const copy = () => cleanCopy(choices.keepAudio ? source : { ...source, audio: null }, context);
  const untouched = plan.noGain ? await copy() : null;
  if (untouched) return end('no-gain', untouched);

  let attempt = plan.attempt;
  const first = await encode(attempt).catch((error) => {
    if (!isFailure(error, 'Unsupported') || shortSide(attempt) <= SAFE_NOTCH) throw error;
    attempt = planVideo(source, { ...choices, maxHeightP: SAFE_NOTCH }, abilities, limits).attempt;
    note = `This device could not write it at full size, so it is ${SAFE_NOTCH}p.`;
    return encode(attempt);
  });
  attempts++;
  let best = await checked(source, first, attempt.audioKbps > 0, context);

  const goal = { targetBytes, estimatedBytes: plan.estimatedBytes };
  for (let { bytes } = best; ;) {
    const retry = planRetry(source, goal, { attempt, bytes, count: attempts }, abilities, limits);
    if (!retry) break;
    attempt = retry;
    const file = await checked(source, await encode(attempt), attempt.audioKbps > 0, context);
    attempts++;
    bytes = file.bytes;
    await context.discard((file.bytes < best.bytes ? best : file).uri);
    if (file.bytes < best.bytes) best = file;
  }

  if (best.bytes < source.sourceBytes) {
    if (source.hdr && abilities.mayLeaveHdrPale) {
      note =
        `${note ?? ''} Some phones make HDR look paler, so compare it before you send it.`.trim();
    }
    return end('smaller', best);
  }
  return end('no-gain', (plan.noGain ? null : await copy()) ?? best);
}

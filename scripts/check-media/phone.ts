import { copyFileSync, mkdtempSync } from 'node:fs';
import path from 'node:path';

import type { Choices, MediaKind } from '../../src/core/model';
import type { Snug } from '../../src/core/snug';
import { planVideo } from '../../src/core/video-plan';
import type { PhoneOs } from '../../src/testing/phone/device';
import { ffmpegCodecs, systemProbe } from '../../src/testing/phone/ffmpeg-codecs';
import { loadPhone } from '../../src/testing/phone/load-phone';
import { checkedChoices, type Attempt, type Runner } from './runner';

/** What the system's picker would say of the file. */
function describe(os: PhoneOs, file: string, kind: MediaKind) {
  if (kind === 'photo') return {};
  try {
    const { width, height, durationMs } = systemProbe(os, file);
    return { width, height, durationMs: durationMs || 0 };
  } catch {
    return { unreadable: true };
  }
}

/** As a user would, it turns the sound off when the app says that it cannot be kept. */
function choicesFor({ state, services }: Snug, kind: MediaKind): Choices {
  const { draft, limits } = state.getState();
  const [source] = draft?.sources ?? [];
  const choices = checkedChoices[kind];
  if (source?.kind !== 'video') return choices;
  const plan = planVideo(source, choices, services.compressor.videoAbilities, limits);
  return { ...choices, keepAudio: !plan.cannotKeepAudio };
}

/** Takes files from the picker to the share sheet through the app's core and real phone adapters. */
export async function openPhone(os: PhoneOs, folder: string): Promise<Runner> {
  const { phone, launch } = await loadPhone(os);
  phone.encoder.codecs = ffmpegCodecs(os);
  const snug = await launch();

  async function shrink(source: string, kind: MediaKind): Promise<Attempt> {
    phone.willPick({ name: path.basename(source), path: source, ...describe(os, source, kind) });
    if (!(await snug.drafts.pick(kind))) {
      return { outcome: 'refused', reason: snug.state.getState().pickProblem ?? '' };
    }
    const choices = choicesFor(snug, kind);
    const started = await snug.jobs.start(snug.state.getState().draft!, choices);
    const { outcome, outputUri, attempts, note, error } = (await started!.ended).entries[0]!
      .output!;
    if (!outputUri) return { outcome: 'refused', reason: error ?? '' };

    await snug.services.sharer!.share([outputUri]);
    const shared = phone.system.shares.at(-1)![0]!;
    const file = path.join(mkdtempSync(path.join(folder, 'shared-')), shared.name);
    copyFileSync(shared.path, file);
    return {
      outcome: outcome === 'smaller' ? 'smaller' : 'no-gain',
      file,
      attempts,
      note,
      audioOff: !choices.keepAudio,
    };
  }

  return {
    async shrink(source, kind) {
      const attempt = await shrink(source, kind);
      await snug.drafts.close();
      await snug.clearHistory();
      const strays = phone.cachedFiles();
      await snug.services.files.clearScratch();
      if (strays.length) throw new Error(`left behind: ${strays.join(', ')}`);
      if (phone.device.openHandles) throw new Error('left a file open');
      return attempt;
    },
    close: async () => phone.discard(),
  };
}

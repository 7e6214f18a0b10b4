import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from '@playwright/test';

import { neutralChoices } from '../src/core/model';
import { ffmpegCodecs } from '../src/testing/phone/ffmpeg-codecs';
import { loadPhone, type LoadedPhone } from '../src/testing/phone/load-phone';
import { ffmpeg, peakVolumeDb, probe } from './support/ffmpeg';
import { CAPTURED_AT, makeVideo } from './support/fixtures';

const TARGET_BYTES = 600_000;
const SOURCE = { width: 1280, height: 720, seconds: 3, kbps: 6000, located: true };

for (const os of ['ios', 'android'] as const) {
  test.describe(`a target on ${os}, with ffmpeg for the phone's codecs,`, () => {
    let loaded: LoadedPhone;

    test.beforeEach(async () => {
      loaded = await loadPhone(os);
    });
    test.afterEach(() => loaded.phone.discard());

    /** Runs the job, checks what must hold of any result, and returns its record. */
    async function meetTarget(encoder: Partial<LoadedPhone['phone']['encoder']>) {
      const { phone, services, launch } = loaded;
      Object.assign(phone.encoder, { codecs: ffmpegCodecs(os), ...encoder });
      const snug = await launch();
      phone.willPick({ name: 'clip.mp4', path: makeVideo(SOURCE) });
      await snug.drafts.pick('video');
      const choices = { ...neutralChoices, mode: 'target' as const, targetBytes: TARGET_BYTES };
      const started = await snug.jobs.start(snug.state.getState().draft!, choices);
      const output = (await started!.ended).entries[0]!.output!;
      expect(output).toMatchObject({ error: null, targetMet: true });

      const file = fileURLToPath((await services.files.open(output.outputUri!))!.url);
      const { tags, durationMs } = probe(file);
      expect(statSync(file).size).toBeLessThanOrEqual(TARGET_BYTES);
      expect(Math.abs(durationMs - SOURCE.seconds * 1000)).toBeLessThan(150);
      expect(peakVolumeDb(file)).toBeGreaterThan(-20);
      expect(Object.keys(tags).join()).not.toContain('location');
      expect(Date.parse(tags.creation_time!)).toBe(Date.parse(CAPTURED_AT));
      expect(phone.cachedFiles()).toHaveLength(2);
      return output;
    }

    test('is met in one encode by an encoder that obeys', async () => {
      const { attempts, outputBytes } = await meetTarget({});
      expect(attempts).toBe(1);
      expect(outputBytes).toBeGreaterThan(0.85 * TARGET_BYTES);
    });

    test('is met on a retry by one that overshoots by 30%', async () => {
      expect((await meetTarget({ overshoot: 1.3 })).attempts).toBeGreaterThan(1);
    });

    test('is met with a smaller picture by one with a bitrate floor', async () => {
      const { attempts, height } = await meetTarget({ floorBitsPerPixel: 0.15 });
      expect(attempts).toBeGreaterThan(1);
      expect(height).toBeLessThan(480);
    });

    test('loses its location even when the library is not patched', async () => {
      const { compressor } = loaded.services;
      const { cleanVideo } = compressor;
      let cleanings = 0;
      compressor.cleanVideo = (...task) => (cleanings++, cleanVideo(...task));
      const { attempts } = await meetTarget({ patched: false });
      expect(cleanings).toBe(attempts);
    });
  });
}

/** Runs a job at Strong on a file that ffmpeg makes from a small clip. */
async function runMade(os: 'ios' | 'android', name: string, options: string) {
  const { phone, launch } = await loadPhone(os);
  phone.encoder.codecs = ffmpegCodecs(os);
  const path = phone.pathTo('library', name);
  ffmpeg('-i', makeVideo({ seconds: 2, kbps: 1000 }), ...options.split(' '), path);
  phone.willPick({ name, path, mimeType: 'video/mp4' });
  const snug = await launch();
  await snug.drafts.pick('video');
  const choices = { ...neutralChoices, mode: 'level' as const, level: 'strong' as const };
  const started = await snug.jobs.start(snug.state.getState().draft!, choices);
  const { item, output } = (await started!.ended).entries[0]!;
  phone.discard();
  return { item, output };
}

test('Android does not pass another sound track off as the AAC one', async () => {
  const tracks = '-map 0:v -map 0:a -map 0:a -c copy -c:a:0 ac3';
  const options = `${tracks} -disposition:a:0 0 -disposition:a:1 default`;
  const { output } = await runMade('android', 'two.mp4', options);
  expect(output?.error).toContain('Turn off Keep audio');
});

test('a small 3GP, which cannot be remuxed, is handed on as it is', async () => {
  const { item, output } = await runMade(
    'ios',
    'old.3gp',
    '-an -s 176x144 -c:v mpeg4 -q:v 31 -r 5',
  );
  expect(output).toMatchObject({ outcome: 'no-gain', attempts: 0, outputBytes: item.sourceBytes });
});

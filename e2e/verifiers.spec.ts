import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { outcomeFault } from '../scripts/check-media/exceptions';
import { verifyPhoto } from '../scripts/check-media/verify-photo';
import { TONE_MAP, verifyVideo } from '../scripts/check-media/verify-video';
import { ffmpeg } from './support/ffmpeg';
import { makePhoto, makeVideo } from './support/fixtures';

// check:media is only worth its verdicts if a wrong output fails it.

function scratch(name) {
  const file = test.info().outputPath(name);
  mkdirSync(path.dirname(file), { recursive: true });
  return file;
}

const made = (file) => ({ outcome: 'smaller' as const, file, attempts: 1 });
const clip = () => makeVideo({ seconds: 2, kbps: 4000, width: 320, height: 180, located: true });

/** A later option overrides an earlier one, so `changes` spoil a right output. */
function videoFaults(source, changes: string) {
  const file = scratch(`${path.parse(source).name}-small.mp4`);
  const right = `-preset ultrafast -b:v 600k -pix_fmt yuv420p -color_trc bt709 -color_primaries bt709
    -movflags +faststart -map_metadata 0 -metadata location= -metadata location-eng=`;
  ffmpeg('-i', source, ...`${right} ${changes}`.trim().split(/\s+/), file);
  return verifyVideo(source, made(file)).faults;
}

test('a right video passes', () => {
  expect(videoFaults(clip(), '-vf scale=256:144')).toEqual([]);
});

for (const [changes, ...faults] of [
  ['-vf hflip -an', 'picture is mirrored', 'sound lost'],
  ['-vf hflip,vflip -af volume=0', 'picture is upside down', 'loudness changed by -Infinity dB'],
  ['-vf scale=640:480,setsar=1 -t 1.5', 'enlarged', 'shape changed from 320×180', 'length changed'],
  ['-af adelay=100:all=1 -movflags 0', 'sound out of step', 'not an MP4 with its index first'],
  ['-color_trc smpte2084', 'tagged as HDR'],
  [
    '-vf tpad=start=4:start_mode=clone -map_metadata -1 -metadata creation_time=2001-01-01',
    'sound out of step',
    'capture date lost',
  ],
  [
    '-vf eq=brightness=0.1 -metadata location=+48.8584+002.2945/',
    'colours differ',
    'location kept',
  ],
  ['-c:v mpeg4 -c:a ac3 -timecode 00:00:00:00', 'not 8-bit H.264', 'not AAC', 'data track kept'],
]) {
  test(`a video fails on: ${faults.join(', ')}`, () => {
    expect(videoFaults(clip(), changes)).toEqual(expect.arrayContaining(faults));
  });
}

test('HDR passes tone-mapped and fails only retagged', () => {
  const hdr = scratch('hdr.mp4');
  const toHlg = 'zscale=t=arib-std-b67:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le';
  ffmpeg('-i', clip(), '-t', 1, '-an', '-vf', toHlg, '-preset', 'ultrafast', '-crf', 5, hdr);
  const bt709 = 'scale=out_color_matrix=bt709:out_range=tv -colorspace bt709';

  expect(videoFaults(hdr, `-vf ${TONE_MAP},${bt709}`)).toEqual([]);
  expect(videoFaults(hdr, '')).toContain('washed out');
});

const photo = () => makePhoto({ width: 1200, height: 900, orientation: 6, located: true });
const dated = { IFD2: { DateTimeOriginal: '2024:05:17 09:30:00' } };
const shrunk = (source, options = {}) =>
  sharp(source, { autoOrient: true, ...options }).resize(800, 800, { fit: 'inside' });

async function photoFaults(source, picture, name = `${path.parse(source).name}-small.jpg`) {
  const file = scratch(name);
  await picture.jpeg({ quality: 70 }).toFile(file);
  return (await verifyPhoto(source, made(file))).faults;
}

test('a photo passes when right, and fails turned, mirrored, located or misnamed', async () => {
  const source = await photo();

  expect(await photoFaults(source, shrunk(source).withExif(dated))).toEqual([]);
  expect(await photoFaults(source, shrunk(source, { autoOrient: false }))).toEqual(
    expect.arrayContaining(['picture is turned left', 'capture date lost']),
  );
  expect(await photoFaults(source, shrunk(source).flop())).toContain('picture is mirrored');
  expect(await photoFaults(source, shrunk(source).keepExif(), 'other.jpg')).toEqual([
    'named other.jpg',
    'location kept',
  ]);
});

test('a photo fails with its profile ignored or its transparency black', async () => {
  const [wide, clear] = [scratch('wide.jpg'), scratch('clear.png')];
  await sharp(await photo())
    .withIccProfile('p3')
    .jpeg({ quality: 95 })
    .toFile(wide);
  await sharp(await photo())
    .extend({ left: 300, background: '#0000' })
    .toFile(clear);

  expect(await photoFaults(wide, shrunk(wide))).toEqual([]);
  expect(await photoFaults(wide, shrunk(wide, { ignoreIcc: true }))).toContain(
    'colour profile ignored',
  );
  expect(await photoFaults(clear, shrunk(clear).flatten({ background: '#fff' }))).toEqual([]);
  expect(await photoFaults(clear, shrunk(clear))).toContain('transparency turned black');
});

test('only the allowed kinds may be refused or left as they are', async () => {
  const avi = scratch('renamed.mp4');
  ffmpeg('-i', clip(), '-an', '-c:v', 'mjpeg', '-f', 'avi', avi);
  const fault = (file, attempt) => outcomeFault({ file, kind: 'video' }, attempt, 'browser');
  const refused = (reason) => ({ outcome: 'refused', reason });

  expect(await fault(avi, refused('AVI files cannot be read.'))).toBeNull();
  expect(await fault(avi, refused('Try again.'))).toBe('the refusal does not name the cause');
  expect(await fault(clip(), refused('AVI files cannot be read.'))).toBe('should have worked');
  expect(await fault(clip(), { outcome: 'no-gain' })).toBe('should have got smaller');
});

import { readFileSync, statSync, writeFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

import { makeHeic } from './photo-engine-heic';
import { CAPTURED_AT, makePhoto } from './support/fixtures';
import { expect, test } from './support/test';

const EXIF_DATE = CAPTURED_AT.slice(0, -1).replaceAll('-', ':').replace('T', ' ');
const [WIDTH, HEIGHT] = [1920, 1280];

/** Four strong colours, so that any turn, mirroring or fading shows. The last may be clear. */
function quarters(lastAlpha = 255): Sharp {
  const colours = [230, 30, 40, 255, 30, 190, 60, 255, 30, 60, 220, 255, 0, 0, 0, lastAlpha];
  return sharp(Buffer.from(colours), { raw: { width: 2, height: 2, channels: 4 } }).resize(
    WIDTH,
    HEIGHT,
    { fit: 'fill', kernel: 'nearest' },
  );
}

/** With grain, so that the file is large enough to gain from compressing. */
async function grainy(image: Sharp): Promise<Sharp> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  for (let at = 0; at < data.length; at += 4) data[at + 1]! += Math.imul(at, at * 40503) >>> 29;
  return sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
}

/** The colour at the middle of each quarter, upright, in sRGB, on white. */
async function coloursOf(image: string | Buffer): Promise<number[]> {
  const upright = sharp(image, { autoOrient: true }).flatten({ background: 'white' });
  const cells = await upright.resize(6, 6, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
  return [7, 10, 25, 28].flatMap((cell) => [...cells.subarray(cell * 3, cell * 3 + 3)]);
}

async function expectLike(output: string, source: Buffer) {
  const [made, wanted] = await Promise.all([coloursOf(output), coloursOf(source)]);
  const error = Math.max(...made.map((value, at) => Math.abs(value - wanted[at]!)));
  expect(error, output).toBeLessThan(12);
}

const picked = (files: Record<string, Buffer>) =>
  Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' }));

test('every format comes out upright, in its own colours, and white where it was clear', async ({
  snug,
}) => {
  const opaque = await grainy(quarters());
  const turned = (orientation: number) =>
    opaque.clone().removeAlpha().withMetadata({ orientation });
  const files: Record<string, Buffer> = {
    'p3.jpg': await turned(1).withIccProfile('p3').jpeg({ quality: 95 }).toBuffer(),
    'turned.webp': await turned(6).webp({ quality: 98, effort: 0 }).toBuffer(),
    'mirrored.png': await turned(5).png().toBuffer(),
    'clear.png': await (await grainy(quarters(0))).png().toBuffer(),
  };
  for (let orientation = 2; orientation <= 8; orientation++) {
    files[`${orientation}.jpg`] = await turned(orientation).jpeg({ quality: 95 }).toBuffer();
  }
  const sources = Object.values(files);

  const inP3 = await opaque.clone().removeAlpha().withIccProfile('p3').png().toBuffer();
  const sideways = await sharp(inP3).rotate(90).toBuffer();
  files['profile.heic'] = await makeHeic(inP3, { colour: 'profile', quarterTurns: 3 });
  files['codes.heic'] = await makeHeic(inP3, { colour: 'p3-codes', quarterTurns: 3 });
  sources.push(sideways, sideways);

  expect(await snug.pick('photo', picked(files))).toBeNull();
  await snug.choose('Quality', '800');
  expect(await snug.compress()).toBeNull();
  const outputs = await snug.saveAll();
  expect(outputs).toHaveLength(sources.length);
  for (const [index, output] of outputs.entries()) {
    const { format, width, height } = await sharp(output).metadata();
    const { autoOrient } = await sharp(sources[index]).metadata();
    expect([format, Math.max(width, height)]).toEqual(['jpeg', 800]);
    expect(width > height).toBe(autoOrient.width > autoOrient.height);
    await expectLike(output, sources[index]!);
  }
});

test('a shared target is used up, bad files are named, and no location leaves', async ({
  snug,
}) => {
  const small = await makePhoto({
    name: 'small.jpg',
    width: 400,
    height: 300,
    located: true,
    orientation: 6,
  });
  const large = await makePhoto({ width: 2400, height: 1800, located: true });
  const [cut, notes] = [snug.newPath('cut.jpg'), snug.newPath('notes.jpg')];
  writeFileSync(cut, readFileSync(large).subarray(0, 90_000));
  writeFileSync(notes, 'Milk, eggs');

  expect(await snug.pick('photo', [large, cut, large, notes, large, small])).toBeNull();
  await snug.choose('Target size', 'All together');
  await snug.setTarget(500, 'KB');
  await snug.button('Compress').click();
  await snug.button('Save all').waitFor();

  const outputs = await snug.latestOutputs();
  const made = outputs.filter(({ outputUri }) => outputUri);
  expect(outputs.map(({ error, outcome }) => error ?? outcome)).toEqual([
    'smaller',
    expect.stringContaining('incomplete'),
    'smaller',
    expect.stringContaining('not a photo'),
    'smaller',
    'already-fits',
  ]);
  const files = [];
  for (const { outputUri } of made) files.push(await snug.copyOut(outputUri!));
  const totalBytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
  expect(totalBytes).toBeLessThanOrEqual(500_000);
  expect(totalBytes).toBeGreaterThan(450_000);

  const gpsPointer = Buffer.from([0x88, 0x25]);
  for (const file of files) {
    const { exif } = await sharp(file).metadata();
    expect(exif!.includes(EXIF_DATE)).toBe(true);
    expect(exif!.includes(gpsPointer) || exif!.includes(gpsPointer.toReversed())).toBe(false);
  }
  const pixelsOf = (file: string) => sharp(file, { autoOrient: true }).raw().toBuffer();
  expect((await pixelsOf(files.at(-1)!)).equals(await pixelsOf(small))).toBe(true);
});

test('a cancelled batch leaves no output, and the next job runs', async ({ snug }) => {
  const photo = await makePhoto({ width: 2400, height: 1800, located: true });
  await snug.pick('photo', Array(40).fill(photo));
  await snug.setTarget(100, 'KB');
  await snug.button('Compress').click();
  await snug.button('Cancel').click();
  await snug.button('Compress').waitFor();
  const outputIds = async () =>
    (await snug.storedFiles()).map(({ id }) => id).filter((id) => !id.includes('-thumb'));
  await expect.poll(outputIds).toEqual([]);

  expect(await snug.compress()).toBeNull();
  const outputs = await snug.latestOutputs();
  expect(outputs.map(({ targetMet }) => targetMet)).toEqual(Array(40).fill(true));
});

import fs from 'node:fs';

import sharp from 'sharp';

import { defaultLimits } from '@/constants/limits';
import { neutralChoices } from '@/core/model';
import { estimatePhoto, shrinkPhotos } from '@/core/shrink-photos';
import { idOf } from '@/core/stored-uri';
import { device, pathOf } from '@/testing/phone/device';
import { manipulator } from '@/testing/phone/image-manipulator';
import { phone } from '@/testing/phone/phone';

import { fileAt, folderFor, prepare } from '../store';
import { photoEngine } from './engine';

let lastId = 0;

async function stored(image) {
  const [sourceUri, bytes] = [`${++lastId}/source`, await image.toBuffer()];
  prepare(sourceUri).write(bytes);
  const facts = await photoEngine.probePhoto({ uri: sourceUri });
  return { ...facts, sourceUri, sourceBytes: bytes.length };
}

const contextFor = (signal = new AbortController().signal) => ({
  compressor: photoEngine,
  limits: defaultLimits,
  signal,
  newOutputUri: (_source, extension) => `${++lastId}/out.${extension}`,
  discard: async (uri) => folderFor(idOf(uri)).delete(),
});
const quality = (maxLongEdgePx) => ({
  ...neutralChoices,
  mode: 'quality',
  quality: 70,
  maxLongEdgePx,
});
const shrink = (sources, choices) => shrinkPhotos(sources, choices, contextFor(), () => {});
const read = (uri) => fs.readFileSync(pathOf(fileAt(uri).uri));
/** Releasing takes its turn behind the engine's other work. */
const settled = () => new Promise((resolve) => setTimeout(resolve));

/** Grain, with a white block at the top left and the given alpha on the right half. */
function scene(width, height, rightAlpha = 255) {
  const data = Buffer.alloc(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const grey = x < width / 3 && y < height / 3 ? 255 : Math.imul(at * at, 2654435761) >>> 26;
    data.set([grey, grey, grey, x > width / 2 ? rightAlpha : 255], at * 4);
  }
  return sharp(data, { raw: { width, height, channels: 4 } });
}

const lightCells = async (image) =>
  [
    ...(await image
      .flatten({ background: 'white' })
      .resize(3, 3, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer()),
  ].map((grey) => grey > 150);

describe.each([false, true])('where the decoder turns every format: %s', (turnsEveryFormat) => {
  test.each(['jpeg', 'webp', 'png'])(
    'a %s comes out upright in all eight orientations',
    async (format) => {
      manipulator.turnsEveryFormat = turnsEveryFormat;
      for (let orientation = 1; orientation <= 8; orientation++) {
        const image = scene(120, 90).removeAlpha().withMetadata({ orientation });
        const source = await stored(image.toFormat(format));
        const [{ file }] = await shrink([source], quality(60));
        expect(await sharp(read(file.uri)).metadata()).toMatchObject({
          width: file.width,
          height: file.height,
        });
        expect(await lightCells(sharp(read(file.uri), { autoOrient: true }))).toEqual(
          await lightCells(sharp(read(source.sourceUri), { autoOrient: true })),
        );
      }
    },
  );
});

test('an estimate and the job after it decode once, and leave only the result', async () => {
  const source = await stored(scene(1600, 1200).jpeg({ quality: 95 }));
  const target = { ...neutralChoices, mode: 'target', targetBytes: 60_000 };
  const stale = new AbortController();
  const trial = estimatePhoto([source], quality(800), contextFor(stale.signal));
  await settled();
  stale.abort();
  await expect(trial).rejects.toMatchObject({ code: 'Cancelled' });

  const [{ file, attempts }] = await shrink([source], target);
  await settled();
  expect(read(file.uri).length / 60_000).toBeCloseTo(0.975, 1);
  expect(device.costs).toMatchObject({ decodes: 1, encodes: attempts + 1, copies: 0 });
  expect(manipulator.unreleased).toBe(0);
  expect(phone.cachedFiles()).toHaveLength(2);
});

test('transparency never turns black, and an unused alpha channel does not keep a PNG', async () => {
  const [clear, opaque] = [
    await stored(scene(300, 300, 0).png()),
    await stored(scene(300, 300).png()),
  ];
  const [fromClear, fromOpaque] = await shrink([clear, opaque], quality(200));
  expect((await lightCells(sharp(read(fromClear.file.uri))))[8]).toBe(true);
  expect(fromClear.file.uri).toMatch(device.os === 'ios' ? /jpg$/ : /png$/);
  expect(fromOpaque.file.uri).toMatch(/jpg$/);
  expect(device.costs.decodes).toBe(2);
});

test('a photo that the phone cannot decode fails with its kind, and holds no memory', async () => {
  const source = await stored(scene(60, 60).avif({ effort: 0 }));
  fileAt(source.sourceUri).write('garbage');
  const [result] = await shrink([source], quality(null));
  expect(result.reason).toMatch('could not read this AVIF photo');
  expect(manipulator.unreleased).toBe(0);
});

test('a full disk is named as such, and leaves no part of a file', async () => {
  const source = await stored(scene(600, 400).jpeg({ quality: 95 }));
  device.freeBytes = 5000;
  await expect(shrink([source], quality(null))).rejects.toMatchObject({ code: 'NoSpace' });
  expect(phone.cachedFiles()).toHaveLength(1);
});

import * as fc from 'fast-check';

import { defaultLimits } from '@/constants/limits';

import { Failure } from './errors';
import { neutralChoices } from './model';
import { photoNotices, photoSpaceBytes } from './photo-plan';
import { estimatePhoto, shrinkPhotos } from './shrink-photos';

let lastId = 0;

/** `detail` scales its encoded size. `refuses` names the engine calls that fail, and how. */
const photo = (facts = {}) => ({
  sourceUri: `${++lastId}/source`,
  mimeType: 'image/jpeg',
  width: 4000,
  height: 3000,
  sourceBytes: 4_000_000,
  detail: 1,
  refuses: {},
  ...facts,
});
const many = (count, facts?) => Array.from({ length: count }, () => photo(facts));

const abilities = { formats: ['jpeg', 'png', 'webp'], fillsWhite: true, parallel: 3 };
const quality = (value, rest?) => ({ ...neutralChoices, mode: 'quality', quality: value, ...rest });
const each = (targetBytes) => ({ ...neutralChoices, mode: 'target', targetBytes });
const together = (targetBytes) => ({ ...each(targetBytes), targetScope: 'together' });

function setUp(overrides = {}) {
  const [disk, held] = [new Set(), new Set()];
  const calls = { running: 0, most: 0 };
  const controller = new AbortController();

  async function write(source, call, file) {
    calls.most = Math.max(calls.most, ++calls.running);
    await new Promise(setImmediate);
    calls.running--;
    if (source.refuses[call]) throw source.refuses[call];
    disk.add(file.uri);
    return file;
  }
  const compressor = {
    photoAbilities: abilities,
    compressPhoto(source, { outputUri, width, height, format, quality: value }) {
      held.add(source);
      const perPixel = format === 'png' ? 2 : 0.03 * Math.exp(value / 40);
      const bytes = Math.round(500 + source.detail * width * height * perPixel);
      return write(source, 'compress', { uri: outputUri, bytes, width, height });
    },
    cleanPhoto: (source, uri) =>
      write(source, 'clean', {
        uri,
        bytes: source.sourceBytes,
        width: source.width,
        height: source.height,
      }),
    releasePhoto: (source) => held.delete(source),
    ...overrides,
  };
  const context = {
    compressor,
    limits: defaultLimits,
    signal: controller.signal,
    newOutputUri: (_source, extension) => `${++lastId}/out.${extension}`,
    discard: async (uri) => void disk.delete(uri),
  };
  const shrink = (sources, choices, onProgress = (_index, _fraction) => {}) =>
    shrinkPhotos(sources, choices, context, onProgress);
  return { disk, held, calls, controller, context, shrink };
}

const totalOf = (results) => results.reduce((sum, { file }) => sum + (file?.bytes ?? 0), 0);
const summary = ({ outcome, file }) =>
  `${outcome} ${file.uri.split('.')[1]} ${file.width}x${file.height}`;

test('quality mode keeps the shape, never enlarges, and reports progress to the end', async () => {
  const sources = [
    photo(),
    photo({ width: 3000, height: 4000 }),
    photo({ width: 640, height: 480 }),
  ];
  const progress = [[], [], []];
  const results = await setUp().shrink(
    sources,
    quality(60, { maxLongEdgePx: 1280 }),
    (index, fraction) => progress[index].push(fraction),
  );
  expect(results.map(summary)).toEqual([
    'smaller jpg 1280x960',
    'smaller jpg 960x1280',
    'smaller jpg 640x480',
  ]);
  expect(results[0]).toMatchObject({ attempts: 1, targetMet: null, note: null });
  for (const fractions of progress)
    expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
});

test('a target leaves one file for each photo and nothing decoded', async () => {
  const { shrink, disk, held } = setUp();
  const results = await shrink([photo(), photo({ detail: 3 })], each(300_000));
  for (const { file, targetMet } of results) {
    expect(targetMet).toBe(true);
    expect(file.bytes / 300_000).toBeCloseTo(0.975, 1);
  }
  expect(disk).toEqual(new Set(results.map(({ file }) => file.uri)));
  expect(held.size).toBe(0);
});

test('an unreachable target keeps the smallest attempt', async () => {
  const [result] = await setUp().shrink([photo()], each(1000));
  expect(result).toMatchObject({ outcome: 'smaller', targetMet: false, file: { width: 320 } });
});

test('a photo that gains nothing, or already fits, is passed on as a clean copy', async () => {
  const small = () => [photo({ sourceBytes: 200_000, mimeType: 'image/avif' })];
  const { shrink, disk } = setUp();
  expect((await shrink(small(), quality(70))).map(summary)).toEqual(['no-gain avif 4000x3000']);
  expect(await shrink(small(), each(300_000))).toMatchObject([
    { outcome: 'already-fits', attempts: 0 },
  ]);
  expect(disk.size).toBe(2);
});

test('what cannot be copied clean is converted, and fits only if the conversion does', async () => {
  const little = { width: 400, height: 300, sourceBytes: 20_000 };
  const sources = [
    photo({ ...little, mimeType: 'image/heic' }),
    photo({ ...little, mimeType: 'image/bmp', refuses: { clean: new Failure('Unsupported') } }),
    photo({ mimeType: 'image/heic', sourceBytes: 299_000 }),
  ];
  const results = await setUp().shrink(sources, { ...each(300_000), outputFormat: 'original' });
  expect(results.slice(0, 2).map(summary)).toEqual(Array(2).fill('already-fits jpg 400x300'));
  expect(results[0].note).toBe('Converted to JPEG for sharing.');
  expect(results[2].outcome).not.toBe('already-fits');
  expect(results[2].file.bytes).toBeLessThanOrEqual(300_000);
});

test('without a white fill, only a photo with clear pixels is kept from JPEG', async () => {
  const { shrink } = setUp({
    photoAbilities: { ...abilities, fillsWhite: false },
    hasTransparency: async (source) => source.isClear,
  });
  const png = (facts) =>
    photo({ mimeType: 'image/png', hasAlpha: true, width: 800, height: 600, ...facts });
  const sources = [
    png({ isClear: false }),
    png({ isClear: true }),
    png({ isClear: true, sourceBytes: 500_000 }),
  ];
  const results = await shrink(sources, quality(70));
  expect(results.map(summary)).toEqual([
    'smaller jpg 800x600',
    'smaller png 800x600',
    'smaller webp 800x600',
  ]);
  expect(results[2].note).toBe('Saved as WebP to keep its transparent parts.');
});

test('a bad photo fails with its reason and the rest carry on', async () => {
  const bad = (compress) => photo({ refuses: { compress } });
  const sources = [bad(new Failure('Unsupported', 'Cut short.')), bad(new Error('E42')), photo()];
  expect(await setUp().shrink(sources, each(300_000))).toMatchObject([
    { outcome: 'failed', reason: 'Cut short.' },
    { outcome: 'failed', reason: 'This photo could not be compressed.' },
    { outcome: 'smaller' },
  ]);
});

test.each(['Cancelled', 'NoSpace'])('%s ends the batch once no call is running', async (code) => {
  const { shrink, controller, calls, held } = setUp();
  const sources = many(20);
  if (code === 'NoSpace') sources[4].refuses.compress = new Failure('NoSpace');
  const started = new Set();
  const job = shrink(sources, each(300_000), (index) => {
    started.add(index);
    if (index === 4 && code === 'Cancelled') controller.abort();
  });
  await expect(job).rejects.toMatchObject({ code });
  expect([calls.running, held.size]).toEqual([0, 0]);
  expect(started.size).toBeLessThan(10);
});

test('fewer photos are decoded at once when they are very large', async () => {
  const [usual, large] = [setUp(), setUp()];
  await usual.shrink(many(6), quality(70));
  await large.shrink(many(6, { width: 9248, height: 6936 }), quality(70));
  expect([usual.calls.most, large.calls.most]).toEqual([3, 1]);
});

describe('all together', () => {
  const kinds = fc.constantFrom(
    {},
    { detail: 2.5 },
    { mimeType: 'image/heic', sourceBytes: 1_500_000 },
    { width: 800, height: 600, sourceBytes: 60_000 },
    { mimeType: 'image/png', width: 600, height: 400, detail: 0.2, sourceBytes: 900_000 },
    { refuses: { compress: new Failure('Unsupported') } },
  );

  test('any mix in any order ends between 90% and 100% of the target', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(kinds, { maxLength: 20 }),
        fc.integer({ min: 200_000, max: 3_000_000 }),
        async (mix, targetBytes) => {
          const { shrink, disk } = setUp();
          const results = await shrink([{}, ...mix].map(photo), together(targetBytes));
          const made = results.filter(({ file }) => file);
          expect(totalOf(made)).toBeLessThanOrEqual(targetBytes);
          expect(totalOf(made)).toBeGreaterThanOrEqual(0.9 * targetBytes);
          expect(made.every(({ targetMet }) => targetMet)).toBe(true);
          expect(disk.size).toBe(made.length);
        },
      ),
      { seed: 18, numRuns: 150 },
    ));

  test('small photos keep their quality, and the estimate gives the first its real share', async () => {
    const { shrink, context, held } = setUp();
    const sources = [photo(), ...many(4, { sourceBytes: 50_000 })];
    const estimate = await estimatePhoto(sources, together(1_000_000), context);
    expect(held.size).toBe(1);
    const [first, ...rest] = await shrink(sources, together(1_000_000));
    expect(first.file).toMatchObject(estimate);
    expect(estimate.bytes).toBeGreaterThan(750_000);
    expect(rest.map(({ outcome }) => outcome)).toEqual(Array(4).fill('already-fits'));
  });

  test('no photo claims a target that the total misses', async () => {
    const results = await setUp().shrink([photo({ sourceBytes: 900 }), ...many(3)], together(5000));
    expect(results.map(({ targetMet }) => targetMet)).toEqual(Array(4).fill(false));
  });
});

test('notices say what will change, and to how many', () => {
  const gif = photo({ mimeType: 'image/gif', animated: true, hasAlpha: true });
  expect(photoNotices([photo()], quality(70), abilities)).toEqual([]);
  expect(photoNotices([gif], quality(70), abilities)).toEqual([
    'This photo will become a still picture instead of an animation.',
    'This photo will get white behind any transparent parts.',
  ]);
  const heics = [photo(), ...many(2, { mimeType: 'image/heic' })];
  expect(photoNotices(heics, quality(70, { outputFormat: 'original' }), abilities)).toEqual([
    '2 photos will become JPEG, since Snug cannot write the original format.',
  ]);
});

test('the space needed follows the target, or else the size and quality', () => {
  const sources = [...many(3), photo({ sourceBytes: 50_000 })];
  expect(photoSpaceBytes(sources, each(300_000))).toBe(950_000);
  expect(photoSpaceBytes(sources, together(300_000))).toBe(300_000);
  const capped = photoSpaceBytes(sources, quality(70, { maxLongEdgePx: 1280 }));
  expect(capped).toBeLessThan(photoSpaceBytes(sources, quality(70)) / 4);
});

import { LOCATION, syntheticVideo } from '@/testing/phone/synthetic-video';

import { copyClean } from './copy-clean';
import { outerBoxes } from './mp4-boxes';
import { writeCaptureDate } from './mp4-rewrite';
import { readVideoFacts } from './read-facts';

const FILMED = '2024-05-17T09:30:00.000Z';

function inMemory(content = new Uint8Array()) {
  let bytes = Buffer.from(content);
  return {
    bytesRead: 0,
    get size() {
      return bytes.length;
    },
    read(start, end) {
      this.bytesRead += end - start;
      return new Uint8Array(bytes.subarray(start, end));
    },
    write(position, data) {
      bytes = Buffer.concat([bytes], Math.max(bytes.length, position + data.length));
      bytes.set(data, position);
    },
  };
}

const video = async (recipe = {}) => inMemory(await syntheticVideo({ kbps: 500, ...recipe }));

function withBox(content, type, text) {
  const box = Buffer.from(`size${type}${text}`, 'latin1');
  box.writeUInt32BE(box.length);
  return Buffer.concat([content, box]);
}

test('a long video is measured from its index, without reading its frames', async () => {
  const file = await video({ seconds: 120, kbps: 2000 });
  const { durationMs, sourceBitrateKbps, fps, hasLocation } = await readVideoFacts(file);
  expect([durationMs / 1000, sourceBitrateKbps / 100, fps].map(Math.round)).toEqual([120, 20, 30]);
  expect(hasLocation).toBe(false);
  expect(file.bytesRead).toBeLessThan(file.size / 10);
});

test.each([
  ['an Android tag', () => syntheticVideo({ tags: LOCATION })],
  ['a 3GPP box', async () => withBox(await syntheticVideo(), 'udta', 'sizeloci')],
  ['XMP', async () => withBox(await syntheticVideo(), 'uuid', 'exif:GPSLatitude="48,51.5N"')],
])('a location in %s is found, and a clean copy has none', async (_, make) => {
  const source = inMemory(await make());
  const before = await readVideoFacts(source);
  expect(before.hasLocation).toBe(true);

  const copy = inMemory();
  const bytes = await copyClean(source, copy, { extension: 'mp4', capturedAt: FILMED });
  expect(await readVideoFacts(copy)).toEqual({ ...before, hasLocation: false, capturedAt: FILMED });
  expect((await outerBoxes(copy)).map(({ type }) => type)).toEqual(['ftyp', 'moov', 'mdat']);
  expect(bytes).toBe(copy.size);
});

test('a silent copy has no sound', async () => {
  const copy = inMemory();
  await copyClean(await video(), copy, { extension: 'mp4', capturedAt: null, silent: true });
  expect((await readVideoFacts(copy)).audio).toBeNull();
});

test('a cancelled copy stops', async () => {
  const options = { extension: 'mp4', capturedAt: null, signal: AbortSignal.abort() };
  await expect(copyClean(await video(), inMemory(), options)).rejects.toThrow('Cancelled');
});

test.each([FILMED, null])('the capture date %s is written in place', async (capturedAt) => {
  const file = await video();
  const { size } = file;
  await writeCaptureDate(file, capturedAt);
  expect([(await readVideoFacts(file)).capturedAt, file.size]).toEqual([capturedAt, size]);
});

test.each([true, false])('a file cut anywhere is refused (index first: %s)', async (indexFirst) => {
  const whole = await syntheticVideo({ kbps: 500, indexFirst });
  for (const end of [40, 2000, whole.length >> 1, whole.length - 1]) {
    await expect(readVideoFacts(inMemory(whole.subarray(0, end)))).rejects.toThrow('cut short');
  }
});

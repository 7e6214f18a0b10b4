import { buf as crc32 } from 'crc-32';
import * as fc from 'fast-check';
import sharp from 'sharp';

import { Failure } from '@/core/errors';

import { writeExif } from './exif';
import { readPhotoFacts, withMetadataOnly } from './photo-file';

const FORMATS = ['jpeg', 'png', 'webp', 'avif'];
const SECRET = 'Rue Secrete';
const DATE = '2024-05-17T09:30:00+02:00';

const factsOf = (bytes, otherwise?) =>
  readPhotoFacts(
    { size: bytes.length, read: (start, end) => bytes.subarray(start, end) },
    otherwise,
  );

const picture = (channels: 3 | 4 = 3, height = 40) =>
  sharp(Buffer.from(Array.from({ length: 60 * height * channels }, (_, at) => (at * 7) % 251)), {
    raw: { width: 60, height, channels },
  });

const xmp = (attributes) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF><rdf:Description ${attributes}/></rdf:RDF></x:xmpmeta>`;

/** As a phone saves it: turned by a tag, in Display P3, dated, and located twice over. */
const fromPhone = (format, orientation = 6, options = {}) =>
  picture()
    .withMetadata({ orientation })
    .withIccProfile('p3')
    .withExif({
      IFD0: { ImageDescription: SECRET },
      IFD2: { DateTimeOriginal: '2024:05:17 09:30:00', OffsetTimeOriginal: '+02:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .withXmp(xmp(`photoshop:City="${SECRET}"`))
    .toFormat(format, { effort: 1, ...options })
    .toBuffer();

const pixelsOf = (bytes) => sharp(bytes, { autoOrient: true, animated: false }).raw().toBuffer();
const animation = (format) =>
  sharp(
    [
      Buffer.from('<svg width="8" height="6"><rect width="4" height="6"/></svg>'),
      Buffer.from('<svg width="8" height="6"><rect width="8" height="6" fill="red"/></svg>'),
    ],
    { join: { animated: true } },
  )
    .toFormat(format)
    .toBuffer();

describe.each(FORMATS)('%s', (format) => {
  test('gives its facts', async () => {
    expect(await factsOf(await fromPhone(format))).toEqual({
      kind: 'photo',
      mimeType: `image/${format}`,
      width: 40,
      height: 60,
      orientation: 6,
      capturedAt: DATE,
      hasLocation: true,
      hasAlpha: false,
      animated: false,
      hasMotion: false,
      hdr: false,
    });
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'is cleaned without loss at orientation %i',
    async (orientation) => {
      const source = await fromPhone(format, orientation);
      const facts = await factsOf(source);
      const clean = Buffer.from(withMetadataOnly(source, facts));
      expect(facts.orientation).toBe(orientation);
      expect(clean.includes(SECRET)).toBe(false);
      expect(await factsOf(clean)).toEqual({ ...facts, hasLocation: false });
      expect((await pixelsOf(clean)).equals(await pixelsOf(source))).toBe(true);
      expect((await sharp(clean).metadata()).icc).toEqual((await sharp(source).metadata()).icc);
      expect(clean.length).toBeLessThanOrEqual(source.length);
    },
  );

  test('is refused wherever it is cut off', async () => {
    const source = await fromPhone(format);
    for (let length = 64; length < source.length; length += 37) {
      await expect(factsOf(source.subarray(0, length))).rejects.toThrow('incomplete');
    }
  });

  test('gives facts or a plain refusal, whichever bytes are damaged', async () => {
    const source = await fromPhone(format);
    const damage = fc.array(fc.tuple(fc.nat(source.length - 1), fc.nat(255)), { minLength: 1 });
    const check = async (changes) => {
      const bytes = Buffer.from(source);
      for (const [at, value] of changes) bytes[at] = value;
      const result = await factsOf(bytes).catch((error) => error);
      expect(result instanceof Failure || result.width * result.height >= 1).toBe(true);
    };
    await fc.assert(fc.asyncProperty(damage, check), { seed: 21, numRuns: 300 });
  });
});

test.each([
  ['jpeg', {}],
  ['png', {}],
  ['webp', {}],
  ['webp', { lossless: true }],
])('any capture date can be written into a bare %s %j', async (format, options) => {
  const bare = await picture(4).toFormat(format, options).toBuffer();
  const dates = fc.date({ min: new Date('1900'), max: new Date('2100'), noInvalidDate: true });
  const check = async (date, offset) => {
    const capturedAt = date.toISOString().slice(0, 19) + offset;
    const dated = withMetadataOnly(bare, { capturedAt });
    expect(await factsOf(dated)).toEqual({ ...(await factsOf(bare)), capturedAt });
    expect((await pixelsOf(dated)).equals(await pixelsOf(bare))).toBe(true);
  };
  const offsets = fc.constantFrom('', '+05:45', '-08:00');
  await fc.assert(fc.asyncProperty(dates, offsets, check), { seed: 21, numRuns: 15 });
});

test.each([{}, { progressive: true }])(
  'a JPEG %j loses what is appended to it',
  async (options) => {
    const still = await picture()
      .withXmp(xmp('GCamera:MotionPhoto="1" hdrgm:Version="1.0" exif:GPSLatitude="48,51N"'))
      .jpeg(options)
      .toBuffer();
    const source = Buffer.concat([
      still,
      await fromPhone('jpeg'),
      Buffer.from(`ftypmp42${SECRET}`),
      Buffer.alloc(300_000),
    ]);
    const facts = await factsOf(source);
    expect(facts).toMatchObject({ hasMotion: true, hdr: true, hasLocation: true });
    const clean = Buffer.from(withMetadataOnly(source, facts));
    expect(clean.length).toBeLessThan(still.length);
    expect(await factsOf(clean)).toMatchObject({
      hasMotion: false,
      hdr: false,
      hasLocation: false,
    });
    expect(await pixelsOf(clean)).toEqual(await pixelsOf(still));
  },
);

test('a JPEG whose headers are very long is read, and loses them', async () => {
  const jpeg = await fromPhone('jpeg');
  const comment = Buffer.concat([
    Buffer.from([0xff, 0xfe, 0xff, 0xff]),
    Buffer.alloc(0xfffd, SECRET),
  ]);
  const source = Buffer.concat([jpeg.subarray(0, 2), ...Array(20).fill(comment), jpeg.subarray(2)]);
  expect(await factsOf(source)).toEqual(await factsOf(jpeg));
  expect(withMetadataOnly(source, {})).toEqual(withMetadataOnly(jpeg, {}));
});

test('an AVIF with something appended cannot be cleaned in place', async () => {
  const source = Buffer.concat([await fromPhone('avif'), Buffer.from(`\0\0\0\x13mpvd${SECRET}`)]);
  expect(await factsOf(source)).toMatchObject({ hasMotion: true });
  expect(() => withMetadataOnly(source, {})).toThrow(Failure);
});

test.each(['png', 'webp', 'avif', 'gif'])('transparency in a %s is seen', async (format) => {
  expect(await factsOf(await picture(4).toFormat(format).toBuffer())).toMatchObject({
    hasAlpha: true,
  });
});

test.each(['gif', 'webp'])(
  'an animated %s is seen, and still plays once cleaned',
  async (format) => {
    const source = await animation(format);
    expect(await factsOf(source)).toMatchObject({ animated: true, width: 8, height: 6 });
    expect(await sharp(withMetadataOnly(source, {})).metadata()).toMatchObject({ pages: 2 });
  },
);

test('a GIF loses its comments', async () => {
  const gif = await animation('gif');
  const comment = Buffer.from(`!\xfe\x0b${SECRET}\0;`, 'latin1');
  const source = Buffer.concat([gif.subarray(0, -1), comment]);
  expect(Buffer.from(withMetadataOnly(source, {}))).toEqual(gif);
});

test.each([
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, '', null],
  [{ DateTimeDigitized: '2019:01:02 03:04:05' }, '', '2019-01-02T03:04:05'],
  [{}, 'photoshop:DateCreated="2019-01-02T03:04:05.25-07:00"', '2019-01-02T03:04:05-07:00'],
])('the capture date of %j %s is %s', async (IFD2, attributes, capturedAt) => {
  const source = await picture().withExif({ IFD2 }).withXmp(xmp(attributes)).jpeg().toBuffer();
  expect(await factsOf(source)).toMatchObject({ capturedAt });
});

test.each([
  ['', 'This file is empty.'],
  ['Dear Sir or Madam', 'is not a photo'],
  ['%PDF-1.7', 'is a PDF'],
  ['II*\0\x08\0\0\0', 'is a TIFF or RAW file'],
  ['\0\0\0\x14ftypisom\0\0\0\0mp41', 'is a video'],
])('%j is refused with its cause', async (content, cause) => {
  await expect(factsOf(Buffer.from(content))).rejects.toThrow(cause);
});

test("a format that only the platform knows goes by the platform's description", async () => {
  const described = { mimeType: 'image/tiff', width: 60, height: 40 };
  const raw = writeExif({ orientation: 6, capturedAt: DATE });
  expect(await factsOf(raw, described)).toMatchObject({ ...described, capturedAt: DATE });
});

test('the limits are applied from the header alone', async () => {
  const png = await picture().png().toBuffer();
  const claiming = (width, height) => {
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeInt32BE(crc32(png.subarray(12, 29)), 29);
    return factsOf(png);
  };
  await expect(claiming(9248, 6936)).resolves.toMatchObject({ width: 9248 });
  await expect(claiming(16320, 12240)).rejects.toThrow("200 megapixels. Snug's limit is 70");
  await expect(claiming(40_000, 100)).rejects.toThrow('limit of 32000 pixels');
});

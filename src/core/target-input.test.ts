import * as fc from 'fast-check';

import { entryFor, readTarget } from './target-input';

const source = { bytes: 5e9, subject: 'This video is only' };
const read = (text, unit = 'MB') => readTarget({ text, unit }, source);

test.each([
  ['25', 25e6],
  [' 25 ', 25e6],
  ['2.5', 2.5e6],
  ['2,5', 2.5e6],
  ['.5', 5e5],
  [',5', 5e5],
  ['25.', 25e6],
  ['025', 25e6],
  ['0,500', 5e5],
  ['1.215', 1_215_000],
  ['25mb', 25e6],
  ['25 M', 25e6],
  ['25\u00a0Mb', 25e6],
  ['300 KB', 3e5],
  ['300k', 3e5],
  ['1.5 GB', 1.5e9],
  ['1 000 kb', 1e6],
  ['1’000 KB', 1e6],
  ['1,000.5 KB', 1_000_500],
  ['1.000,5 KB', 1_000_500],
  ['1,000,000 KB', 1e9],
  ['２５ＭＢ', 25e6],
  ['٢٫٥', 2.5e6],
  ['\u200f۲۵', 25e6],
  ['२५', 25e6],
  ['๒๕', 25e6],
])('reads %j as %i bytes', (text, bytes) => {
  expect(read(text)).toEqual({ bytes, problem: null });
});

test.each([
  ['', 'Enter a size'],
  ['  ', 'Enter a size'],
  ['0', 'greater than 0'],
  ['0.0000001', 'greater than 0'],
  ['-3', 'greater than 0'],
  ['1,000', 'could mean 1000 or 1.'],
  ['1.000', 'could mean 1000 or 1.'],
  ['1.500 KB', 'could mean 1500 or 1.5.'],
  ['abc', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['2..5', 'Enter a number'],
  ['2 5', 'Enter a number'],
  ['50%', 'Enter a number'],
  ['5000', 'This video is only 5 GB.'],
  ['9'.repeat(400), 'This video is only 5 GB.'],
])('refuses %j with the cause', (text, cause) => {
  expect(read(text)).toEqual({ bytes: null, problem: expect.stringContaining(cause) });
});

test('the unit beside the field counts unless one is typed', () => {
  expect(read('300', 'KB').bytes).toBe(3e5);
  expect(read('3 MB', 'KB').bytes).toBe(3e6);
});

test('an earlier target reads back to the byte', () => {
  const bytes = fc.oneof(
    fc.integer({ min: 1, max: 4e9 }),
    fc.integer({ min: 1, max: 9999 }).map((count) => count * 1000),
  );
  fc.assert(
    fc.property(bytes, (value) => readTarget(entryFor(value), source).bytes === value),
    { seed: 1, numRuns: 2000 },
  );
});

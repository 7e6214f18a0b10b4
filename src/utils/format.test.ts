import * as format from './format';

test.each([
  [27_720_000, '27.7 MB'],
  [148_400_000, '148 MB'],
  [410_000, '410 KB'],
  [999_700, '1 MB'],
  [41e9, '41 GB'],
  [512, '512 bytes'],
  [0, '0 bytes'],
])('%i bytes is %s', (bytes, text) => expect(format.formatBytes(bytes)).toBe(text));

test('a size never contradicts its target', () => {
  expect(format.formatBytesAgainst(25_004_000, 25e6)).toBe('25.004 MB');
  expect(format.formatBytesAgainst(25_000_001, 25e6)).toBe('25.000001 MB');
  expect(format.formatBytesAgainst(24_999_000, 25e6)).toBe('25 MB');
  expect(format.formatBytesAgainst(1_215_900, 1_216_000)).toBe('1.216 MB');
});

test('durations', () => {
  expect([7400, 59_600, 3_723_000].map(format.formatDuration)).toEqual(['0:07', '1:00', '1:02:03']);
  expect([900, 7000, 58_000, 200_000].map(format.formatTimeLeft)).toEqual([
    'A few seconds left.',
    'About 10 seconds left.',
    'About 1 minute left.',
    'About 3 minutes left.',
  ]);
});

test('a saving is never rounded to nothing or to everything', () => {
  expect([999, 1, 1000, 1200].map((after) => format.percentSaved(1000, after))).toEqual([
    1, 99, 0, 0,
  ]);
});

test('days', () => {
  const now = new Date(2027, 0, 1, 0, 5);
  expect(format.formatDay(new Date(2027, 0, 1), now)).toBe('Today');
  expect(format.formatDay(new Date(2026, 11, 31, 23), now)).toBe('Yesterday');
  expect(format.formatDay(new Date(2026, 11, 30), now)).toContain('2026');
});

import { rateAim } from './rate-aim';

const [SECONDS, FPS, BUDGET] = [20, 30, 2_000_000];

/** Feeds an encoder that makes `made(bitrate, timeS)` bits a second. */
function encode(made, keyBytes = 0) {
  const aim = rateAim(SECONDS, FPS, () => BUDGET);
  const keyTimes = [];
  let [bitrate, bytes, changes] = [0, 0, 0];
  for (let frame = 0; frame < SECONDS * FPS; frame++) {
    const timestamp = frame / FPS;
    const next = aim.next(timestamp);
    if (next.bitrate) [bitrate, changes] = [next.bitrate, changes + 1];
    if (next.keyFrame) keyTimes.push(Math.round(timestamp));
    const byteLength = made(bitrate, timestamp) / 8 / FPS + (next.keyFrame ? keyBytes : 0);
    aim.count({ byteLength, timestamp, type: next.keyFrame ? 'key' : 'delta' });
    bytes += byteLength;
  }
  return { share: bytes / BUDGET, changes, keyTimes };
}

test('an encoder that obeys is left alone', () => {
  const { share, changes, keyTimes } = encode((bitrate) => bitrate);
  expect(share).toBeCloseTo(1);
  expect([changes, keyTimes]).toEqual([1, [0, 5, 10, 15]]);
});

test.each([
  ['overshoots by 30%', (bitrate) => bitrate * 1.3],
  ['undershoots by 20%', (bitrate) => bitrate * 0.8],
  ['has little to do at first', (bitrate, timeS) => (timeS < 10 ? 50_000 : bitrate)],
  ['has a floor in a busy scene', (bitrate, timeS) => Math.max(bitrate, timeS < 6 ? 1.6e6 : 0)],
])('an encoder that %s lands within 3% of the budget', (_, made) => {
  expect(Math.abs(encode(made).share - 1)).toBeLessThan(0.03);
});

test('costly key frames come less often', () => {
  expect(encode((bitrate) => bitrate, 400_000).keyTimes).toEqual([0]);
});

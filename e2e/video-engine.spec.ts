import { readFileSync, writeFileSync } from 'node:fs';

import { verifyVideo } from '../scripts/check-media/verify-video';
import { scoreVideo } from '../bench/quality';
import { ffmpeg, probe, run } from './support/ffmpeg';
import { makeVideo } from './support/fixtures';
import { expect, test } from './support/test';

const plain = () => makeVideo({ seconds: 2, kbps: 2000, width: 320, height: 180, located: true });

const H264 = '-c:v libx264 -preset ultrafast -b:v 2M';
const HEVC = '-c:v libx265 -preset ultrafast -b:v 2M -tag:v hvc1';
const asHdr = (transfer: string) =>
  `-vf zscale=t=linear,format=gbrpf32le,zscale=p=2020:t=${transfer}:m=2020_ncl:npl=203,format=yuv420p10le ` +
  `-color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;

/** Runs ffmpeg once for each step. `IN` is the plain clip at first, then the step before. */
function variant(file: string, ...steps: string[]): string {
  return steps.reduce((input, step, index) => {
    const output = index === steps.length - 1 ? file : `${file}.${index}.mp4`;
    ffmpeg(...step.split(' ').map((word) => (word === 'IN' ? input : word)), output);
    return output;
  }, plain());
}

function framesIn(file: string): number {
  const options = '-v error -select_streams v -count_frames -show_entries stream=nb_read_frames';
  return parseInt(run('ffprobe', [...options.split(' '), '-of', 'csv=p=0', file]).out.toString());
}

const kinds: Record<string, string[]> = {
  'rotated-narrow-pixels.mov': [
    `-i IN ${H264} -vf setsar=8/9`,
    '-i IN -c:v copy -metadata:s:v rotate=90 -c:a pcm_s24be -ar 96000',
  ],
  'trimmed-by-edit-list.mp4': ['-i IN -c:v copy -b:a 64k', '-ss 0.4 -i IN -c copy'],
  'late-surround-sound.mp4': [
    '-i IN -c:v copy -af pan=5.1|FL=c0|FR=c1|FC=c0',
    '-i IN -itsoffset 0.4 -i IN -map 0:v -map 1:a -c copy',
  ],
  'gap-in-opus.mkv': ['-i IN -c:v copy -af aselect=not(between(t\\,0.5\\,0.8)) -c:a libopus'],
  'odd-sides-vorbis.webm': [
    '-i IN -vf scale=321:181,setsar=1 -c:v libvpx-vp9 -deadline realtime -b:v 2M -c:a libvorbis',
  ],
  'uneven-full-range.mp4': [
    `-i IN ${H264} -vf select=lt(mod(n+5\\,20)\\,10),scale=out_range=pc -vsync vfr -pix_fmt yuvj420p`,
  ],
  'untagged.mp4': [`-i IN ${H264} -colorspace 2 -color_primaries 2 -color_trc 2`],
  'hevc-transform-skip.mp4': [`-i IN ${HEVC} -x265-params log-level=0:tskip=1:keyint=25`],
  'hevc-hlg.mp4': [`-i IN ${HEVC} -x265-params log-level=0 ${asHdr('arib-std-b67')}`],
  'vp9-pq.webm': [`-i IN -c:v libvpx-vp9 -deadline realtime -b:v 2M ${asHdr('smpte2084')}`],
};

for (const [name, steps] of Object.entries(kinds)) {
  test(`${name} comes out right, with every frame`, async ({ snug }) => {
    const source = variant(snug.newPath(name), ...steps);
    expect(await snug.pick('video', source)).toBeNull();
    await snug.choose('Level', 'Strong');
    expect(await snug.compress()).toBeNull();

    const file = await snug.save();
    expect(verifyVideo(source, { outcome: 'smaller', file, attempts: 1 }).faults).toEqual([]);
    expect(framesIn(file)).toBe(framesIn(source));
  });
}

test('what an edit list cuts from the end stays cut', async ({ snug }) => {
  const bytes = readFileSync(plain());
  for (let at = 0; (at = bytes.indexOf('elst', at + 1)) > 0;) bytes.writeUInt32BE(1000, at + 12);
  const source = snug.newPath('shortened.mp4');
  writeFileSync(source, bytes);
  await snug.pick('video', source);
  expect(await snug.compress()).toBeNull();

  const file = await snug.save();
  expect(framesIn(file)).toBe(30);
  expect(probe(file).durationMs).toBeLessThan(1050);
});

test('a starved 60 fps video is thinned evenly, scaled cleanly, and lands on its target', async ({
  snug,
}) => {
  const source = makeVideo({
    seconds: 2,
    kbps: 20_000,
    width: 1920,
    height: 1080,
    fps: 60,
    grain: 2,
  });
  await snug.pick('video', source);
  await snug.setTarget(240, 'KB');
  await snug.choose('480p');
  expect(await snug.compress()).toBeNull();

  const file = await snug.save();
  expect(probe(file)).toMatchObject({ height: 480, video: { avg_frame_rate: '30/1' } });
  expect(probe(file).bytes / 240_000).toBeCloseTo(0.95, 1);
  expect((await scoreVideo(source, file)).psnr).toBeGreaterThan(30);
});

test('at one size, a sharp picture keeps more of its resolution than a soft one', async ({
  snug,
}) => {
  const scene = makeVideo({ seconds: 3, kbps: 6000, width: 1280, height: 720, grain: 0 });
  const heights = [];
  for (const filter of ['drawgrid=w=40:h=40', 'gblur=6']) {
    const source = snug.newPath('filtered.mp4');
    ffmpeg('-i', scene, '-vf', filter, '-an', ...H264.split(' '), source);
    await snug.goHome();
    await snug.pick('video', source);
    await snug.setTarget(500, 'KB');
    expect(await snug.compress()).toBeNull();
    heights.push(probe(await snug.save()).height);
  }
  expect(heights).toEqual([720, 480]);
});

test('a screen recording padded to a constant bitrate keeps its size', async ({ snug }) => {
  const source = snug.newPath('screen.mkv');
  const padded = '-maxrate 2M -bufsize 1M -x264-params nal-hrd=cbr -pix_fmt yuv420p';
  const screen = 'color=white:1280x720:30,drawgrid=w=9:h=14';
  ffmpeg('-f', 'lavfi', '-i', screen, '-t', 4, ...`${H264} ${padded}`.split(' '), source);
  await snug.pick('video', source);
  await snug.setTarget(90, 'KB');
  await expect(snug.shown('estimate')).toContainText('720p');
});

test('a broken file is refused by its cause, and leaves nothing behind', async ({ snug }) => {
  const cutShort = (name: string, options: string) => {
    const bytes = readFileSync(variant(snug.newPath(name), `-i IN -c copy${options}`));
    return bytes.subarray(0, bytes.length * 0.6);
  };
  const whole = (name: string, step: string) => readFileSync(variant(snug.newPath(name), step));
  const files: [RegExp, Buffer][] = [
    [/empty/, Buffer.alloc(0)],
    [/not a video/, Buffer.from('Dear diary')],
    [/cut short/, cutShort('index-last.mp4', '')],
    [/cut short/, cutShort('index-first.mp4', ' -movflags faststart')],
    [/cut short/, cutShort('fragments.mp4', ' -movflags frag_keyframe+empty_moov')],
    [/cut short/, cutShort('matroska.mkv', '')],
    [/only sound/, whole('sound.mp4', '-i IN -vn -c copy')],
    [/AVI/, whole('old.avi', '-i IN -t 0.2')],
    [/MPEG-4 Part 2/, whole('old.mp4', '-i IN -t 0.2 -c:v mpeg4')],
  ];
  for (const [cause, buffer] of files) {
    await snug.goHome();
    expect(await snug.pick('video', [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer }])).toMatch(
      cause,
    );
  }
  expect(await snug.storedFiles()).toEqual([]);
});

test('sound that cannot be decoded has to be turned off', async ({ snug }) => {
  await snug.pick('video', variant(snug.newPath('lossless.mov'), '-i IN -c:v copy -c:a alac'));
  await expect(snug.button('Compress')).toBeDisabled();
  await snug.setKeepAudio(false);
  expect(await snug.compress()).toBeNull();
  expect(probe(await snug.save()).audio).toBeUndefined();
});

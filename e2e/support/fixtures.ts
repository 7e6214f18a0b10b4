import { createHash } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { ffmpeg } from './ffmpeg';
import { ROOT } from './server';

const CACHE = path.join(ROOT, '.cache/fixtures');
/** A longer video repeats a piece of this length, which is far quicker than encoding all of it. */
const PIECE_SECONDS = 10;

export const CAPTURED_AT = '2024-05-17T09:30:00Z';

/** Where a fixture lives, and a draft beside it, so that a killed run leaves no half file. */
function placeFor(name: string, recipe: object) {
  const hash = createHash('sha1').update(readFileSync(__filename)).update(JSON.stringify(recipe));
  const folder = path.join(CACHE, hash.digest('hex').slice(0, 12));
  mkdirSync(folder, { recursive: true });
  return { file: path.join(folder, name), draft: path.join(folder, `${process.pid}-${name}`) };
}

/** Never replaces another worker's copy: a browser cannot read a file that changed after its pick. */
function publish(draft: string, file: string) {
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  }
  rmSync(draft);
}

export type VideoRecipe = {
  name?: string;
  seconds: number;
  /** The video track's rate, held within 1%. */
  kbps: number;
  width?: number;
  height?: number;
  fps?: number;
  audio?: boolean;
  audioKbps?: number;
  /** ffmpeg's noise strength. Grain lets a small frame use a high bitrate. */
  grain?: number;
  located?: boolean;
};

/** An H.264 MP4 with motion, grain, sound that never repeats within a piece, and a capture date. */
export function makeVideo(recipe: VideoRecipe): string {
  const { name = 'clip.mp4', seconds, kbps, width = 640, height = 360, fps = 30 } = recipe;
  const { audio = true, audioKbps = 128, grain = 12, located = false } = recipe;
  const { file, draft } = placeFor(name, recipe);
  if (existsSync(file)) return file;

  const picture = `testsrc2=s=${width}x${height}:r=${fps},noise=alls=${grain}:allf=t`;
  const sound = 'aevalsrc=0.4*sin(2*PI*(300+40*t)*t)*(0.6+0.4*sin(t*t)):s=48000:c=stereo';
  const rate = ['-b:v', kbps * 1000, '-maxrate', kbps * 1000, '-bufsize', kbps * 200];
  const piece = `${draft}.mp4`;
  // prettier-ignore
  ffmpeg(
    '-f', 'lavfi', '-i', picture, ...(audio ? ['-f', 'lavfi', '-i', sound] : []),
    '-t', Math.min(seconds, PIECE_SECONDS), '-c:v', 'libx264', '-preset', 'ultrafast', ...rate,
    '-x264-params', 'nal-hrd=cbr', '-g', fps, '-pix_fmt', 'yuv420p', '-colorspace', 'bt709',
    '-color_primaries', 'bt709', '-color_trc', 'bt709', '-c:a', 'aac', '-b:a', `${audioKbps}k`, piece,
  );
  // prettier-ignore
  ffmpeg(
    '-stream_loop', Math.ceil(seconds / PIECE_SECONDS) - 1, '-i', piece, '-t', seconds,
    '-c', 'copy', '-metadata', `creation_time=${CAPTURED_AT}`,
    ...(located ? ['-metadata', 'location=+48.8584+002.2945/'] : []), draft,
  );
  rmSync(piece);
  publish(draft, file);
  return file;
}

export type PhotoRecipe = {
  name?: string;
  width?: number;
  height?: number;
  /** The file's exact size. The picture takes as much of it as it can, and padding the rest. */
  bytes?: number;
  /** Another seed draws another scene. */
  seed?: number;
  /** The EXIF orientation. `width` and `height` are as stored. */
  orientation?: number;
  located?: boolean;
};

/** Soft colour fields with finer detail over them, and a sensor's noise. */
async function drawScene(width: number, height: number, seed: number): Promise<Buffer> {
  let state = seed * 7919;
  const randomByte = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) >>> 24;
  const layer = (across: number) => {
    const raw = {
      width: across,
      height: Math.ceil((across * height) / width),
      channels: 3 as const,
    };
    const cells = Uint8Array.from({ length: raw.width * raw.height * 3 }, randomByte);
    return sharp(cells, { raw }).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  };
  const [fields, shapes, detail] = await Promise.all([layer(5), layer(60), layer(600)]);
  for (let at = 0; at < fields.length; at += 3) {
    const light = 0.14 * detail[at]! + 0.06 * randomByte();
    for (let c = at; c < at + 3; c++) fields[c] = 0.6 * fields[c]! + 0.2 * shapes[c]! + light;
  }
  return fields;
}

/** A camera-like JPEG with EXIF: a make, a capture date and, if asked, a location. */
export async function makePhoto(recipe: PhotoRecipe = {}): Promise<string> {
  const { name = 'photo.jpg', width = 4000, height = 3000, bytes, seed = 1 } = recipe;
  const { file, draft } = placeFor(name, recipe);
  if (existsSync(file)) return file;

  const scene = await drawScene(width, height, seed);
  const place = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '48/1 51/1 30/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '2/1 17/1 40/1',
  };
  const encode = (quality: number) =>
    sharp(scene, { raw: { width, height, channels: 3 } })
      .withMetadata({ orientation: recipe.orientation ?? 1 })
      .withExif({
        IFD0: { Make: 'Snug' },
        IFD2: { DateTimeOriginal: CAPTURED_AT.slice(0, -1).replaceAll('-', ':').replace('T', ' ') },
        ...(recipe.located && { IFD3: place }),
      })
      .jpeg({ quality, optimiseCoding: false })
      .toBuffer();

  let jpeg = await encode(bytes ? 96 : 92);
  for (let quality = 92; bytes && jpeg.length > bytes; quality -= 6) jpeg = await encode(quality);
  writeFileSync(draft, Buffer.concat([jpeg], bytes));
  publish(draft, file);
  return file;
}

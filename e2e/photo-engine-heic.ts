import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { ffmpeg } from './support/ffmpeg';

type Part = Buffer | string | number[];

const u32 = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function box(type: string, ...parts: Part[]): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from(u32(body.length + 8)), Buffer.from(type), body]);
}

function bodyIn(mp4: Buffer, type: string): Buffer {
  const at = mp4.indexOf(type) - 4;
  return mp4.subarray(at + 8, at + mp4.readUInt32BE(at));
}

/** One HEVC frame of the PNG's values as they are, without colour management. */
function encodeFrame(png: Buffer): Buffer {
  const folder = mkdtempSync(path.join(tmpdir(), 'snug-heic-'));
  const [input, output] = [path.join(folder, 'in.png'), path.join(folder, 'out.mp4')];
  try {
    writeFileSync(input, png);
    // prettier-ignore
    ffmpeg(
      '-i', input, '-vf', 'scale=out_range=pc:out_color_matrix=bt601,format=yuv420p',
      '-color_range', 'pc', '-colorspace', 'smpte170m', '-c:v', 'libx265', '-preset', 'ultrafast',
      '-qp', 8, '-x265-params', 'log-level=none', '-tag:v', 'hvc1', '-movflags', 'faststart', output,
    );
    return readFileSync(output);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** A HEIC of a Display P3 PNG. Phones state that colour space by a profile or by code points. */
export async function makeHeic(
  png: Buffer,
  { colour, quarterTurns }: { colour: 'profile' | 'p3-codes'; quarterTurns: number },
): Promise<Buffer> {
  const { width, height, icc } = await sharp(png).metadata();
  const mp4 = encodeFrame(png);
  const frame = bodyIn(mp4, 'mdat');
  const [v0, itemId] = [u32(0), [0, 1]];
  const properties = [
    box('hvcC', bodyIn(mp4, 'hvcC')),
    box('ispe', v0, u32(width), u32(height)),
    colour === 'profile'
      ? box('colr', 'prof', icc!)
      : box('colr', 'nclx', [0, 12, 0, 13, 0, 6, 0x80]),
    box('irot', [quarterTurns]),
  ];
  // prettier-ignore
  const head = (frameAt: number) => Buffer.concat([
    box('ftyp', 'heic', v0, 'mif1heic'),
    box('meta', v0,
      box('hdlr', v0, v0, 'pict', Buffer.alloc(13)),
      box('pitm', v0, itemId),
      box('iinf', v0, [0, 1], box('infe', [2, 0, 0, 0], itemId, [0, 0], 'hvc1\0')),
      box('iloc', v0, [0x44, 0], [0, 1], itemId, [0, 0], [0, 1], u32(frameAt), u32(frame.length)),
      box('iprp', box('ipco', ...properties), box('ipma', v0, u32(1), itemId, [4, 0x81, 2, 3, 0x84])),
    ),
  ]);
  return Buffer.concat([head(head(0).length + 8), box('mdat', frame)]);
}

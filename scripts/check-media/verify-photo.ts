import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { run } from '../../e2e/support/ffmpeg';
import { dateFault, locationFault, readTags, valuesOf } from './metadata';
import { difference, orientationFault, shapeFaults, SIDE, type Sides } from './pictures';
import { LONG_EDGE_PX, type Made } from './runner';
import { faultsAmong, fileFaults, type Verdict } from './verdict';

/** Mean difference out of 255. HDR and CMYK have no single right rendering. */
const MAX_COLOUR_ERROR = { exact: 4, open: 32 };
/** A profile that changes the picture by less cannot be told from JPEG's own error. */
const NOTICEABLE_PROFILE = 1.5;
const EXTENSIONS: Record<string, RegExp> = { jpeg: /jpe?g/, heif: /hei[cf]|avif/ };

export const describePhoto = (file: string) => sharp(file, { limitInputPixels: false }).metadata();

/** sharp has no HEVC decoder. heif-convert turns the pixels but leaves the EXIF orientation. */
function convertHeic(file: string, hasAlpha: boolean): Buffer {
  const folder = mkdtempSync(path.join(tmpdir(), 'snug-heic-'));
  try {
    run('heif-convert', ['-q', 98, file, path.join(folder, hasAlpha ? 'photo.png' : 'photo.jpg')]);
    return readFileSync(path.join(folder, readdirSync(folder).sort()[0]!));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/**
 * Upright miniatures in sRGB on white, with the colour profile applied and with it ignored. They are
 * made by way of `via`, the output's size, so that the source has no more detail than can be kept.
 */
async function decode(file: string, via?: Sides) {
  const facts = await describePhoto(file);
  const isHeic = facts.compression === 'hevc';
  const input = isHeic ? convertHeic(file, facts.hasAlpha) : file;
  const { width, height } = via ?? facts.autoOrient;
  const miniature = async (ignoreIcc: boolean) => {
    const pixels = await sharp(input, { limitInputPixels: false, autoOrient: !isHeic, ignoreIcc })
      .pipelineColourspace(facts.depth === 'ushort' ? 'srgb' : facts.space)
      .resize(width, height, { fit: 'fill', fastShrinkOnLoad: false })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    return sharp(pixels, { raw: { width, height, channels: 4 } })
      .resize(SIDE, SIDE, { fit: 'fill' })
      .raw();
  };
  const onWhite = (picture: Sharp) => picture.clone().flatten({ background: '#fff' }).toBuffer();
  const managed = await miniature(false);
  return {
    ...facts,
    ...facts.autoOrient,
    rgb: await onWhite(managed),
    unmanaged: facts.icc ? await onWhite(await miniature(true)) : null,
    alpha: await managed.extractChannel('alpha').toBuffer(),
  };
}

export async function verifyPhoto(sourceFile: string, made: Made): Promise<Verdict> {
  const output = await decode(made.file);
  const source = await decode(sourceFile, output);
  const [sourceTags, tags] = [readTags(sourceFile), readTags(made.file)];

  const colourError = difference(source.rgb, output.rgb);
  const hdr = /HLG|2084|PQ/.test(valuesOf(sourceTags, /^TransferCharacteristics$/).join());
  // A miniature this close to the output's size does not average out JPEG's own error.
  const isSliver = Math.min(output.width, output.height) < 2 * SIDE;
  const open = hdr || isSliver || source.space === 'cmyk';
  const faded =
    !hdr &&
    source.unmanaged &&
    difference(source.unmanaged, source.rgb) > NOTICEABLE_PROFILE &&
    difference(source.unmanaged, output.rgb) < colourError;
  const blackened = source.alpha.some((alpha, at) => alpha === 0 && output.rgb[at * 3]! < 128);
  const wantedEdge = Math.min(LONG_EDGE_PX, Math.max(source.width, source.height));
  const edge = Math.max(output.width, output.height);

  return {
    figures: { Picture: `${output.width}×${output.height}`, Colour: colourError.toFixed(1) },
    faults: faultsAmong([
      ...fileFaults(sourceFile, made, EXTENSIONS[output.format] ?? new RegExp(output.format)),
      made.outcome === 'smaller' && edge !== wantedEdge && `long edge is not ${wantedEdge}`,
      output.format !== 'jpeg' && made.outcome === 'smaller' && !output.hasAlpha && 'not JPEG',
      ...shapeFaults(source, output, source.height / output.height),
      orientationFault(source.rgb, output.rgb),
      colourError > MAX_COLOUR_ERROR[open ? 'open' : 'exact'] && 'colours differ',
      faded && 'colour profile ignored',
      blackened && 'transparency turned black',
      output.format === 'jpeg' && readFileSync(made.file).includes('ftypmp4') && 'video kept',
      locationFault(made.file, tags),
      dateFault(sourceTags, tags, /^DateTimeOriginal$/),
    ]),
  };
}

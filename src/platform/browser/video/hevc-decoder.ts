import createModule, { type Decoder, type Image, type MainModule } from '@yume-chan/libde265';
import wasmUrl from '@yume-chan/libde265/libde265.wasm';
import {
  CustomVideoDecoder,
  registerDecoder,
  VideoSample,
  type EncodedPacket,
  type InputVideoTrack,
  type VideoCodec,
} from 'mediabunny';

import { Failure } from '@/core/errors';

/** Main, Main 10, Main Still, and the range extensions that cameras use for 4:2:2. */
const SUPPORTED = /^(hev1|hvc1)\.[1-4]\./;
/** Where an `hvcC` record holds the size of a length, and its count of parameter set lists. */
const RECORD = { lengthSize: 21, lists: 22 };
/** How many frames may be stored before one that is shown before them. Phones use two. */
const REORDER_FRAMES = 5;
const FORMATS = [null, 'I420', 'I422', 'I444'];

/** The codec strings that the browser's own decoder has refused. */
const refused = new Set<string>();

/** Reads units that each follow their length, until the bytes or the count run out. */
function readUnits(bytes: Uint8Array, at: number, lengthSize: number, count = Infinity) {
  const units: Uint8Array[] = [];
  while (at + lengthSize <= bytes.length && units.length < count) {
    const length = bytes.subarray(at, (at += lengthSize)).reduce((sum, b) => sum * 256 + b, 0);
    units.push(bytes.subarray(at, (at += length)));
  }
  return { units, end: at };
}

function parameterSets(record: Uint8Array): Uint8Array[] {
  const sets: Uint8Array[] = [];
  for (let list = 0, at = RECORD.lists + 1; list < record[RECORD.lists]!; list++) {
    const { units, end } = readUnits(record, at + 3, 2, record[at + 1]! * 256 + record[at + 2]!);
    sets.push(...units);
    at = end;
  }
  return sets;
}

class HevcDecoder extends CustomVideoDecoder {
  private wasm!: MainModule;
  private decoder!: Decoder;
  /** Null where packets come with start codes instead of lengths. */
  private lengthSize: number | null = null;
  private held: VideoFrame[] = [];

  static override supports(_: VideoCodec, { codec }: VideoDecoderConfig) {
    return refused.has(codec);
  }

  async init() {
    // The library reads `import.meta`, which Expo compiles to this and defines only in the page.
    Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
    // A module for each decoder, since only dropping a module gives its memory back.
    this.wasm = await createModule({ locateFile: () => wasmUrl }).catch((cause) => {
      const message = 'The HEVC decoder did not load. Go online and try again.';
      throw new Failure('Unsupported', message, { cause });
    });
    this.decoder = new this.wasm.Decoder();
    const record = this.config.description as Uint8Array | undefined;
    if (!record) return;
    this.lengthSize = (record[RECORD.lengthSize]! & 3) + 1;
    for (const unit of parameterSets(record)) this.decoder.pushNal(unit, 0n);
  }

  async decode({ data, microsecondTimestamp }: EncodedPacket) {
    // A worker can be ended only between tasks, and queued packets would run as one.
    await new Promise((resolve) => setTimeout(resolve));
    const { decoder, lengthSize } = this;
    const time = BigInt(microsecondTimestamp);
    if (!lengthSize) decoder.pushData(data, time);
    else for (const unit of readUnits(data, 0, lengthSize).units) decoder.pushNal(unit, time);
    // Without this the decoder loses a video's last frame. With it, it no longer reorders frames.
    decoder.pushEndOfFrame();
    this.drain();
    this.release(REORDER_FRAMES);
  }

  flush() {
    this.release(0);
  }

  close() {
    for (const frame of this.held) frame.close();
  }

  private release(keep: number) {
    this.held.sort((a, b) => a.timestamp - b.timestamp);
    while (this.held.length > keep) this.onSample(new VideoSample(this.held.shift()!));
  }

  private drain() {
    const { wasm, decoder } = this;
    for (let more = true; more;) {
      const result = decoder.decode();
      for (let image; (image = decoder.getNextPicture()); image.delete()) {
        this.held.push(this.frameOf(image));
      }
      if (result.error === wasm.Error.ERROR_WAITING_FOR_INPUT_DATA) return;
      if (!wasm.isOk(result.error)) throw new Error(wasm.getErrorText(result.error));
      more = result.more;
    }
  }

  private frameOf(image: Image): VideoFrame {
    const planes = [0, 1, 2].map((channel) => image.getImagePlane(channel));
    const depth = image.getBitsPerPixel(0);
    return new VideoFrame(planes[0]!.bytes.buffer as ArrayBuffer, {
      format: `${FORMATS[image.chromaFormat]}${depth > 8 ? `P${depth}` : ''}` as VideoPixelFormat,
      codedWidth: image.getWidth(0),
      codedHeight: image.getHeight(0),
      layout: planes.map(({ bytes, stride }) => ({ offset: bytes.byteOffset, stride })),
      timestamp: Number(image.pts),
      colorSpace: this.config.colorSpace,
    });
  }
}

export const needsOwnDecoder = async (track: InputVideoTrack): Promise<boolean> =>
  refused.has((await track.getCodecParameterString()) ?? '');

/** Whether the track can be decoded, by the browser or else by the app's own HEVC decoder. */
export async function findDecoder(track: InputVideoTrack): Promise<boolean> {
  if (await track.canDecode()) return true;
  const codec = (await track.getCodecParameterString()) ?? '';
  if (!SUPPORTED.test(codec)) return false;
  if (refused.size === 0) registerDecoder(HevcDecoder);
  refused.add(codec);
  return true;
}

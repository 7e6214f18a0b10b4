/** Well-formed MP4s whose frames are filler, for tests that have no encoder. */
import fs from 'node:fs';

import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type MetadataTags,
} from 'mediabunny';
import sharp from 'sharp';

import type { Codecs } from './native-compressor';

export type SyntheticVideo = {
  width?: number;
  height?: number;
  /** How many times wider than high a pixel is shown. */
  stretch?: number;
  seconds?: number;
  kbps?: number;
  /** 0 for no sound. */
  audioKbps?: number;
  sampleRateHz?: 48000 | 96000;
  tags?: MetadataTags;
  indexFirst?: boolean;
};

export const LOCATION = { raw: { '©xyz': '+48.8584+002.2945/' } };

const FPS = 30;
/** An avcC record with no parameter sets, and four-byte lengths. */
const AVC_RECORD = Uint8Array.of(1, 0x42, 0, 0x1f, 0xff, 0xe0, 0);

/** One H.264 slice that starts a picture afresh. */
function frame(bytes: number) {
  const data = Buffer.alloc(Math.max(6, Math.round(bytes)), 0x65);
  data.writeUInt32BE(data.length - 4);
  return data;
}

export async function syntheticVideo(recipe: SyntheticVideo = {}): Promise<Uint8Array> {
  const { width = 1280, height = 720, stretch = 1, seconds = 4, kbps = 4000 } = recipe;
  const { audioKbps = 128, sampleRateHz = 48000, tags = {}, indexFirst = true } = recipe;
  const target = new BufferTarget();
  const format = new Mp4OutputFormat({ fastStart: indexFirst && 'in-memory' });
  const output = new Output({ format, target });
  const [picture, sound] = [
    new EncodedVideoPacketSource('avc'),
    new EncodedAudioPacketSource('aac'),
  ];
  output.addVideoTrack(picture);
  if (audioKbps) output.addAudioTrack(sound);
  output.setMetadataTags(tags);
  await output.start();

  const packets = (perSecond: number, rateKbps: number) =>
    Array.from({ length: rateKbps && Math.round(seconds * perSecond) }, (_, count) => {
      const data = frame((rateKbps * 125) / perSecond);
      return new EncodedPacket(data, 'key', count / perSecond, 1 / perSecond);
    });
  const pictureConfig = {
    codec: 'avc1.42001f',
    codedWidth: width,
    codedHeight: height,
    displayAspectWidth: width * stretch,
    displayAspectHeight: height,
    description: AVC_RECORD,
  };
  const soundConfig = {
    codec: 'mp4a.40.2',
    numberOfChannels: 2,
    sampleRate: sampleRateHz,
    description: sampleRateHz === 48000 ? Uint8Array.of(0x11, 0x90) : Uint8Array.of(0x10, 0x10),
  };
  for (const packet of packets(FPS, kbps)) {
    await picture.add(packet, { decoderConfig: pictureConfig });
  }
  for (const packet of packets(sampleRateHz / 1024, audioKbps)) {
    await sound.add(packet, { decoderConfig: soundConfig });
  }
  await output.finalize();
  return new Uint8Array(target.buffer!);
}

const open = (file: string) =>
  new Input({ formats: [MP4], source: new BufferSource(new Uint8Array(fs.readFileSync(file))) });

/** Like Android's, they take every pixel to be square. */
export const syntheticCodecs: Codecs = {
  async sidesOf(file) {
    const track = (await open(file).getPrimaryVideoTrack())!;
    return { width: await track.getCodedWidth(), height: await track.getCodedHeight() };
  },

  async transcode({ from, to, width, height, videoKbps, audio, patched, indexFirst }) {
    const input = open(from);
    const sound = audio === 'none' ? null : await input.getPrimaryAudioTrack();
    const copiedKbps = sound ? (await sound.computePacketStats()).averageBitrate / 1000 : 0;
    const isLocated = !patched && (await input.getMetadataTags()).raw?.['©xyz'];
    const bytes = await syntheticVideo({
      width,
      height,
      seconds: await input.computeDuration(),
      kbps: videoKbps,
      audioKbps: sound && typeof audio === 'number' ? audio : copiedKbps,
      tags: isLocated ? LOCATION : {},
      indexFirst,
    });
    fs.writeFileSync(to, bytes);
  },

  async writeFrame(file, _atMs, to) {
    const sides = await syntheticCodecs.sidesOf(file);
    await sharp({ create: { ...sides, channels: 3, background: 'teal' } }).toFile(to);
    return sides;
  },
};

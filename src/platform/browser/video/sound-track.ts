import {
  AudioSample,
  AudioSampleSource,
  EncodedAudioPacketSource,
  Quality,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

import type { AudioFacts } from '@/core/video-facts';
import { packetsOf } from '@/platform/media/video/copy-clean';
import { endOf, type Playing } from '@/platform/media/video/open-video';

import { toStereo } from './downmix';
import { playedSamples, SLIP_S } from './sound-samples';
import type { Transcode } from './transcode';

type Sound = Playing<InputAudioTrack>;
type Run = (waitFor: (seconds: number) => Promise<void>) => Promise<void>;

const AAC_LC = 'mp4a.40.2';
const AAC_RATES_HZ = [8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000];
const RESAMPLED_HZ = 48000;
/** A measured "96 kbps" is rarely exact. */
const COPY_TOLERANCE = 1.03;

/** Sound that is already AAC within the rate would only lose by being encoded again. */
const canCopy = ({ spans }: Sound, { codec, kbps, channels }: AudioFacts, allowedKbps: number) =>
  codec === AAC_LC &&
  channels <= 2 &&
  kbps <= allowedKbps * COPY_TOLERANCE &&
  spans.length === 1 &&
  spans.every(({ at }) => at < SLIP_S);

function copy({ output }: Transcode, sound: Sound, onPacket: (p: EncodedPacket) => void): Run {
  const target = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(target);
  return async (waitFor) => {
    const decoderConfig = (await sound.track.getDecoderConfig()) ?? undefined;
    for await (const packet of packetsOf(sound)) {
      await waitFor(packet.timestamp);
      await target.add(packet, { decoderConfig });
      onPacket(packet);
    }
    target.close();
  };
}

/** Some players ignore a track's late start, so it starts on time, with silence. */
const silenceLike = ({ sampleRate, numberOfChannels }: AudioSample) =>
  new AudioSample({
    data: new Float32Array(numberOfChannels),
    format: 'f32',
    timestamp: 0,
    sampleRate,
    numberOfChannels,
  });

function encode(job: Transcode, sound: Sound, onPacket: (p: EncodedPacket) => void): Run {
  const keepsRate = AAC_RATES_HZ.includes(job.source.audio?.sampleRateHz ?? 0);
  const target = new AudioSampleSource({
    codec: 'aac',
    fullCodecString: AAC_LC,
    quality: new Quality({ bitrate: job.attempt.audioKbps * 1000 }),
    transform: keepsRate ? undefined : { sampleRate: RESAMPLED_HZ },
    onEncodedPacket: onPacket,
  });
  job.output.addAudioTrack(target);
  const add = (sample: AudioSample) => target.add(sample).finally(() => sample.close());

  return async (waitFor) => {
    let started = false;
    for await (const played of playedSamples(sound)) {
      const sample = toStereo(played);
      if (!started && sample.timestamp > 0) await add(silenceLike(sample));
      started = true;
      await waitFor(sample.timestamp);
      await add(sample);
    }
    target.close();
  };
}

/** Adds the output's sound track, if it is to have one. */
export function addSound(job: Transcode): { run: Run; expectedBytes(): number } | null {
  const { video, source, attempt } = job;
  if (!video.sound || !source.audio || attempt.audioKbps === 0) return null;

  const copies = canCopy(video.sound, source.audio, attempt.audioKbps);
  const bytesPerS = ((copies ? source.audio.kbps : attempt.audioKbps) * 1000) / 8;
  const endS = endOf(video.sound.spans);
  let [bytes, writtenS] = [0, 0];
  const count = (packet: EncodedPacket) => {
    bytes += packet.byteLength;
    writtenS = packet.timestamp + packet.duration;
  };
  return {
    run: (copies ? copy : encode)(job, video.sound, count),
    expectedBytes: () => bytes + Math.max(0, endS - writtenS) * bytesPerS,
  };
}

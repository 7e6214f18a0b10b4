import { AudioSample } from 'mediabunny';

const HALF_POWER = Math.SQRT1_2;
/** Leaves room for several channels to be loud at once. */
const HEADROOM = 0.7;

/** Decoders give left, right, centre, the bass channel (from six up), then pairs of surrounds. */
function gainsOf(channel: number, channels: number): [left: number, right: number] {
  if (channel < 2) return channel === 0 ? [1, 0] : [0, 1];
  if (channel === 3 && channels >= 6) return [0, 0];
  // With three or four channels the layout varies, and both sides is never wrong by much.
  if (channel === 2 || channels <= 4) return [HALF_POWER, HALF_POWER];
  return (channels - channel) % 2 === 0 ? [HALF_POWER, 0] : [0, HALF_POWER];
}

/** mediabunny's own mix drops the centre, and so the speech, from every layout but 5.1. */
export function toStereo(sample: AudioSample): AudioSample {
  const { numberOfChannels, numberOfFrames, sampleRate, timestamp } = sample;
  if (numberOfChannels <= 2) return sample;

  const data = new Float32Array(numberOfFrames * 2);
  const plane = new Float32Array(numberOfFrames);
  for (let channel = 0; channel < numberOfChannels; channel++) {
    const [left, right] = gainsOf(channel, numberOfChannels);
    sample.copyTo(plane, { planeIndex: channel, format: 'f32-planar' });
    plane.forEach((value, frame) => {
      data[2 * frame]! += value * left * HEADROOM;
      data[2 * frame + 1]! += value * right * HEADROOM;
    });
  }
  sample.close();
  return new AudioSample({ data, format: 'f32', numberOfChannels: 2, sampleRate, timestamp });
}

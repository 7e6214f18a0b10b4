import sharp from 'sharp';

import { bytesAt } from '@/core/video-plan';

import { compressorChecks, SAMPLE } from './compressor-checks';
import { createFakeDevice } from './fake-services';
import { loadPhone } from './phone/load-phone';
import { phoneRig } from './phone/phone-rig';
import { LOCATION, syntheticCodecs, syntheticVideo } from './phone/synthetic-video';

const checks = Object.entries(compressorChecks);
const capturedAt = '2024-05-17T09:30:00.000Z';
const { width, height, seconds, kbps } = SAMPLE;

test.each(checks)('the stand-in %s', async (_name, check) => {
  const { services, encoder, files } = createFakeDevice();
  encoder.facts = { capturedAt };
  const sizes = { video: bytesAt(kbps + 128, seconds * 1000), photo: 90_000, empty: 0, text: 20 };
  await check({
    ...services,
    async pick(sample) {
      files.set(sample, sizes[sample]);
      const isMedia = sample === 'video' || sample === 'photo';
      const reported = isMedia ? { width, height, durationMs: seconds * 1000 } : undefined;
      return { uri: `${sample}/source`, fileName: sample, bytes: sizes[sample], reported };
    },
  });
});

describe.each(['ios', 'android'])('the %s adapter', (os) => {
  let samples;
  beforeAll(async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 40 };
    const tags = { ...LOCATION, creationTime: new Date(capturedAt) };
    samples = {
      video: await syntheticVideo({ ...SAMPLE, tags }),
      photo: await sharp({ create: { width, height, channels: 3, noise } })
        .jpeg()
        .toBuffer(),
      empty: '',
      text: 'These are only words.',
    };
  });

  test.each(checks)('%s', async (_name, check) => {
    const loaded = await loadPhone(os);
    loaded.phone.encoder.codecs = syntheticCodecs;
    await check(phoneRig(loaded, samples)).finally(loaded.phone.discard);
  });
});

import fs from 'node:fs';

import { neutralChoices } from '@/core/model';
import { loadPhone } from '@/testing/phone/load-phone';
import { LOCATION, syntheticCodecs, syntheticVideo } from '@/testing/phone/synthetic-video';

const strong = { ...neutralChoices, mode: 'level', level: 'strong' };
const target = (targetBytes) => ({ ...neutralChoices, mode: 'target', targetBytes });

describe.each(['ios', 'android'])('a video job on %s', (os) => {
  const onAndroid = os === 'android' ? test : test.skip;
  let phone, services, snug;

  beforeEach(async () => {
    const loaded = await loadPhone(os);
    ({ phone, services } = loaded);
    phone.encoder.codecs = syntheticCodecs;
    snug = await loaded.launch();
  });
  afterEach(() => {
    jest.useRealTimers();
    expect(phone.device.openHandles).toBe(0);
    phone.discard();
  });

  async function pick(content, spec = {}) {
    phone.willPick({ name: 'clip.mp4', content: await content, ...spec });
    await snug.drafts.pick('video');
    return snug.state.getState().draft?.sources[0];
  }

  async function run(choices = strong) {
    const { job, entries } = await (
      await snug.jobs.start(snug.state.getState().draft, choices)
    ).ended;
    return { status: job.status, ...entries[0].output };
  }

  const readBack = ({ outputUri }) => services.compressor.probeVideo({ uri: outputUri });
  const cachedNames = () =>
    phone
      .cachedFiles()
      .map((file) => file.split('/').at(-1))
      .sort();

  /** Holds the encoder at a stage, the first time, and resolves with how to let it go on. */
  const holdAt = (stage) =>
    new Promise((reached) => {
      phone.encoder.onStage = async (now) => {
        if (now !== stage) return;
        phone.encoder.onStage = async () => {};
        await new Promise((goOn) => reached(goOn));
      };
    });

  test('costs one encode, and no copy but the picker’s and the library’s own', async () => {
    const source = await pick(syntheticVideo({ seconds: 20 }));
    const output = await run();
    expect(output).toMatchObject({ outcome: 'smaller', attempts: 1 });
    expect(output.outputBytes / output.estimatedBytes).toBeCloseTo(1, 1);
    const { encodes, decodes, copies, bytesRead } = phone.device.costs;
    expect([encodes, decodes, copies]).toEqual([1, 1, os === 'ios' ? 1 : 2]);
    expect(bytesRead).toBeLessThan(source.sourceBytes / 5);
  });

  test('takes a bundled sample, and leaves it in the bundle', async () => {
    const sample = phone.pathTo('library', 'sample.mp4');
    fs.writeFileSync(sample, await syntheticVideo());
    await snug.drafts.pickBundledVideo(sample, 'Sample.mp4');
    expect(await run()).toMatchObject({ outcome: 'smaller' });
    expect(fs.existsSync(sample)).toBe(true);
  });

  test('budgets for the sound that the platform really writes', async () => {
    await pick(syntheticVideo({ audioKbps: 320 }));
    const output = await run(target(500_000));
    expect(output).toMatchObject({ targetMet: true, attempts: 1 });
    expect((await readBack(output)).audio.kbps).toBeCloseTo(os === 'ios' ? 96 : 320, -1);
  });

  onAndroid('waits for sound that it would drop to be turned off', async () => {
    await pick(syntheticVideo({ sampleRateHz: 96000 }));
    expect((await run()).error).toMatch('Turn off Keep audio');
    expect(await run({ ...strong, keepAudio: false })).toMatchObject({ outcome: 'smaller' });
  });

  test('falls back to 1080p, and says so, where the encoder fails on 4K', async () => {
    phone.encoder.maxShortSide = 1080;
    await pick(syntheticVideo({ width: 3840, height: 2160, seconds: 1, kbps: 60_000 }));
    expect(await run()).toMatchObject({ height: 1080, note: expect.stringContaining('1080p') });
    expect(cachedNames()).toEqual(['clip-small.mp4', 'source.mp4']);
  });

  test('names the format when the encoder fails', async () => {
    phone.encoder.maxShortSide = 0;
    await pick(syntheticVideo());
    expect((await run()).error).toMatch('its format (H.264)');
    expect(cachedNames()).toEqual(['source.mp4']);
  });

  test('keeps the shape of a video whose pixels are not square', async () => {
    await pick(syntheticVideo({ width: 640, height: 360, stretch: 2 }));
    const output = await run();
    const { width, height } = await readBack(output);
    expect(width / height).toBeCloseTo(1280 / 360, 1);
    expect(output).toMatchObject({ width, height });
    expect(cachedNames()).toEqual(['clip-small.mp4', 'source.mp4']);
  });

  test('removes the location that an unpatched library copies', async () => {
    phone.encoder.patched = false;
    await pick(syntheticVideo({ tags: LOCATION }));
    expect(await readBack(await run())).toMatchObject({ hasLocation: false });
    expect(cachedNames()).toEqual(['clip-small.mp4', 'source.mp4']);
  });

  test('leaves the sound out of a video that cannot get smaller, when it is turned off', async () => {
    await pick(syntheticVideo({ kbps: 20, audioKbps: 64 }));
    const output = await run({ ...strong, keepAudio: false });
    expect(output.outcome).toBe('no-gain');
    expect((await readBack(output)).audio).toBeNull();
  });

  test('goes by the picker’s figures for a file with a UTF-16 tag', async () => {
    const content = Buffer.from(await syntheticVideo({ tags: { title: 'ab' } }));
    content.writeUInt32BE(2, content.indexOf('data', content.indexOf('ilst')) + 4);
    const source = await pick(content, { width: 1280, height: 720, durationMs: 4000 });
    expect(source).toMatchObject({ width: 1280, hasLocation: true, audio: { codec: 'unknown' } });
    expect(await run({ ...strong, keepAudio: os === 'ios' })).toMatchObject({ outcome: 'smaller' });
  });

  test('names the cause when the picker itself cannot read the file', async () => {
    await pick((await syntheticVideo()).slice(0, 99_999), { unreadable: true });
    expect(snug.state.getState().pickProblem).toMatch('cut short');
    expect(phone.cachedFiles()).toEqual([]);
  });

  test('never takes the source for the result', async () => {
    await pick(syntheticVideo());
    fs.truncateSync(`${phone.device.root}/${phone.cachedFiles()[0]}`, 0);
    expect(await run()).toMatchObject({ status: 'failed' });
    expect(cachedNames()).toEqual(['source.mp4']);
  });

  test('names a disk that fills during the encode', async () => {
    await pick(syntheticVideo());
    phone.encoder.onStage = async () => void (phone.device.freeBytes = 50_000);
    expect((await run()).error).toMatch('Not enough storage');
    expect(cachedNames()).toEqual(['source.mp4']);
  });

  onAndroid('puts the index first when the library had no room to', async () => {
    await pick(syntheticVideo());
    phone.device.freeBytes = 900_000;
    const { url } = await services.files.open((await run()).outputUri);
    const bytes = fs.readFileSync(new URL(url));
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  onAndroid('refuses at once a result that its muxer would corrupt', async () => {
    const source = { ...(await pick(syntheticVideo())), durationMs: 3_600_000 };
    const attempt = { videoKbps: 9000, audioKbps: 0, outputUri: 'out/a.mp4' };
    await expect(services.compressor.compressVideo(source, attempt)).rejects.toThrow('4 GB');
  });

  test('is interrupted by the background', async () => {
    await pick(syntheticVideo());
    const [held, ended] = [holdAt('encoding'), run()];
    const goOn = await held;
    phone.setAppState('background');
    goOn();
    expect((await ended).error).toMatch('Interrupted');
    expect(cachedNames()).toEqual(['source.mp4']);
  });

  test.each(os === 'ios' ? ['encoding', 'finalising'] : ['starting', 'encoding', 'finalising'])(
    'cancelled while %s, ends at once, leaves nothing and spares the next job',
    async (stage) => {
      jest.useFakeTimers({ advanceTimers: true });
      await pick(syntheticVideo());
      const [held, ended] = [holdAt(stage), run()];
      const goOn = await held;
      snug.jobs.cancel();
      expect(await ended).toMatchObject({ status: 'cancelled' });
      expect(cachedNames()).toEqual(['source.mp4']);

      const next = run();
      await jest.advanceTimersByTimeAsync(1000);
      goOn();
      await jest.advanceTimersByTimeAsync(3000);
      expect(await next).toMatchObject({ outcome: 'smaller' });
      expect(cachedNames()).toEqual(['clip-small.mp4', 'source.mp4']);
      expect(phone.encoder.mostAtOnce).toBe(1);
      expect(phone.device.costs.encodes).toBe(stage === 'finalising' ? 2 : 1);
    },
  );
});

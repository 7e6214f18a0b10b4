import { createFakeDevice } from '@/testing/fake-services';

import { Failure } from './errors';
import { parseHistory } from './history';
import { neutralChoices } from './model';
import { launchSnug } from './snug';
import { idOf } from './stored-uri';

const clip = { name: 'clip.mov', bytes: 60_960_000, durationMs: 60_000 };
const balanced = { ...neutralChoices, mode: 'level', level: 'balanced' };

let device;
beforeEach(() => {
  device = createFakeDevice();
});

const launch = () => launchSnug(device.services);
const stored = () => parseHistory(device.history);
const statuses = () => stored().map(({ job }) => job.status);

async function begin(snug, file = clip, choices = balanced) {
  device.toPick.push(file);
  await snug.drafts.pick('video');
  return snug.jobs.start(snug.state.getState().draft, choices);
}

async function finish(snug, file = clip, choices = balanced) {
  const record = await (await begin(snug, file, choices)).ended;
  await snug.drafts.close();
  return record;
}

/** Holds every encode at this point for good, and resolves when one gets there. */
const holdAt = (point) =>
  new Promise((reached) => {
    device.encoder.onStep = (fraction) => fraction >= point && new Promise(() => reached(null));
  });

const ownedIds = (...records) =>
  records
    .flatMap(({ entries: [{ item, output }] }) => [item.sourceUri, output.outputUri])
    .filter(Boolean)
    .map(idOf)
    .sort();
const fileIds = () => [...device.files.keys()].sort();

describe('picking', () => {
  test.each([
    ['video', [{ ...clip, durationMs: 3_601_000 }], 'longer than 60 minutes'],
    ['video', [{ ...clip, width: 0 }], 'could not be read'],
    ['photo', Array(51).fill({ name: 'a.jpg', bytes: 9 }), 'You chose 51 photos'],
    ['photo', Array(2).fill({ name: 'a.jpg', bytes: 0 }), 'None of these could be used'],
  ])('a refused %s leaves its reason and no file', async (kind, files, reason) => {
    const snug = await launch();
    device.toPick.push(...files);
    expect(await snug.drafts.pick(kind)).toBe(false);
    expect(snug.state.getState().pickProblem).toContain(reason);
    expect(fileIds()).toEqual([]);
  });

  test('an hour to the second is taken, and its copy goes with the draft', async () => {
    const snug = await launch();
    device.toPick.push({ ...clip, durationMs: 3_600_040 });
    expect(await snug.drafts.pick('video')).toBe(true);
    await snug.drafts.close();
    expect(fileIds()).toEqual([]);
  });

  test('limits that were cached win over the built-in ones', async () => {
    device.keyValues.set('limits', '{"maxPhotosPerBatch":2,"minVideoKbps":"x"}');
    expect((await launch()).state.getState().limits).toEqual({
      maxPhotosPerBatch: 2,
      maxVideoDurationMin: 60,
      minVideoKbps: 150,
    });
  });
});

describe('a job', () => {
  test('needs 1.2 times its estimate free, and otherwise writes nothing', async () => {
    const snug = await launch();
    device.freeBytes = 27_720_000 * 1.2 - 1;
    await expect(begin(snug)).rejects.toThrow('Not enough storage');
    expect(device.history).toBeNull();
    device.freeBytes += 1;
    expect((await finish(snug)).job.status).toBe('done');
  });

  test('fails cleanly when the disk fills under it', async () => {
    device.encoder.onStep = () => (device.freeBytes = 1000);
    const record = await finish(await launch());
    expect(record.entries[0].output.error).toContain('Not enough storage');
    expect(fileIds()).toEqual(ownedIds(record));
  });

  test('keeps a copy of its original only when it is done and there is room to spare', async () => {
    const snug = await launch();
    device.freeBytes = 2 * clip.bytes - 1;
    await finish(snug);
    device.freeBytes += 1;
    const { entries } = await finish(snug);
    device.encoder.onStep = () => Promise.reject(new Failure('NoSpace'));
    expect((await finish(snug)).job.status).toBe('failed');
    expect(device.retained).toEqual([idOf(entries[0].item.sourceUri)]);
  });

  test('starts once however often it is asked', async () => {
    const snug = await launch();
    device.toPick.push(clip);
    await snug.drafts.pick('video');
    const { draft } = snug.state.getState();
    const [first, second] = await Promise.all([1, 2].map(() => snug.jobs.start(draft, balanced)));
    await first.ended;
    expect(second).toBeNull();
    expect(statuses()).toEqual(['done']);
  });

  test('cancelled as its last step ends keeps nothing', async () => {
    const snug = await launch();
    device.encoder.onStep = (fraction) => fraction === 1 && snug.jobs.cancel();
    await finish(snug);
    expect(statuses()).toEqual(['cancelled']);
    expect(fileIds()).toEqual([]);
  });

  test('cancelled once it is being recorded stays done, with its file', async () => {
    const snug = await launch();
    snug.state.subscribe(({ history }) => history[0]?.job.status === 'done' && snug.jobs.cancel());
    const record = await finish(snug);
    expect(statuses()).toEqual(['done']);
    expect(fileIds()).toEqual(ownedIds(record));
  });

  test('keeps only the winner of its retries', async () => {
    device.encoder.overshoot = 1.3;
    const target = { ...neutralChoices, mode: 'target', targetBytes: 10e6 };
    const record = await finish(await launch(), clip, target);
    expect(record.entries[0].output).toMatchObject({ targetMet: true, attempts: 2 });
    expect(fileIds()).toEqual(ownedIds(record));
  });

  test('killed mid-encode is Interrupted at the next launch, and Retry replaces it', async () => {
    const earlier = await finish(await launch());
    const held = holdAt(0.4);
    await begin(await launch());
    await held;
    await new Promise(setImmediate);

    device.encoder.onStep = () => {};
    const snug = await launch();
    const [killed] = stored();
    expect(killed.entries[0].output.error).toMatch(/^Interrupted/);
    expect(fileIds()).toEqual(ownedIds(earlier, killed));

    const draft = await snug.drafts.reopen(killed);
    await (
      await snug.jobs.start(draft, killed.settings, killed.job.id)
    ).ended;
    expect(statuses()).toEqual(['done', 'done']);
  });
});

describe('the history', () => {
  test.each([
    ['cut short', (text) => text.slice(0, -9)],
    ['of a newer version', (text) => text.replace('"version":1', '"version":2')],
    ['missing an item', (text) => JSON.stringify({ ...JSON.parse(text), items: [] })],
  ])('%s is set aside with all its files, until the user clears it', async (_, damage) => {
    const old = await finish(await launch());
    const text = (device.history = damage(device.history));

    const snug = await launch();
    expect(snug.state.getState()).toMatchObject({ history: [], historySetAside: true });
    const fresh = await finish(snug);
    await launch();
    expect(device.setAside).toEqual([text]);
    expect(fileIds()).toEqual(ownedIds(old, fresh));

    await snug.clearHistory();
    expect([device.setAside, fileIds(), stored()]).toEqual([[], [], []]);
  });

  test('out of reach is neither swept nor overwritten, and catches up later', async () => {
    const old = await finish(await launch());
    const text = device.history;
    device.historyFails = 'read';
    const snug = await launch();
    const unwritten = await finish(snug);
    expect(device.history).toBe(text);
    expect(snug.state.getState().historyProblem).toContain('could not update its history');

    device.historyFails = null;
    const last = await finish(snug);
    expect(stored()).toEqual([last, unwritten, old]);
    expect(fileIds()).toEqual(ownedIds(last, unwritten, old));
  });

  test('that cannot be written still shows the result, and says so', async () => {
    const snug = await launch();
    device.historyFails = 'write';
    const record = await finish(snug);
    expect(snug.state.getState().history).toEqual([record]);
    expect(snug.state.getState().historyProblem).toContain('Not enough storage');
    expect(fileIds()).toEqual(ownedIds(record));
  });

  test('stays readable when a probe gives a figure that is no number', async () => {
    device.encoder.facts = { fps: NaN };
    await finish(await launch());
    expect((await launch()).state.getState().history).toHaveLength(1);
  });

  test('that was out of reach at launch is still cleared', async () => {
    await finish(await launch());
    device.historyFails = 'read';
    const snug = await launch();
    await expect(snug.clearHistory()).rejects.toThrow('could not be cleared');
    device.historyFails = null;
    await snug.clearHistory();
    expect([fileIds(), stored()]).toEqual([[], []]);
  });

  test('cleared while a job runs keeps that job', async () => {
    const snug = await launch();
    await finish(snug);
    device.encoder.onStep = (fraction) => fraction === 0.5 && snug.clearHistory();
    const record = await finish(snug);
    expect(stored()).toEqual([record]);
    expect(fileIds()).toEqual(ownedIds(record));
  });

  test('is shared by two tabs, and neither sweeps what the other holds', async () => {
    const first = await launch();
    device.isAlone = false;
    let second;
    device.encoder.onStep = async (fraction) => {
      if (fraction !== 0.5 || second) return;
      second = await launch();
      await finish(second);
    };
    await finish(first);
    await new Promise(setImmediate);
    expect(statuses()).toEqual(['done', 'done']);
    expect(second.state.getState().history).toEqual(stored());
    expect(fileIds()).toEqual(ownedIds(...stored()));
  });
});

describe('copies of originals', () => {
  test('go with the last job that has them', async () => {
    const snug = await launch();
    const first = await finish(snug);
    const second = await (await snug.jobs.start(await snug.drafts.reopen(first), balanced)).ended;
    await snug.drafts.close();

    await snug.outputs.remove(first, first.entries);
    expect(fileIds()).toEqual(ownedIds(second));
    await snug.outputs.remove(second, second.entries);
    expect([fileIds(), stored()]).toEqual([[], []]);
  });

  test('are evicted past the cap, oldest first, while outputs stay', async () => {
    const snug = await launch();
    const old = await finish(snug, { ...clip, bytes: 300e6 });
    const newest = await finish(snug, { ...clip, bytes: 900e6 });
    expect(fileIds()).toEqual([idOf(old.entries[0].output.outputUri), ...ownedIds(newest)].sort());
    expect(await snug.drafts.reopen(old)).toBeNull();
  });
});

test('strays are swept even when the libraries’ scratch folders cannot be', async () => {
  device.files.set('stray', 9);
  device.services.files.clearScratch = () => Promise.reject(new Error('EPERM'));
  await launch();
  expect(fileIds()).toEqual([]);
});

test('two saves at once make one copy', async () => {
  const download = (device.services.saver.download = jest.fn(async () => {}));
  const snug = await launch();
  const { entries } = await finish(snug);
  await Promise.all([snug.outputs.save(entries), snug.outputs.save(entries)]);
  expect(download).toHaveBeenCalledTimes(1);
  await snug.outputs.save(entries, true);
  expect(download).toHaveBeenCalledTimes(2);
});

test('one damaged preference costs none of the others', async () => {
  device.keyValues.set('preferences', '{"albumName":"Trips","defaultPhotoQuality":900}');
  expect((await launch()).state.getState().preferences).toMatchObject({
    albumName: 'Trips',
    defaultPhotoQuality: 70,
  });
});

import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SnugContext } from '@/hooks/use-snug';
import { playback } from '@/testing/phone/video-player';

import { ComparePreview } from './compare-preview';
import { CompareScreen } from './compare-screen';

const source = { sourceUri: 'a/source', fileName: 'Coast', sourceBytes: 60e6 };
const video = { ...source, kind: 'video', width: 1920, height: 1080, fps: 30, durationMs: 10_000 };
const photo = { ...source, kind: 'photo', width: 4000, height: 3000 };

let outputCount = 0;

/** The preview on one route and the full screen over it, as in the app. */
async function show(item, { gone = [], outcome = 'smaller' } = {}) {
  const openUrls = new Set();
  async function open(uri) {
    if (gone.includes(uri)) return null;
    const file = { url: `store://${uri}`, close: () => openUrls.delete(file) };
    openUrls.add(file);
    return file;
  }
  const services = {
    files: { open, sizeOf: async (uri) => (gone.includes(uri) ? null : 1) },
    compressor: { openPhoto: ({ sourceUri }) => open(`${sourceUri}-upright`) },
  };
  const output = {
    id: String(++outputCount),
    outcome,
    outputUri: 'b/small',
    outputBytes: 15e6,
    width: 1280,
    height: 720,
  };
  renderRouter({
    _layout: () => (
      <SnugContext value={{ services }}>
        <Stack screenOptions={{ headerShown: false }} />
      </SnugContext>
    ),
    index: () => (
      <ComparePreview item={item} output={output} onExpand={() => router.push('/full')} />
    ),
    full: () => (
      <CompareScreen item={item} output={output} targetBytes={null} onClose={router.back} />
    ),
  });
  await wait();
  return { openUrls };
}

const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const livePlayers = () => playback.players.filter((player) => !player.released);
const ofEach = (property) => livePlayers().map((player) => player[property]);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

async function playFor(ms) {
  for (let elapsed = 0; elapsed < ms; elapsed += 50) {
    act(() => livePlayers().forEach((player) => player.advance(0.05)));
    await wait(50);
  }
}

test('a file that was already optimised shows no saving', async () => {
  await show(video, { outcome: 'no-gain' });
  await press('Compare');
  expect(screen.getByText('60 MB')).toBeVisible();
  expect(screen.queryByText(/saved/)).toBeNull();
});

describe('video', () => {
  test('one button plays both, and only the output is heard', async () => {
    await show(video);
    await press('Play');
    expect(livePlayers()).toMatchObject([
      { uri: 'store://a/source', playing: true, muted: true, audioMixingMode: 'mixWithOthers' },
      { uri: 'store://b/small', playing: true, muted: false, audioMixingMode: 'mixWithOthers' },
    ]);
    expect(screen.getByLabelText('Original video')).toHaveProp('surfaceType', 'textureView');

    await playFor(1000);
    await press('Pause');
    expect(ofEach('playing')).toEqual([false, false]);
    expect(ofEach('currentTime')).toEqual([30.5 / 30, 30.5 / 30]);
  });

  test('the seek bar moves both, and the end stops both', async () => {
    await show(video);
    fireEvent(screen.getByLabelText('Position'), 'valueChange', 290);
    expect(ofEach('currentTime')).toEqual([290.5 / 30, 290.5 / 30]);

    await press('Play');
    await playFor(500);
    expect(ofEach('playing')).toEqual([false, false]);
    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '0:10 of 0:10' });
  });

  test('the full screen takes over the frame, and each screen releases its players', async () => {
    const { openUrls } = await show(video);
    await press('Play');
    await playFor(2000);
    await press('Compare');
    expect(ofEach('playing')).toEqual([false, false]);
    expect(ofEach('currentTime')).toEqual([60.5 / 30, 60.5 / 30]);

    const players = livePlayers();
    await press('Side by side', 'radio');
    expect(livePlayers()).toEqual(players);

    fireEvent(screen.getByLabelText('Position'), 'valueChange', 150);
    await press('Close');
    expect(ofEach('currentTime')).toEqual([150.5 / 30, 150.5 / 30]);

    await press('Play');
    screen.unmount();
    await wait(100);
    expect([livePlayers().length, openUrls.size]).toEqual([0, 0]);
  });

  test.each([
    ['gone', /no longer has its copy/, { gone: ['a/source'] }],
    ['unplayable', /cannot be shown here/, { unplayable: /source/ }],
  ])('with the original %s, the output plays and the reason shows', async (_, reason, fault) => {
    playback.unplayable = fault.unplayable ?? null;
    await show(video, fault);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText('Original')).toBeNull();
    await press('Play');
    expect(livePlayers()).toMatchObject([{ uri: 'store://b/small', playing: true }]);
  });
});

describe('photo', () => {
  const split = () => screen.getByRole('adjustable', { name: 'Split' });

  test('the original is drawn from its upright pixels', async () => {
    await show(photo);
    expect(screen.getByLabelText('Original photo').props.source).toMatchObject([
      { uri: 'store://a/source-upright' },
    ]);
  });

  test('a drag and a screen reader both move the split', async () => {
    await show(photo);
    fireEvent(screen.getByTestId('compare-stage'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 300 } },
    });
    await wait();
    act(() =>
      fireGestureHandler(getByGestureTestId('compare-drag'), [{ x: 200 }, { x: 150 }, { x: 100 }]),
    );
    await wait();
    expect(split()).toHaveAccessibilityValue({ now: 25 });

    fireEvent(split(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await wait();
    expect(split()).toHaveAccessibilityValue({ now: 30, text: '30% original' });
  });

  test('the full screen gives the figures, and side by side has no split', async () => {
    await show(photo);
    await press('Compare');
    expect(screen.getByText('75% saved · 4000×3000 → 1280×720')).toBeOnTheScreen();
    expect(split()).toBeOnTheScreen();
    await press('Side by side', 'radio');
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('the full screen shares the original that the preview opened', async () => {
    const { openUrls } = await show(photo);
    await press('Compare');
    expect([...openUrls].filter(({ url }) => url.endsWith('upright'))).toHaveLength(1);
    await press('Close');
    expect(openUrls.size).toBe(2);
    screen.unmount();
    await wait();
    expect(openUrls.size).toBe(0);
  });

  test('with the original gone, the output shows with the reason', async () => {
    await show(photo, { gone: ['a/source'] });
    expect(screen.getByLabelText('Compressed photo')).toBeOnTheScreen();
    expect(screen.getByText(/no longer has its copy/)).toBeOnTheScreen();
  });
});

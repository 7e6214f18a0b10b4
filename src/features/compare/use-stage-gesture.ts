import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { size } from '@/constants/space';

import type { Viewpoint } from './use-viewpoint';

const SLOP = 8;

type Options = { hasSplit: boolean; zoomable: boolean; paneWidth: number };

/** One finger moves the split when it starts on it or has nothing to pan. Otherwise it pans. */
export function useStageGesture(viewpoint: Viewpoint, { hasSplit, zoomable, paneWidth }: Options) {
  const { zoom, split, moveSplit, settleSplit, pan, magnify, toggleZoom } = viewpoint;
  const holdsSplit = useSharedValue(false);
  const focus = useSharedValue({ x: 0, y: 0 });

  const drag = Gesture.Pan()
    .withTestId('compare-drag')
    .averageTouches(true)
    .onBegin(({ x }) => {
      const isOnSplit = Math.abs(x - split.get() * paneWidth) <= size.touch / 2;
      holdsSplit.set(hasSplit && (isOnSplit || zoom.get().scale < 1.01));
    })
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) holdsSplit.set(false);
      if (holdsSplit.get()) moveSplit(x / paneWidth);
      else pan({ x: changeX, y: changeY });
    })
    .onEnd(() => settleSplit(split.get()));

  // A vertical swipe is left to the screen, which may scroll.
  if (!zoomable) return drag.enabled(hasSplit).activeOffsetX([-SLOP, SLOP]);

  const pinch = Gesture.Pinch()
    .withTestId('compare-pinch')
    // The library's own focal point is relative to the window in a browser, and to the view on phones.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second) focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => magnify(scaleChange, focus.get()));

  const doubleTap = Gesture.Tap()
    .withTestId('compare-double-tap')
    .numberOfTaps(2)
    .maxDistance(size.touch)
    .onEnd(({ x, y }, tapped) => {
      if (tapped) toggleZoom({ x, y });
    });

  return Gesture.Race(Gesture.Simultaneous(drag.minDistance(SLOP), pinch), doubleTap);
}

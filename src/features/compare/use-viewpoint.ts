import { useLayoutEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fromPaneCentre, type Arrangement } from './arrangement';
import { clamp, NO_ZOOM, panBy, zoomBy, type Point } from './zoom';

/** Reanimated skips it when the system asks for less motion. */
const GLIDE = { duration: 180 };
const CLOSE_UP = 3;

export type Viewpoint = ReturnType<typeof useViewpoint>;

/** The one zoom and the one split, and every way to move them. The moves run on either thread. */
export function useViewpoint(arrangement: Arrangement) {
  const { openingScale } = arrangement;
  const zoom = useSharedValue(NO_ZOOM);
  const isUsersZoom = useSharedValue(false);
  /** A fraction of the pane's width. */
  const split = useSharedValue(0.5);
  const [splitPercent, setSplitPercent] = useState(50);

  useLayoutEffect(() => {
    if (!isUsersZoom.get()) zoom.set({ ...NO_ZOOM, scale: openingScale });
  }, [isUsersZoom, openingScale, zoom]);

  function moveSplit(to: number) {
    'worklet';
    split.set(clamp(to, 0, 1));
  }

  /** Brings the split's value to screen readers, which need not hear every frame of a drag. */
  function settleSplit(at: number) {
    'worklet';
    scheduleOnRN(setSplitPercent, Math.round(clamp(at, 0, 1) * 100));
  }

  function pan(by: Point) {
    'worklet';
    zoom.set(panBy(zoom.get(), by, arrangement));
  }

  function zoomed(factor: number, at?: Point) {
    'worklet';
    isUsersZoom.set(true);
    const focus = at ? fromPaneCentre(at, arrangement) : { x: 0, y: 0 };
    return zoomBy(zoom.get(), factor, focus, arrangement);
  }

  function magnify(factor: number, at: Point) {
    'worklet';
    zoom.set(zoomed(factor, at));
  }

  function glide(factor: number, at?: Point) {
    'worklet';
    zoom.set(withTiming(zoomed(factor, at), GLIDE));
  }

  /** In from where it opened, or back there. */
  function toggleZoom(at: Point) {
    'worklet';
    const closer = zoom.get().scale / openingScale;
    glide(closer > 1.01 ? 1 / closer : CLOSE_UP, at);
  }

  return { zoom, split, splitPercent, moveSplit, settleSplit, pan, magnify, glide, toggleZoom };
}

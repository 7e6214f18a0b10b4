import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { DeskSurfaceProps } from './desk-surface';

/** A trackpad's pinch arrives as small wheel steps with Ctrl held. */
const PIXELS_TO_DOUBLE = { wheel: 300, pinch: 70 };
const PIXELS_PER_LINE = 32;

export function DeskSurface({ keys, onWheelZoom, ...view }: DeskSurfaceProps) {
  const surface = useRef<View & HTMLElement>(null);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = keys?.[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  const onWheel = useEffectEvent((event: WheelEvent) => {
    if (!onWheelZoom) return;
    event.preventDefault();
    const { left, top } = surface.current!.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
    const factor = 2 ** (-pixels / PIXELS_TO_DOUBLE[event.ctrlKey ? 'pinch' : 'wheel']);
    onWheelZoom(factor, { x: event.clientX - left, y: event.clientY - top });
  });

  // React's own wheel listener is passive, and so cannot stop the page from zooming too.
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    surface.current!.addEventListener('keydown', (event) => onKey(event), options);
    surface.current!.addEventListener('wheel', (event) => onWheel(event), options);
    return () => listening.abort();
  }, []);

  return <View ref={surface} tabIndex={keys && 0} {...view} />;
}

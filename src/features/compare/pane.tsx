import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { radius, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import type { Arrangement } from './arrangement';
import { MediaPill } from './media-pill';
import type { Side } from './playback';
import type { Viewpoint } from './use-viewpoint';
import { confine } from './zoom';

type Props = {
  side: Side;
  label: string;
  arrangement: Arrangement;
  viewpoint: Viewpoint;
  /** It lies over the other pane and shows only right of the split. */
  clipped: boolean;
  rounded: boolean;
  children: ReactNode;
};

/** A window on one picture. Both panes place theirs by the same sums, which keeps them aligned. */
export function Pane({ side, label, arrangement, viewpoint, clipped, rounded, children }: Props) {
  const { pane, picture, oversample } = arrangement;
  const { zoom, split } = viewpoint;
  const palette = usePalette();
  const pixelRatio = PixelRatio.get();

  // The window slides right and its content slides back, so that a drag needs no new layout.
  const cut = useDerivedValue(() =>
    clipped ? Math.round(split.get() * pane.width * pixelRatio) / pixelRatio : 0,
  );
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: cut.get() }] }));
  const slidBack = useAnimatedStyle(() => ({ transform: [{ translateX: -cut.get() }] }));

  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = confine(zoom.get(), arrangement);
    return {
      transform: [
        { translateX: x * picture.width * scale },
        { translateY: y * picture.height * scale },
        { scale: scale / oversample },
      ],
    };
  });
  const [width, height] = [picture.width * oversample, picture.height * oversample];
  const sheet = { width, height, left: (pane.width - width) / 2, top: (pane.height - height) / 2 };
  const place = { ...pane, left: arrangement[side].x, top: arrangement[side].y };

  return (
    <Animated.View style={[styles.window, place, rounded && styles.rounded]}>
      <Animated.View style={[styles.window, pane, { backgroundColor: palette.card }, slid]}>
        <Animated.View style={[pane, slidBack]}>
          <Animated.View testID={`picture-${side}`} style={[styles.sheet, sheet, zoomed]}>
            {children}
          </Animated.View>
          <MediaPill text={label} style={[styles.label, clipped ? styles.right : styles.left]} />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  rounded: { borderRadius: radius.card },
  sheet: { position: 'absolute' },
  label: { position: 'absolute', top: space.sm },
  left: { left: space.sm },
  right: { right: space.sm },
});

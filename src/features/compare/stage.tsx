import Maximize2 from 'lucide-react-native/icons/maximize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { RoundButton } from '@/components/round-button';
import { Tappable } from '@/components/tappable';
import { radius, size, space } from '@/constants/space';

import { arrange, heightUsed, type Mode } from './arrangement';
import { DeskSurface } from './desk-surface';
import { Divider } from './divider';
import { MediaPill } from './media-pill';
import { Pane } from './pane';
import { useStageGesture } from './use-stage-gesture';
import { useViewpoint } from './use-viewpoint';
import type { Size } from './zoom';

const ZOOM_STEP = 2;
const PAN_STEP = 48;
/** Stands in until the first layout. */
const UNMEASURED: Size = { width: 320, height: 240 };

type Props = {
  /** The source's, which sets the shape of both pictures. */
  pixels: Size;
  mode: Mode;
  /** Each fills the box that it is given. */
  before: ReactNode;
  after: ReactNode;
  beforeLabel: string;
  /** Given for a preview, which has a Compare button in place of zoom. */
  onExpand?: () => void;
};

/** Two pictures, split or side by side, under one zoom. They stay mounted as the mode changes. */
export function Stage({ pixels, mode, before, after, beforeLabel, onExpand }: Props) {
  const [stage, setStage] = useState(UNMEASURED);
  const zoomable = !onExpand;
  const hasSplit = mode === 'split';
  const request = { stage, pixels, mode, zoomable, pixelRatio: PixelRatio.get() };
  const arrangement = arrange(request);
  const { pane } = arrangement;
  const viewpoint = useViewpoint(arrangement);
  const gesture = useStageGesture(viewpoint, { hasSplit, zoomable, paneWidth: pane.width });

  const { pan, glide, magnify } = viewpoint;
  const zoomIn = () => glide(ZOOM_STEP);
  const zoomOut = () => glide(1 / ZOOM_STEP);
  const keys = {
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    '0': () => glide(0),
    ArrowLeft: () => pan({ x: PAN_STEP, y: 0 }),
    ArrowRight: () => pan({ x: -PAN_STEP, y: 0 }),
    ArrowUp: () => pan({ x: 0, y: PAN_STEP }),
    ArrowDown: () => pan({ x: 0, y: -PAN_STEP }),
  };
  const shared = { arrangement, viewpoint, rounded: !zoomable };
  const corner = { right: arrangement.before.x, bottom: arrangement.before.y };

  return (
    <DeskSurface
      testID="compare-stage"
      role="group"
      aria-label="Before and after"
      {...(zoomable && { keys, onWheelZoom: magnify })}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser hides a covered screen, which then measures nothing.
        if (layout.width && layout.height) setStage({ width: layout.width, height: layout.height });
      }}
      style={[
        styles.stage,
        { maxHeight: heightUsed(request) },
        stage === UNMEASURED && styles.unseen,
      ]}>
      <GestureDetector gesture={gesture} touchAction={zoomable ? 'none' : 'pan-y'}>
        <View collapsable={false} style={styles.surface}>
          {mode !== 'single' && (
            <Pane side="before" label={beforeLabel} clipped={false} {...shared}>
              {before}
            </Pane>
          )}
          <Pane side="after" label="Compressed" clipped={hasSplit} {...shared}>
            {after}
          </Pane>
          {hasSplit && <Divider viewpoint={viewpoint} paneWidth={pane.width} />}
        </View>
      </GestureDetector>
      {onExpand ? (
        <Tappable aria-label="Compare" onPress={onExpand} style={[styles.expand, corner]}>
          <MediaPill text="Compare" icon={Maximize2} />
        </Tappable>
      ) : (
        <View style={styles.zoomButtons}>
          <RoundButton label="Zoom out" icon={ZoomOut} overMedia onPress={zoomOut} />
          <RoundButton label="Zoom in" icon={ZoomIn} overMedia onPress={zoomIn} />
        </View>
      )}
    </DeskSurface>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 140 },
  unseen: { opacity: 0 },
  surface: { flex: 1, overflow: 'hidden' },
  expand: {
    position: 'absolute',
    minHeight: size.touch,
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: radius.card,
  },
  zoomButtons: { position: 'absolute', right: space.xs, bottom: space.xs, flexDirection: 'row' },
});

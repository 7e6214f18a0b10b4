import type { CSSProperties, SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import type { SliderProps } from './slider-props';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;

const valueOf = (event: SyntheticEvent<HTMLInputElement>) => event.currentTarget.valueAsNumber;

/** The browser's own range input takes the keys and the touches, unseen, over a drawn track. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  onChange,
  onRelease,
  valueText,
}: SliderProps) {
  const palette = usePalette();
  const filled = `${((value - min) / (max - min)) * 100}%` as const;
  const release = (event: SyntheticEvent<HTMLInputElement>) => onRelease?.(valueOf(event));
  return (
    <View style={styles.slider}>
      <View style={[styles.track, { backgroundColor: palette.track }]}>
        <View style={[styles.track, { width: filled, backgroundColor: palette.accent }]} />
      </View>
      <View style={styles.thumbPath}>
        <View
          style={[
            styles.thumb,
            {
              left: filled,
              backgroundColor: palette.thumb,
              boxShadow: `0 1px 4px -1px ${palette.scrim}, 0 0 1px ${palette.scrim}`,
            },
          ]}
        />
      </View>
      <input
        type="range"
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        {...{ value, min, max, step }}
        onChange={(event) => onChange(valueOf(event))}
        onMouseUp={release}
        onTouchEnd={release}
        onTouchCancel={release}
        onKeyUp={release}
        style={input}
      />
    </View>
  );
}

/** index.html draws its focus ring on the parent. */
const input: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
  touchAction: 'pan-y',
};

const styles = StyleSheet.create({
  slider: { height: size.touch, justifyContent: 'center', borderRadius: radius.thumbnail },
  track: { height: TRACK_HEIGHT, borderRadius: radius.round },
  thumbPath: { position: 'absolute', left: 0, right: THUMB_SIZE, height: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});

import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';

import { size } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import type { SliderProps } from './slider-props';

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
  return (
    <NativeSlider
      role="slider"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText ?? String(value) }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={palette.accent}
      // Android fades the track's tint and draws no shadow under the thumb.
      maximumTrackTintColor={Platform.select({ android: palette.quiet, default: palette.track })}
      thumbTintColor={Platform.select({ android: palette.accent })}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.touch } });

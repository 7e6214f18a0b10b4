import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

type Props = ViewProps & {
  /** 0 to 1, as is `marker`. */
  fraction: number;
  marker?: number | null;
};

const percent = (fraction: number) => `${Math.min(1, Math.max(0, fraction)) * 100}%` as const;

export function Bar({ fraction, marker = null, ...rest }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: palette.track }]} {...rest}>
      <View style={[styles.track, { width: percent(fraction), backgroundColor: palette.accent }]} />
      {marker !== null && (
        <View style={[styles.marker, { left: percent(marker), backgroundColor: palette.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round },
  marker: { position: 'absolute', top: -4, width: 2, height: 14, borderRadius: 1 },
});

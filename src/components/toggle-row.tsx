import { StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { Label } from './label';
import { Tappable } from './tappable';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
};

/** A switch whose whole row is its touch target. */
export function ToggleRow({ label, detail, value, onChange }: Props) {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={[styles.row, { backgroundColor: palette.card }]}>
      <View style={styles.words}>
        <Label>{label}</Label>
        {detail && (
          <Label variant="caption" tone="quiet">
            {detail}
          </Label>
        )}
      </View>
      <View
        style={[
          styles.track,
          value
            ? { backgroundColor: palette.accent, alignItems: 'flex-end' }
            : { backgroundColor: palette.off },
        ]}>
        <View style={[styles.thumb, { backgroundColor: palette.thumb }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  track: { width: 51, padding: 2, borderRadius: radius.round },
  thumb: { width: 27, height: 27, borderRadius: radius.round },
});

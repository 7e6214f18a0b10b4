import { StyleSheet, TextInput, View } from 'react-native';

import type { Destination } from '@/constants/destinations';
import { radius, size, space } from '@/constants/space';
import { typeScale } from '@/constants/type-scale';
import {
  entryFor,
  unitOf,
  withoutUnit,
  type TargetEntry,
  type TargetReading,
} from '@/core/target-input';
import { usePalette } from '@/hooks/use-palette';
import { useSpoken } from '@/hooks/use-spoken';
import { formatBytes } from '@/utils/format';

import { Card } from './card';
import { Label } from './label';
import { Segmented } from './segmented';
import { Tappable } from './tappable';

const UNITS = [
  { value: 'MB', label: 'MB' },
  { value: 'KB', label: 'KB' },
] as const;

type Props = {
  entry: TargetEntry;
  onChange(entry: TargetEntry): void;
  reading: TargetReading;
  /** Shown in the error's place while there is none, so that nothing moves. */
  hint: string;
  destinations: Destination[];
};

export function TargetField({ entry, onChange, reading, hint, destinations }: Props) {
  const palette = usePalette();
  const isMistake = reading.problem !== null && entry.text !== '';
  useSpoken(isMistake ? reading.problem : null);
  return (
    <View style={styles.field}>
      <Card style={styles.box}>
        <TextInput
          testID="target-input"
          aria-label="Size limit"
          aria-invalid={isMistake}
          value={entry.text}
          onChangeText={(text) => onChange({ ...entry, text })}
          inputMode="decimal"
          returnKeyType="done"
          placeholder="0"
          placeholderTextColor={palette.quiet}
          maxFontSizeMultiplier={1.4}
          style={[styles.input, { color: palette.text }]}
        />
        <Segmented
          inset
          label="Unit"
          segments={UNITS}
          value={unitOf(entry)}
          onChange={(unit) => unit !== 'GB' && onChange({ text: withoutUnit(entry.text), unit })}
          style={styles.units}
        />
      </Card>
      <Label
        testID={reading.problem ? 'problem' : undefined}
        aria-live="polite"
        variant="caption"
        tone={isMistake ? 'accentText' : 'quiet'}
        style={styles.message}>
        {reading.problem ?? hint}
      </Label>
      <View style={styles.chips}>
        {destinations.map((destination) => (
          <Chip
            key={destination.bytes}
            {...destination}
            chosen={reading.bytes === destination.bytes}
            onPress={() => onChange(entryFor(destination.bytes))}
          />
        ))}
      </View>
    </View>
  );
}

function Chip({
  name,
  bytes,
  chosen,
  onPress,
}: Destination & { chosen: boolean; onPress(): void }) {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={[name, formatBytes(bytes)].join(' ').trim()}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.chipTarget}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: palette.card,
            borderColor: chosen ? palette.accentText : palette.card,
          },
        ]}>
        {name && <Label variant="detail">{name}</Label>}
        <Label variant="detail" tone={name ? 'quiet' : 'text'}>
          {formatBytes(bytes)}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  input: {
    fontFamily: typeScale.figure.fontFamily,
    fontSize: typeScale.figure.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    borderRadius: radius.thumbnail,
  },
  units: { width: 124 },
  message: { paddingHorizontal: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  chipTarget: { minHeight: size.touch, paddingVertical: space.xs, borderRadius: radius.round },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});

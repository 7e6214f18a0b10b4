import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { Label } from './label';
import { Tappable } from './tappable';

export type Segment<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** On a card. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Segmented<Value>({ label, segments, value, onChange, inset, style }: Props<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: inset ? palette.track : palette.card }, style]}>
      {segments.map((segment) => {
        const checked = segment.value === value;
        return (
          <Tappable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={checked}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, { minWidth: `${Math.floor(100 / segments.length)}%` }]}>
            <View
              style={[
                styles.face,
                checked && [styles.raised, { backgroundColor: palette.raised }],
              ]}>
              <Label variant={checked ? 'detailStrong' : 'detail'} centred>
                {segment.label}
              </Label>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  // Segments wrap when large text leaves no room for them in one row.
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.button },
  segment: { flexGrow: 1, minHeight: size.touch, padding: INSET, borderRadius: radius.button },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.button - INSET,
  },
  raised: { boxShadow: '0 1px 3px rgba(0,0,0,0.16)' },
});

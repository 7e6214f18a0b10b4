import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';
import { PHOTO_QUALITY } from '@/core/preferences';

import { Card } from './card';
import { Label } from './label';
import { Slider } from './slider';

type Props = { value: number; onChange(value: number): void };

export function QualitySlider({ value, onChange }: Props) {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.line}>
        <Label>Quality</Label>
        <Label variant="strong" tabular>
          {value}
        </Label>
      </View>
      <Slider label="Quality" value={value} {...PHOTO_QUALITY} step={1} onChange={onChange} />
      <View aria-hidden style={styles.line}>
        <Label variant="caption" tone="quiet">
          Smaller file
        </Label>
        <Label variant="caption" tone="quiet">
          Better picture
        </Label>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingVertical: space.sm },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});

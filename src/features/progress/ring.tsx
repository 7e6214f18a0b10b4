import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Label } from '@/components/label';
import { space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

const SIDE = 140;
const STROKE = 10;
const circle = { cx: SIDE / 2, cy: SIDE / 2, r: (SIDE - STROKE) / 2, strokeWidth: STROKE };
const LENGTH = 2 * Math.PI * circle.r;

/** The whole job at a glance. Screen readers get the bar of each item instead. */
export function Ring({ fraction }: { fraction: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIDE} height={SIDE} fill="none">
          <Circle {...circle} stroke={palette.track} />
          <Circle
            {...circle}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[LENGTH * fraction, LENGTH]}
          />
        </Svg>
      </View>
      <Label variant="figure" tabular>
        {Math.round(fraction * 100)}%
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radius, size } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { DeskSurface } from './desk-surface';
import type { Viewpoint } from './use-viewpoint';
import { clamp } from './zoom';

const STEP_PERCENT = 5;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { viewpoint: Viewpoint; paneWidth: number };

/** The line between the two pictures. The stage handles the drag. */
export function Divider({ viewpoint, paneWidth }: Props) {
  const { split, splitPercent, moveSplit, settleSplit } = viewpoint;
  const palette = usePalette();
  const face = { backgroundColor: palette.thumb, boxShadow: `0 0 3px ${palette.scrim}` };
  const line = useAnimatedStyle(() => ({ transform: [{ translateX: split.get() * paneWidth }] }));
  // The handle stays whole at either edge.
  const handle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(split.get() * paneWidth - size.touch / 2, 0, paneWidth - size.touch) },
    ],
  }));

  function setPercent(percent: number) {
    moveSplit(percent / 100);
    settleSplit(percent / 100);
  }
  const increase = () => setPercent(splitPercent + STEP_PERCENT);
  const decrease = () => setPercent(splitPercent - STEP_PERCENT);

  return (
    <>
      <Animated.View style={[styles.line, face, line]} />
      <Animated.View style={[styles.handlePlace, handle]}>
        <DeskSurface
          accessible
          accessibilityRole="adjustable"
          aria-label="Split"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={splitPercent}
          aria-valuetext={`${splitPercent}% original`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment' ? increase() : decrease()
          }
          keys={{
            ArrowRight: increase,
            ArrowUp: increase,
            ArrowLeft: decrease,
            ArrowDown: decrease,
            Home: () => setPercent(0),
            End: () => setPercent(100),
          }}
          style={[styles.handle, face]}>
          <View aria-hidden>
            <ChevronsLeftRight color={palette.stage} size={22} />
          </View>
        </DeskSurface>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2 },
  handlePlace: { position: 'absolute', top: '50%', left: 0, marginTop: -size.touch / 2 },
  handle: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});

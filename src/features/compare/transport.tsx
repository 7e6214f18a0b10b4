import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Label } from '@/components/label';
import { RoundButton } from '@/components/round-button';
import { Slider } from '@/components/slider';
import { space } from '@/constants/space';
import { formatDuration } from '@/utils/format';

import type { Playback } from './playback';
import type { Timeline } from './timeline';

type Props = { playback: Playback; timeline: Timeline; durationMs: number };

/** The one play button and seek bar for both players. */
export function Transport({ playback, timeline, durationMs }: Props) {
  const playing = useStore(playback.store, (state) => state.playing);
  const step = useStore(playback.store, (state) => timeline.stepAt(state.seconds));
  const time = useStore(playback.store, (state) => formatDuration(state.seconds * 1000));
  const length = formatDuration(durationMs);
  return (
    <View style={styles.row}>
      <RoundButton
        label={playing ? 'Pause' : 'Play'}
        icon={playing ? Pause : Play}
        onPress={playing ? playback.pause : playback.play}
      />
      <View style={styles.bar}>
        <Slider
          label="Position"
          value={step}
          min={0}
          max={timeline.steps}
          step={1}
          valueText={`${time} of ${length}`}
          onChange={(to) => playback.scrub(timeline.timeAtStep(to))}
          onRelease={playback.endScrub}
        />
      </View>
      <Label aria-hidden variant="detail" tone="quiet" tabular>
        {time}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginLeft: -space.xs },
  bar: { flex: 1, marginRight: space.xs },
});

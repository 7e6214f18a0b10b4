import { router, useFocusEffect } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Label } from '@/components/label';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Tappable } from '@/components/tappable';
import { radius, size, space } from '@/constants/space';
import { hasResult } from '@/core/history';
import { usePalette } from '@/hooks/use-palette';
import { useSnug, useSnugState } from '@/hooks/use-snug';

import { PickTiles } from './pick-tiles';
import { RecentJob } from './recent-job';

// The sample and its clip are left out of release builds.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const sample = __DEV__ ? (require('@/dev/try-sample') as typeof import('@/dev/try-sample')) : null;

export function HomeScreen() {
  const palette = usePalette();
  const { drafts } = useSnug();
  const history = useSnugState((state) => state.history);
  const historyProblem = useSnugState((state) => state.historyProblem);
  const historySetAside = useSnugState((state) => state.historySetAside);
  const pickProblem = useSnugState((state) => state.pickProblem);
  const recent = history.filter(hasResult);

  // However the user came back, what they had picked is no longer needed.
  useFocusEffect(
    useCallback(() => {
      drafts.close();
      return drafts.forgetProblem;
    }, [drafts]),
  );

  return (
    <Screen
      fixed
      header={
        <View style={styles.header}>
          <Label role="heading" variant="title">
            Snug
          </Label>
          <Tappable
            aria-label="Settings"
            onPress={() => router.navigate('/settings')}
            style={styles.action}>
            <Settings color={palette.text} size={22} />
            <Label variant="captionStrong">Settings</Label>
          </Tappable>
        </View>
      }>
      <FlatList
        data={recent}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <RecentJob record={item} />}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.top}>
            <PickTiles />
            {pickProblem && <Notice kind="problem" text={pickProblem} />}
            {historyProblem && <Notice kind="problem" text={historyProblem} />}
            {historySetAside && (
              <Notice
                kind="problem"
                text="Snug could not read its history, so it has started a new one. The old history and its files are kept."
              />
            )}
            {sample && <sample.TrySample />}
            {recent.length > 0 && <Section title="Recent" />}
          </View>
        }
        ListEmptyComponent={<EmptyState icon={Inbox} text="Compressed files will appear here." />}
        ListFooterComponentStyle={styles.end}
        ListFooterComponent={
          <View style={styles.promise}>
            <Lock color={palette.quiet} size={14} />
            <Label variant="caption" tone="quiet" style={styles.promiseText}>
              Everything stays on this device.
            </Label>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingVertical: space.sm,
  },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.thumbnail,
  },
  list: { flexGrow: 1, gap: space.sm, padding: space.md, paddingTop: space.xs },
  top: { gap: space.md },
  end: { marginTop: 'auto', paddingTop: space.md },
  promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  promiseText: { flexShrink: 1 },
});

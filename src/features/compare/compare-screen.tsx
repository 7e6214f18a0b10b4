import { ScrollView, StyleSheet, View } from 'react-native';

import { Label } from '@/components/label';
import { Screen } from '@/components/screen';
import { TopBar } from '@/components/top-bar';
import { space } from '@/constants/space';
import { formatBytes, formatSides, percentSaved } from '@/utils/format';

import { ComparePreview } from './compare-preview';
import type { ComparisonProps } from './comparison';

type Props = Omit<ComparisonProps, 'onExpand'> & { onClose: () => void };

export function CompareScreen({ item, output, onClose }: Props) {
  const sizes = `${formatBytes(item.sourceBytes)} → ${formatBytes(output.outputBytes)}`;
  const saved = `${percentSaved(item.sourceBytes, output.outputBytes)}% saved`;
  return (
    <Screen fixed wide header={<TopBar title={item.fileName} leave="Close" onLeave={onClose} />}>
      {/* It scrolls only when large text leaves the pictures too little room. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <ComparePreview item={item} output={output} />
        <View style={styles.figures}>
          <Label variant="detailStrong" centred>
            {sizes}
          </Label>
          <Label variant="caption" tone="quiet" centred>
            {saved} · {formatSides(item)} → {formatSides(output)}
          </Label>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  figures: { paddingHorizontal: space.md },
});

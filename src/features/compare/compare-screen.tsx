import { ScrollView, StyleSheet, View } from 'react-native';

import { Label } from '@/components/label';
import { Screen } from '@/components/screen';
import { TopBar } from '@/components/top-bar';
import { space } from '@/constants/space';
import { changeOf, sizesOf } from '@/core/job-summary';
import type { MediaItem, Output } from '@/core/model';

import { ComparePreview } from './compare-preview';
import type { ComparisonProps } from './comparison';

type Props = {
  item: MediaItem & ComparisonProps['item'];
  output: Output;
  targetBytes: number | null;
  onClose: () => void;
};

export function CompareScreen({ item, output, targetBytes, onClose }: Props) {
  return (
    <Screen fixed wide header={<TopBar title={item.fileName} leave="Close" onLeave={onClose} />}>
      {/* It scrolls only when large text leaves the pictures too little room. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <ComparePreview item={item} output={output} />
        <View style={styles.figures}>
          <Label variant="detailStrong" centred>
            {sizesOf([{ item, output }], targetBytes).text}
          </Label>
          <Label variant="caption" tone="quiet" centred>
            {changeOf({ item, output })}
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

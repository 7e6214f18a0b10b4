import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/label';
import { Thumbnail } from '@/components/thumbnail';
import { radius, space } from '@/constants/space';
import type { Source } from '@/core/model';
import { usePalette } from '@/hooks/use-palette';

const COLUMNS = 4;
const CELLS = 2 * COLUMNS;

/** Two rows at most; the last cell counts the rest. */
export function PhotoGrid({ sources }: { sources: Source[] }) {
  const palette = usePalette();
  const shown = sources.length > CELLS ? sources.slice(0, CELLS - 1) : sources;
  const columns = Math.min(COLUMNS, Math.max(2, sources.length));
  // Few photos get wider cells, not a taller grid.
  const cell = [
    styles.cell,
    { width: `${100 / columns}%`, aspectRatio: columns === 2 ? 4 / 3 : 1 } as const,
  ];
  return (
    <View style={[styles.grid, sources.length === 1 && styles.alone]}>
      {shown.map((source) => (
        <View
          key={source.sourceUri}
          accessible
          role="img"
          aria-label={source.fileName}
          style={cell}>
          <Thumbnail source={source} style={styles.fill} />
        </View>
      ))}
      {shown.length < sources.length && (
        <View style={cell}>
          <View style={[styles.fill, styles.rest, { backgroundColor: palette.card }]}>
            <Label variant="strong">+{sources.length - shown.length}</Label>
          </View>
        </View>
      )}
    </View>
  );
}

const GUTTER = space.xs / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  alone: { justifyContent: 'center' },
  cell: { padding: GUTTER },
  fill: { width: '100%', height: '100%' },
  rest: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.thumbnail },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';

import { Label } from './label';

type Props = { picture?: ReactNode; name: string; trailing?: ReactNode; children?: ReactNode };

/** A file in a list: its picture, its name, and lines about it. */
export function MediaRow({ picture, name, trailing, children }: Props) {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.words}>
        <View style={styles.first}>
          <Label variant="strong" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {name}
          </Label>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
  words: { flex: 1, gap: 2, paddingRight: space.sm },
  first: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';

import { Label } from './label';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <Label role="heading" aria-level={2} variant="caption" tone="quiet" style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.4, paddingHorizontal: space.sm },
});

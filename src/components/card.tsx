import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.md, gap: space.sm },
});

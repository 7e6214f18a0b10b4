import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { Tappable } from './tappable';

type Props = {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** Drawn over a picture. */
  overMedia?: boolean;
};

export function RoundButton({ label, icon: Icon, overMedia, ...rest }: Props) {
  const palette = usePalette();
  return (
    <Tappable aria-label={label} style={styles.target} {...rest}>
      <View style={[styles.disc, { backgroundColor: overMedia ? palette.scrim : palette.track }]}>
        <Icon color={overMedia ? palette.onScrim : palette.text} size={20} />
      </View>
    </Tappable>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  target: { ...centred, width: size.touch, height: size.touch },
  disc: { ...centred, width: 36, height: 36 },
});

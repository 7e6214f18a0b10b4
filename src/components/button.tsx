import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { Label } from './label';
import { Tappable } from './tappable';

const looks = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'card', ink: 'text' },
  /** On a card. */
  inset: { fill: 'track', ink: 'text' },
} as const;

type Props = {
  label: string;
  onPress(): void;
  look?: keyof typeof looks;
  /** A small, round-ended button for a lesser action. */
  pill?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  look = 'secondary',
  pill,
  icon: Icon,
  busy,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const { fill, ink } = looks[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.base,
        pill ? styles.pill : styles.main,
        { backgroundColor: palette[fill] },
        style,
      ]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} size="small" />
      ) : (
        Icon && <Icon color={palette[ink]} size={pill ? 16 : 20} />
      )}
      <Label variant={pill ? 'detail' : 'strong'} tone={ink} centred style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md - space.xs,
    paddingVertical: space.xs,
  },
  main: { minHeight: size.button, borderRadius: radius.button },
  pill: { minHeight: size.touch, borderRadius: radius.round },
  label: { flexShrink: 1 },
});

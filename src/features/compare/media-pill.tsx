import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Label } from '@/components/label';
import { radius, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

/** Any larger, and the pill would hide the picture that it names. */
const MAX_TEXT_SCALE = 1.2;

type Props = { text: string; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

export function MediaPill({ text, icon: Icon, style }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.scrim }, style]}>
      {Icon && <Icon color={palette.onScrim} size={14} />}
      <Label variant="captionStrong" tone="onScrim" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});

import { Text, type TextProps } from 'react-native';

import type { Palette } from '@/constants/palette';
import { typeScale } from '@/constants/type-scale';
import { usePalette } from '@/hooks/use-palette';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
  centred?: boolean;
  /** For figures that change, so that their width does not. */
  tabular?: boolean;
};

export function Label({
  variant = 'body',
  tone = 'text',
  centred,
  tabular,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const type = typeScale[variant];
  return (
    <Text
      // Text that starts large grows less, as it does in the system's own apps.
      maxFontSizeMultiplier={type.fontSize > 20 ? 1.4 : 2}
      style={[
        type,
        { color: palette[tone] },
        centred && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}

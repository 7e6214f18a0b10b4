import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Anything that can be pressed. It dims while it is, and when it cannot be. */
export function Tappable({ role = 'button', style, onPress, disabled, ...rest }: Props) {
  // In a browser, Pressable answers the space bar only for buttons.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.4 }]}
      {...spaceBar}
      {...rest}
    />
  );
}

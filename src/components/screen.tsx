import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

type Props = {
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Rules the footer off from what scrolls under it. */
  ruled?: boolean;
  /** The children fill the space and do their own scrolling. */
  fixed?: boolean;
  /** Uses the whole width, not the centred column. */
  wide?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, ruled, fixed, wide, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const width = wide ? null : styles.column;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the bottom inset, which is then not needed.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.fill,
        {
          backgroundColor: palette.page,
          paddingTop: insets.top + space.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header && <View style={[styles.header, width]}>{header}</View>}
      {fixed ? (
        <View style={[styles.fill, width]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.body, width]}>
          {children}
        </ScrollView>
      )}
      <View
        style={[
          { paddingBottom: insets.bottom },
          ruled && { borderTopWidth: 1, borderColor: palette.track },
        ]}>
        {footer && <View style={[styles.footer, width]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: { paddingHorizontal: space.md },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
});

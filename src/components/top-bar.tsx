import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/space';

import { Label } from './label';
import { RoundButton } from './round-button';

type Props = { title?: ReactNode; leave: 'Back' | 'Close'; onLeave(): void };

export function TopBar({ title, leave, onLeave }: Props) {
  return (
    <View style={styles.bar}>
      <RoundButton label={leave} icon={leave === 'Back' ? ChevronLeft : X} onPress={onLeave} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Label role="heading" variant="strong" numberOfLines={1} centred style={styles.text}>
            {title}
          </Label>
        ) : (
          title
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's disc, not its larger touch target, lines up with the content.
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.xs },
  title: { flex: 1, alignItems: 'center', marginRight: size.touch, paddingHorizontal: space.sm },
  text: { alignSelf: 'stretch' },
});

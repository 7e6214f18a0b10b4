import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { Label } from './label';

type Props = {
  icon: LucideIcon;
  title?: string;
  text: string;
  /** Marks an error or a refusal. */
  problem?: boolean;
};

/** An icon and a sentence, centred where content would be. */
export function EmptyState({ icon: Icon, title, text, problem }: Props) {
  const palette = usePalette();
  return (
    <View testID={problem ? 'problem' : undefined} style={styles.centre}>
      <Icon color={title ? palette.accentText : palette.quiet} size={48} strokeWidth={1.5} />
      {title && (
        <Label role="heading" variant="heading" centred>
          {title}
        </Label>
      )}
      <Label tone="quiet" centred>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});

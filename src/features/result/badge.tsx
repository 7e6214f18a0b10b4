import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/label';
import { space } from '@/constants/space';
import type { Badge as BadgeText } from '@/core/job-summary';
import { usePalette } from '@/hooks/use-palette';

const looks = {
  'Target met': { Icon: CircleCheck, tone: 'success' },
  Compressed: { Icon: CircleCheck, tone: 'success' },
  'Already fits': { Icon: CircleCheck, tone: 'success' },
  'Closest reachable': { Icon: TriangleAlert, tone: 'warning' },
  'Already optimised': { Icon: Info, tone: 'quiet' },
  Failed: { Icon: CircleAlert, tone: 'accentText' },
} as const satisfies Record<BadgeText, unknown>;

type Props = { kind: BadgeText; text?: string; large?: boolean };

export function Badge({ kind, text = kind, large }: Props) {
  const palette = usePalette();
  const { Icon, tone } = looks[kind];
  return (
    <View style={styles.badge}>
      <Icon color={palette[tone]} size={large ? 20 : 16} />
      <Label variant={large ? 'strong' : 'captionStrong'} tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, flexShrink: 1 },
  text: { flexShrink: 1 },
});

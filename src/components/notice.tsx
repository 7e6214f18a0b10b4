import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';
import { useSpoken } from '@/hooks/use-spoken';

import { Label } from './label';

const kinds = {
  problem: { Icon: CircleAlert, tone: 'accentText' },
  warning: { Icon: TriangleAlert, tone: 'warning' },
  info: { Icon: Info, tone: 'quiet' },
} as const;

export type NoticeProps = { kind: keyof typeof kinds; text: string };

/** A sentence beside the thing that it is about. Errors and refusals are `problem`. */
export function Notice({ kind, text }: NoticeProps) {
  const palette = usePalette();
  const { Icon, tone } = kinds[kind];
  useSpoken(kind === 'info' ? null : text);

  return (
    <View testID={kind} role={kind === 'problem' ? 'alert' : 'status'} style={styles.row}>
      <View style={styles.icon}>
        <Icon color={palette[tone]} size={16} />
      </View>
      <Label variant="detail" tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});

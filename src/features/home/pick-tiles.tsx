import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Label } from '@/components/label';
import { Tappable } from '@/components/tappable';
import { radius, space } from '@/constants/space';
import type { MediaKind } from '@/core/model';
import { settingsRouteFor } from '@/hooks/navigation';
import { usePalette } from '@/hooks/use-palette';
import { useSnug, useSnugState } from '@/hooks/use-snug';

export function PickTiles() {
  const limit = useSnugState(({ limits }) => limits.maxPhotosPerBatch);
  return (
    <View style={styles.tiles}>
      <Tile kind="video" icon={Video} label="Video" detail="Fit a size limit" />
      <Tile kind="photo" icon={Images} label="Photos" detail={`Up to ${limit} at once`} />
    </View>
  );
}

type TileProps = { kind: MediaKind; icon: LucideIcon; label: string; detail: string };

function Tile({ kind, icon: Icon, label, detail }: TileProps) {
  const palette = usePalette();
  const { drafts, services } = useSnug();
  const busy = useSnugState(({ picking }) => picking === kind);
  const [fill, ink] =
    kind === 'video' ? (['accent', 'onAccent'] as const) : (['card', 'text'] as const);

  async function pick() {
    const access = services.saver.type === 'gallery' ? await services.saver.access() : 'full';
    if (access === 'unasked' || access === 'denied') {
      router.navigate({ pathname: '/permission', params: { to: kind } });
    } else if (await drafts.pick(kind)) router.navigate(settingsRouteFor(kind));
  }

  // The words lie over the button, not in it, so that its name is its label alone.
  return (
    <View style={styles.tile}>
      <Tappable
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={detail}
        onPress={pick}
        style={[styles.button, { backgroundColor: palette[fill] }]}
      />
      <View aria-hidden style={styles.face}>
        <View style={styles.icon}>
          {busy ? (
            <ActivityIndicator color={palette[ink]} />
          ) : (
            <Icon color={palette[ink]} size={30} />
          )}
        </View>
        <Label variant="heading" tone={ink} maxFontSizeMultiplier={1.6}>
          {label}
        </Label>
        <Label variant="detail" tone={ink}>
          {busy ? 'Opening…' : detail}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1 },
  button: { position: 'absolute', inset: 0, borderRadius: radius.card },
  face: { padding: space.md, paddingRight: space.xs, pointerEvents: 'none' },
  icon: { height: 70, alignItems: 'flex-start' },
});

import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/constants/space';
import type { Source } from '@/core/model';
import { useOpenFile } from '@/hooks/use-open-file';
import { usePalette } from '@/hooks/use-palette';
import { useSnug } from '@/hooks/use-snug';

const icons = { video: Video, photo: ImageIcon, unreadable: ImageOff };

type Props = { source: Source; outputUri?: string | null; style?: StyleProp<ViewStyle> };

export function Thumbnail({ source, outputUri, style }: Props) {
  const palette = usePalette();
  const { openThumbnail } = useSnug();
  const picture = useOpenFile(source.sourceUri, () => openThumbnail(source, outputUri));
  const Icon = icons[source.kind];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.track }, style]}>
      {picture.status === 'gone' && <Icon color={palette.quiet} size={22} />}
      {picture.status === 'open' && (
        <Image
          source={picture.url}
          accessibilityLabel=""
          // A cached copy on disk would outlive "Clear history".
          cachePolicy="memory"
          autoplay={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
});

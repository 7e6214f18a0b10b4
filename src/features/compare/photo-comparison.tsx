import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { PhotoSource } from '@/core/model';
import { usePalette } from '@/hooks/use-palette';
import { useSnug } from '@/hooks/use-snug';

import { Comparison, type ComparisonProps } from './comparison';
import { useSide, type OpenSide } from './use-side';

export function PhotoComparison({ item, output, onExpand }: ComparisonProps<PhotoSource>) {
  const { files, compressor } = useSnug().services;
  const palette = usePalette();
  const before = useSide(item.sourceUri, async (uri) =>
    (await files.sizeOf(uri)) === null ? null : compressor.openPhoto(item),
  );
  const after = useSide(output.outputUri, (uri) => files.open(uri));

  const shown = (label: string, { url, trouble, onError }: OpenSide) => ({
    trouble,
    // Downscaling stays on: without it Android crashes on a 50 MP photo. The stage asks for the
    // true pixels by laying the image out at their size.
    picture: url && (
      <Image
        source={{ uri: url }}
        accessible
        accessibilityLabel={label}
        contentFit="cover"
        cachePolicy="none"
        autoplay={false}
        loading="eager"
        onError={onError}
        // White, as a JPEG puts behind transparency.
        style={[StyleSheet.absoluteFill, item.hasAlpha && { backgroundColor: palette.onScrim }]}
      />
    ),
  });

  return (
    <Comparison
      item={item}
      onExpand={onExpand}
      before={shown('Original photo', before)}
      after={shown('Compressed photo', after)}
    />
  );
}

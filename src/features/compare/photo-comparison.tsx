import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { PhotoSource } from '@/core/model';
import { usePalette } from '@/hooks/use-palette';
import { useSnug } from '@/hooks/use-snug';

import { Comparison, type ComparisonProps } from './comparison';
import { openShared } from './shared-file';
import { useSide, type OpenSide } from './use-side';

const BLUR_RADIUS = 24;

export function PhotoComparison({ item, output, onExpand }: ComparisonProps<PhotoSource>) {
  const { files, compressor } = useSnug().services;
  const palette = usePalette();
  const before = useSide(item.sourceUri, async (uri) =>
    (await files.sizeOf(uri)) === null ? null : openShared(uri, () => compressor.openPhoto(item)),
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

  // A browser takes seconds over a HEIC.
  const isDecoding = !before.url && !before.trouble && item.mimeType === 'image/heic';
  const standIn = {
    trouble: null,
    label: 'Opening original…',
    picture: after.url && (
      <Image
        source={{ uri: after.url }}
        accessibilityLabel=""
        cachePolicy="none"
        blurRadius={BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
    ),
  };

  return (
    <Comparison
      item={item}
      onExpand={onExpand}
      before={isDecoding ? standIn : shown('Original photo', before)}
      after={shown('Compressed photo', after)}
    />
  );
}

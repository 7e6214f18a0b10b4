import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { deleteIfPresent } from '../store';

/** Past a fade-in. For a shorter video both platforms give the nearest frame. */
const FRAME_AT_MS = 500;
const LONG_EDGE_PX = 480;
const QUALITY = 0.8;

export async function writeThumbnail(video: File, target: File): Promise<void> {
  const frame = await getThumbnailAsync(video.uri, { time: FRAME_AT_MS, quality: QUALITY });
  if (Math.max(frame.width, frame.height) <= LONG_EDGE_PX) return new File(frame.uri).move(target);

  // The frame comes at the video's full size, and the history keeps one for every job.
  const context = ImageManipulator.manipulate(frame.uri);
  try {
    const longEdge = frame.width > frame.height ? 'width' : 'height';
    const image = await context.resize({ [longEdge]: LONG_EDGE_PX }).renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
      .finally(() => image.release());
    await new File(saved.uri).move(target);
  } finally {
    context.release();
    deleteIfPresent(new File(frame.uri));
  }
}

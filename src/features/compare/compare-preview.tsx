import type { ComparisonProps } from './comparison';
import { PhotoComparison } from './photo-comparison';
import { VideoComparison } from './video-comparison';

/** Before and after, filling the space that it is given. Without `onExpand`, it zooms. */
export function ComparePreview({ item, ...rest }: ComparisonProps) {
  return item.kind === 'video' ? (
    <VideoComparison key={rest.output.id} item={item} {...rest} />
  ) : (
    <PhotoComparison key={rest.output.id} item={item} {...rest} />
  );
}

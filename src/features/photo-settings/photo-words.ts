import type { Choices, PhotoSource, Source } from '@/core/model';
import { countOf, formatBytes } from '@/utils/format';
import { sum } from '@/utils/statistics';

type Scope = Choices['targetScope'];

/** What a target has to be under: a batch is refused only when everything already fits. */
export function targetSubject(photos: PhotoSource[], scope: Scope) {
  const sizes = photos.map(({ sourceBytes }) => sourceBytes);
  if (scope === 'together') {
    return { bytes: sum(sizes), subject: 'Together they are only' };
  }
  const subject = photos.length === 1 ? 'This photo is only' : 'The largest is only';
  return { bytes: Math.max(...sizes), subject };
}

export function targetHint(photos: PhotoSource[], scope: Scope, targetBytes: number): string {
  if (scope === 'together') return `About ${formatBytes(targetBytes / photos.length)} a photo.`;
  const fitting = photos.filter(({ sourceBytes }) => sourceBytes <= targetBytes).length;
  if (fitting === 0) return 'Snug aims a little under this.';
  return `${countOf(fitting, 'photo')} already ${fitting === 1 ? 'fits' : 'fit'}.`;
}

export function unreadableNotice(sources: Source[]): string | null {
  const count = sources.filter(({ kind }) => kind === 'unreadable').length;
  return count > 0 ? `${countOf(count, 'file')} could not be read and will be left out.` : null;
}

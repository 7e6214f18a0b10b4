import type { CompressionSettings } from '@/core/model';
import type { Deliverable, SaveReport } from '@/core/outputs';
import { lossesOf, type KeptReason } from '@/core/replace-originals';
import { countOf, formatList } from '@/utils/format';

export function savedWords({ saved, outsideAlbum }: SaveReport, albumName: string | null): string {
  const what = saved.length > 1 ? `${countOf(saved.length, 'photo')} saved` : 'Saved';
  if (albumName === null) return `${what} to your downloads`;
  if (!outsideAlbum) return `${what} to “${albumName}”`;
  return `${what} to your library. Albums need full access.`;
}

export function failedSaveWords({ failed }: SaveReport): string {
  const reasons = [...new Set(failed.map(({ reason }) => reason))];
  return `${countOf(failed.length, 'file')} not saved. ${reasons.join(' ')}`;
}

export function replaceWords(entries: Deliverable[], settings: CompressionSettings) {
  const lost = formatList([...lossesOf(entries, settings), 'full detail']);
  // The picker hands over only the still of a Live Photo, so Snug cannot tell that it was one.
  const live = entries[0]?.item.kind === 'photo' ? ' A Live Photo’s motion goes with it.' : '';
  return entries.length === 1
    ? { title: 'Delete the original?', text: `The saved copy lacks the original’s ${lost}.${live}` }
    : {
        title: `Delete ${entries.length} originals?`,
        text: `The saved copies lack the originals’ ${lost}.${live}`,
      };
}

export const keptWords: Record<KeptReason, string> = {
  'no-id': 'The original was kept: the picker did not say where in your library it is.',
  unverified: 'The original was kept: Snug could not verify the saved copy.',
  refused: 'The original was kept: deleting it was not allowed.',
  'not-found': 'The original was kept: Snug cannot reach it in your library.',
};

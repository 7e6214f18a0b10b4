import type { NoticeProps } from '@/components/notice';
import type { checkStorage } from '@/core/storage-check';
import type { VideoPlan } from '@/core/video-plan';
import { formatBytes } from '@/utils/format';

/** What the user should know before starting. */
export function planNotices(
  plan: VideoPlan,
  storage: ReturnType<typeof checkStorage>,
  refusal: string | null,
): NoticeProps[] {
  if (plan.cannotKeepAudio) {
    const text = 'This device cannot keep this kind of sound. Turn off Keep audio to go on.';
    return [{ kind: 'problem', text }];
  }

  const notices: NoticeProps[] = [];
  if (plan.unreachable) {
    const advice = plan.unreachable.reachableWithoutAudio ? ' Turn audio off to reach it.' : '';
    const reach = plan.noGain
      ? ''
      : ` At best it will be about ${formatBytes(plan.estimatedBytes)}.`;
    notices.push({ kind: 'warning', text: `This target may not be reachable.${reach}${advice}` });
  }
  if (plan.noGain) {
    notices.push({ kind: 'info', text: 'These settings will not make this video any smaller.' });
  }
  if (refusal) notices.push({ kind: 'problem', text: refusal });
  else if (storage === 'short') {
    notices.push({ kind: 'warning', text: 'Not enough storage for a file of this size.' });
  } else if (storage === 'tight') {
    notices.push({ kind: 'warning', text: 'Storage is low, and may run out at the last step.' });
  }
  return notices;
}

import type { Output } from 'mediabunny';

import type { VideoAttempt } from '@/core/ports';
import type { VideoFacts } from '@/core/video-facts';
import type { OpenVideo } from '@/platform/media/video/open-video';

import { addPicture } from './picture-track';
import { addSound } from './sound-track';

export type Transcode = {
  video: OpenVideo;
  source: VideoFacts;
  attempt: VideoAttempt;
  output: Output;
};

/** Sound runs this far ahead of the picture and no further, so that the two are stored close. */
const SOUND_LEAD_S = 3;
/** Each report redraws the screen, on the cores that are encoding. */
const PROGRESS_EVERY_MS = 150;

/** Encodes picture and sound side by side. Together they come to the attempt's size. */
export async function transcode(
  job: Transcode,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const sound = addSound(job);
  const picture = await addPicture(job, () => sound?.expectedBytes() ?? 0);
  await job.output.start();

  // How far each has got; a track that has ended holds nothing up.
  const reachedS = { picture: 0, sound: sound ? 0 : Infinity };
  let reportedMs = -Infinity;
  let wakeSound = () => {};

  function advance(track: keyof typeof reachedS, seconds: number) {
    reachedS[track] = Math.max(reachedS[track], seconds);
    if (track === 'picture') wakeSound();
    if (performance.now() - reportedMs < PROGRESS_EVERY_MS) return;
    reportedMs = performance.now();
    onProgress(Math.min(1, Math.min(reachedS.picture, reachedS.sound) / job.video.durationS));
  }

  async function waitForPicture(seconds: number) {
    advance('sound', seconds);
    while (seconds > reachedS.picture + SOUND_LEAD_S) {
      await new Promise<void>((resolve) => (wakeSound = resolve));
    }
  }

  await Promise.all([
    picture.run((seconds) => advance('picture', seconds)).then(() => advance('picture', Infinity)),
    sound?.run(waitForPicture).then(() => advance('sound', Infinity)),
  ]);
  onProgress(1);
}

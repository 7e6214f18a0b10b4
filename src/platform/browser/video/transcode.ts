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
const PROGRESS_STEP = 0.005;

/** Encodes picture and sound side by side. Together they come to the attempt's size. */
export async function transcode(
  job: Transcode,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const sound = addSound(job);
  const picture = await addPicture(job, () => sound?.expectedBytes() ?? 0);
  await job.output.start();

  let pictureS = 0;
  let reported = 0;
  let wakeSound = () => {};
  const advance = (seconds: number) => {
    pictureS = seconds;
    wakeSound();
    const fraction = Math.min(1, seconds / job.video.durationS);
    if (fraction >= reported + PROGRESS_STEP) onProgress((reported = fraction));
  };
  const waitForPicture = async (seconds: number) => {
    while (seconds > pictureS + SOUND_LEAD_S) {
      await new Promise<void>((resolve) => (wakeSound = resolve));
    }
  };

  await Promise.all([
    picture.run(advance).then(() => advance(Infinity)),
    sound?.run(waitForPicture),
  ]);
}

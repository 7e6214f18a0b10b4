import { openApp } from '../../e2e/support/app';
import type { Driver } from '../../e2e/support/driver';
import type { MediaKind } from '../../src/core/model';
import { LONG_EDGE_PX, QUALITY, type Attempt, type Runner } from './runner';

async function shrink(snug: Driver, source: string, kind: MediaKind): Promise<Attempt> {
  await snug.goHome();
  const refusal = await snug.pick(kind, source);
  if (refusal) return { outcome: 'refused', reason: refusal };

  if (kind === 'video') {
    await snug.choose('Level', 'Strong');
  } else {
    await snug.setQuality(QUALITY);
    await snug.choose(String(LONG_EDGE_PX));
  }
  const failure = await snug.compress();
  if (failure) return { outcome: 'refused', reason: failure };

  const [badge] = await snug.badges();
  const [output] = await snug.latestOutputs();
  if (!output?.outputUri) throw new Error('Result shows an output that the history lacks.');
  const { attempts, note, outputUri } = output;
  return badge === 'Already optimised'
    ? { outcome: 'no-gain', file: await snug.copyOut(outputUri), attempts, note }
    : { outcome: 'smaller', file: await snug.save(), attempts, note };
}

/** The built app in Chromium, through its screens. */
export async function openBrowser(folder: string): Promise<Runner> {
  const { snug, close } = await openApp(folder);
  const crashes: Error[] = [];
  snug.page.on('pageerror', (error) => crashes.push(error));
  return {
    async shrink(source, kind) {
      crashes.length = 0;
      const attempt = await shrink(snug, source, kind);
      if (crashes[0]) throw crashes[0];
      return attempt;
    },
    close,
  };
}

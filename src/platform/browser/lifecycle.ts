import type { Lifecycle } from '@/core/ports';

const PRESENCE = 'open-tab';
/** After a reload, the page before may hold its lock for a moment longer. */
const HANDOVER_MS = 150;

/** Every open tab shares this lock until it closes. */
const present = new Promise<void>((held) => {
  navigator.locks.request(PRESENCE, { mode: 'shared' }, () => new Promise(() => held()));
});

async function isOnlyHolder(): Promise<boolean> {
  await present;
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === PRESENCE).length === 1;
}

export const lifecycle: Lifecycle = {
  // A hidden tab carries on.
  onBackground: () => () => {},

  async isAlone() {
    if (await isOnlyHolder()) return true;
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    return isOnlyHolder();
  },
};

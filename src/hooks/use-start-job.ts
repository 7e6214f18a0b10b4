import { router } from 'expo-router';
import { useState } from 'react';

import { reasonFor } from '@/core/errors';
import type { Choices } from '@/core/model';
import type { Draft } from '@/core/state';

import { useJustAppeared } from './use-just-appeared';
import { useSnug } from './use-snug';

/** `start` opens Progress, and is null while it cannot. A refusal shows until the choices change. */
export function useStartJob(draft: Draft, choices: Choices | null) {
  const { jobs } = useSnug();
  const [refusal, setRefusal] = useState<{ key: string; text: string }>();
  const [hasStarted, setHasStarted] = useState(false);
  const justCameBack = useJustAppeared() && hasStarted;
  const key = JSON.stringify(choices);

  async function start() {
    if (!choices) return;
    setRefusal(undefined);
    await jobs.start(draft, choices).then(
      (started) => {
        if (!started) return;
        setHasStarted(true);
        router.push('/progress');
      },
      (error) => setRefusal({ key, text: reasonFor(error) }),
    );
  }

  return {
    start: choices && !justCameBack ? start : null,
    refusal: refusal?.key === key ? refusal.text : null,
  };
}

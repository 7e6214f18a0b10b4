import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';

import { Button } from '@/components/button';
import { Dialog, type Question } from '@/components/dialog';
import { Label } from '@/components/label';
import { Notice } from '@/components/notice';
import { announce } from '@/components/toasts';
import { reasonFor } from '@/core/errors';
import { useSnug } from '@/hooks/use-snug';
import { formatBytes } from '@/utils/format';

export function ClearHistory() {
  const { clearHistory, services } = useSnug();
  const [question, setQuestion] = useState<Question | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [usedBytes, setUsedBytes] = useState<number | null>(null);
  const [isClearing, setIsClearing] = useState(false);

  useEffect(() => {
    if (!isClearing) services.files.usedBytes().then(setUsedBytes, () => setUsedBytes(null));
  }, [services, isClearing]);

  async function clear() {
    setProblem(null);
    setIsClearing(true);
    await clearHistory().then(
      () => announce('History cleared'),
      (error) => setProblem(reasonFor(error)),
    );
    setIsClearing(false);
  }

  const frees = usedBytes ? `Frees ${formatBytes(usedBytes)}. ` : '';
  return (
    <>
      <Button
        label="Clear history and cached outputs"
        icon={Trash}
        busy={isClearing}
        onPress={() =>
          setQuestion({
            title: 'Clear history?',
            text: 'Compressed files that you have not saved are deleted.',
            yes: 'Clear',
            no: 'Keep',
            onYes: clear,
          })
        }
      />
      <Label variant="caption" tone="quiet" centred>
        {frees}Your originals and saved copies stay.
      </Label>
      {problem && <Notice kind="problem" text={problem} />}
      <Dialog question={question} onClose={() => setQuestion(null)} />
    </>
  );
}

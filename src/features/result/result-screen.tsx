import { useState, type ComponentType } from 'react';

import { Dialog, type Question } from '@/components/dialog';
import type { JobRecord } from '@/core/history';

import { BatchResult } from './batch-result';
import { SingleResult, type PreviewProps } from './single-result';
import { useResultActions } from './use-result-actions';

type Props = {
  record: JobRecord;
  /** The before and after of a single file. */
  Preview: ComponentType<PreviewProps>;
};

export function ResultScreen({ record, Preview }: Props) {
  const [question, setQuestion] = useState<Question | null>(null);
  const actions = useResultActions(record, setQuestion);
  const [only, ...others] = record.entries;
  return (
    <>
      {only && others.length === 0 ? (
        <SingleResult record={record} entry={only} actions={actions} Preview={Preview} />
      ) : (
        <BatchResult record={record} actions={actions} />
      )}
      <Dialog question={question} onClose={() => setQuestion(null)} />
    </>
  );
}

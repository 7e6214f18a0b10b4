import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateFooter } from '@/components/estimate-footer';
import { Notice } from '@/components/notice';
import { QualitySlider } from '@/components/quality-slider';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { TargetField } from '@/components/target-field';
import { TopBar } from '@/components/top-bar';
import { destinations } from '@/constants/destinations';
import { space } from '@/constants/space';
import { neutralChoices, photosOf, type Choices } from '@/core/model';
import { photoNotices } from '@/core/photo-plan';
import type { Draft } from '@/core/state';
import { entryFor, readTarget, type TargetEntry } from '@/core/target-input';
import { goBack } from '@/hooks/navigation';
import { useSnug, useSnugState } from '@/hooks/use-snug';
import { useStartJob } from '@/hooks/use-start-job';
import { countOf, formatBytes, formatSides } from '@/utils/format';
import { sum } from '@/utils/statistics';

import { PhotoGrid } from './photo-grid';
import { targetHint, targetSubject, unreadableNotice } from './photo-words';
import { usePhotoEstimate } from './use-photo-estimate';

const MODES = [
  { value: 'quality', label: 'Quality' },
  { value: 'target', label: 'Target size' },
] as const;

const SCOPES = [
  { value: 'each', label: 'Each photo' },
  { value: 'together', label: 'All together' },
] as const;

const EDGES = [null, 2048, 1280, 800].map((value) => ({ value, label: `${value ?? 'Original'}` }));

const FORMATS = [
  { value: 'jpeg', label: 'JPEG' },
  { value: 'original', label: 'Keep original' },
] as const;

export function PhotoSettingsScreen({ draft }: { draft: Draft }) {
  const { photoAbilities } = useSnug().services.compressor;
  const preferences = useSnugState((state) => state.preferences);
  const [photos] = useState(() => photosOf(draft.sources));
  const isBatch = photos.length > 1;

  const before = draft.choices;
  const [mode, setMode] = useState(
    before?.mode ?? (preferences.defaultMode === 'target' ? 'target' : 'quality'),
  );
  const [quality, setQuality] = useState(before?.quality ?? preferences.defaultPhotoQuality);
  const [maxLongEdgePx, setMaxLongEdgePx] = useState(before?.maxLongEdgePx ?? null);
  const [targetScope, setTargetScope] = useState(before?.targetScope ?? 'each');
  const [outputFormat, setOutputFormat] = useState(before?.outputFormat ?? 'jpeg');
  // A size for one photo is no use for fifty, so each scope keeps its own.
  const [entries, setEntries] = useState<Record<Choices['targetScope'], TargetEntry>>({
    each: { text: '', unit: 'KB' },
    together: { text: '', unit: 'MB' },
    ...(before?.targetBytes && { [before.targetScope]: entryFor(before.targetBytes) }),
  });

  const target = readTarget(entries[targetScope], targetSubject(photos, targetScope));
  const common = { ...neutralChoices, outputFormat };
  const atTarget: Choices | null =
    target.bytes === null
      ? null
      : { ...common, mode: 'target', targetBytes: target.bytes, targetScope };
  const choices: Choices | null =
    mode === 'target' ? atTarget : { ...common, mode: 'quality', quality, maxLongEdgePx };
  const { start, refusal } = useStartJob(draft, choices);
  const estimate = usePhotoEstimate(photos, choices);

  const totalBytes = sum(draft.sources.map(({ sourceBytes }) => sourceBytes));
  const title = `${countOf(draft.sources.length, 'photo')} · ${formatBytes(totalBytes)}`;
  const unreadable = unreadableNotice(draft.sources);
  // The first stays in view; pinning them all would leave a small phone no room for the controls.
  const changes = (choices ? photoNotices(photos, choices, photoAbilities) : []).map((text) => ({
    kind: 'info' as const,
    text,
  }));

  return (
    <Screen
      ruled
      header={<TopBar title={title} leave="Back" onLeave={goBack} />}
      footer={
        <EstimateFooter
          notices={[
            ...changes.slice(0, 1),
            ...(refusal ? [{ kind: 'problem' as const, text: refusal }] : []),
          ]}
          placeholder={choices && !estimate.failed ? 'Estimating…' : 'No estimate yet'}
          caption={
            !estimate.trial ? '' : isBatch ? 'for the first photo' : formatSides(estimate.trial)
          }
          stale={!estimate.isFresh}
          bytes={{
            original: photos[0]?.sourceBytes ?? 1,
            estimate: estimate.trial?.bytes ?? null,
            target: targetScope === 'each' ? (choices?.targetBytes ?? null) : null,
          }}
          onCompress={start}
        />
      }>
      <PhotoGrid sources={draft.sources} />
      {unreadable && <Notice kind="warning" text={unreadable} />}
      <Segmented label="Mode" segments={MODES} value={mode} onChange={setMode} />
      <View style={[styles.panel, isBatch && styles.batchPanel]}>
        {mode === 'target' ? (
          <>
            {isBatch && (
              <Segmented
                label="Apply the size to"
                segments={SCOPES}
                value={targetScope}
                onChange={setTargetScope}
              />
            )}
            <TargetField
              entry={entries[targetScope]}
              onChange={(entry) => setEntries({ ...entries, [targetScope]: entry })}
              reading={target}
              hint={targetHint(photos, targetScope, target.bytes ?? 0)}
              destinations={targetScope === 'each' ? destinations.photo : destinations.message}
            />
          </>
        ) : (
          <>
            <QualitySlider value={quality} onChange={setQuality} />
            <Section title="Long edge, in pixels">
              <Segmented
                label="Long edge"
                segments={EDGES}
                value={maxLongEdgePx}
                onChange={setMaxLongEdgePx}
              />
            </Section>
          </>
        )}
      </View>
      <Section title="Format">
        <Segmented
          label="Format"
          segments={FORMATS}
          value={outputFormat}
          onChange={setOutputFormat}
        />
      </Section>
      {changes.slice(1).map((notice) => (
        <Notice key={notice.text} {...notice} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Both modes take the same room, so that what is under them stays put.
  panel: { minHeight: 194, gap: space.md },
  batchPanel: { minHeight: 234 },
});

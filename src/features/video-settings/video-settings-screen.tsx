import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { EstimateFooter } from '@/components/estimate-footer';
import { Label } from '@/components/label';
import { MediaRow } from '@/components/media-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { TargetField } from '@/components/target-field';
import { Thumbnail } from '@/components/thumbnail';
import { ToggleRow } from '@/components/toggle-row';
import { TopBar } from '@/components/top-bar';
import { destinations } from '@/constants/destinations';
import { videoModes } from '@/constants/levels';
import { space } from '@/constants/space';
import { neutralChoices, type Choices, type VideoLevel, type VideoSource } from '@/core/model';
import type { Draft } from '@/core/state';
import { checkStorage } from '@/core/storage-check';
import { entryFor, readTarget, type TargetEntry } from '@/core/target-input';
import { shortSide } from '@/core/video-picture';
import { planVideo } from '@/core/video-plan';
import { goBack } from '@/hooks/navigation';
import { useFocusedValue } from '@/hooks/use-focused-value';
import { useSnug, useSnugState } from '@/hooks/use-snug';
import { useStartJob } from '@/hooks/use-start-job';
import { formatBytes, formatDuration, formatSides, percentSaved } from '@/utils/format';

import { LevelList } from './level-list';
import { planNotices } from './plan-notices';

const CAPS = [
  { value: null, label: 'Original' },
  { value: 1080, label: '1080p' },
  { value: 720, label: '720p' },
  { value: 480, label: '480p' },
] as const;

export function VideoSettingsScreen({ draft }: { draft: Draft }) {
  const source = draft.sources[0] as VideoSource;
  const { compressor, files } = useSnug().services;
  const abilities = compressor.videoAbilities;
  const limits = useSnugState((state) => state.limits);
  const preferences = useSnugState((state) => state.preferences);
  const freeBytes = useFocusedValue(files.freeBytes);

  const before = draft.choices;
  const [mode, setMode] = useState(before?.mode ?? preferences.defaultMode);
  const [level, setLevel] = useState(before?.level ?? preferences.defaultVideoLevel);
  const [entry, setEntry] = useState<TargetEntry>(
    before?.targetBytes ? entryFor(before.targetBytes) : { text: '', unit: 'MB' },
  );
  const [maxHeightP, setMaxHeightP] = useState(before?.maxHeightP ?? null);
  const [keepAudio, setKeepAudio] = useState(before?.keepAudio ?? true);

  const target = readTarget(entry, { bytes: source.sourceBytes, subject: 'This video is only' });
  const common = { ...neutralChoices, maxHeightP, keepAudio };
  const atLevel = (value: VideoLevel): Choices => ({ ...common, mode: 'level', level: value });
  const atTarget: Choices | null =
    target.bytes === null ? null : { ...common, mode: 'target', targetBytes: target.bytes };
  const choices = mode === 'target' ? atTarget : atLevel(level);
  const planFor = (chosen: Choices) => planVideo(source, chosen, abilities, limits);
  const plan = choices && planFor(choices);
  const { start, refusal } = useStartJob(draft, choices);

  const storage = checkStorage(
    plan?.estimatedBytes ?? 0,
    freeBytes ?? Infinity,
    abilities.workingCopies,
  );
  // A plan that cannot beat the source hands the source back.
  const estimate = Math.min(plan?.estimatedBytes ?? 0, source.sourceBytes);
  const saving = `${percentSaved(source.sourceBytes, estimate)}%\u00a0smaller`;

  return (
    <Screen
      ruled
      header={<TopBar title="Video" leave="Back" onLeave={goBack} />}
      footer={
        <EstimateFooter
          notices={plan ? planNotices(plan, storage, refusal) : []}
          placeholder="No estimate yet"
          caption={plan && !plan.noGain ? `${shortSide(plan.attempt)}p · ${saving}` : ''}
          stale={!plan}
          bytes={{
            original: source.sourceBytes,
            estimate: plan && estimate,
            target: choices?.targetBytes ?? null,
          }}
          onCompress={plan?.cannotKeepAudio ? null : start}
        />
      }>
      <Card style={styles.source}>
        <MediaRow
          picture={<Thumbnail source={source} style={styles.picture} />}
          name={source.fileName}>
          <Label variant="detail" tone="quiet">
            {formatDuration(source.durationMs)} · {formatSides(source)}
          </Label>
          <Label variant="detail" tone="quiet">
            {formatBytes(source.sourceBytes)}
            {freeBytes !== undefined && ` · ${formatBytes(freeBytes)} free`}
          </Label>
        </MediaRow>
      </Card>
      <Segmented label="Mode" segments={videoModes} value={mode} onChange={setMode} />
      <View style={styles.panel}>
        {mode === 'target' ? (
          <TargetField
            entry={entry}
            onChange={setEntry}
            reading={target}
            hint="Snug aims a little under this."
            destinations={destinations.message}
          />
        ) : (
          <LevelList
            value={level}
            onChange={setLevel}
            bytesAt={(value) =>
              Math.min(planFor(atLevel(value)).estimatedBytes, source.sourceBytes)
            }
          />
        )}
      </View>
      <Section title="Resolution, at most">
        <Segmented label="Resolution" segments={CAPS} value={maxHeightP} onChange={setMaxHeightP} />
      </Section>
      <ToggleRow
        label="Keep audio"
        detail={source.audio ? undefined : 'This video has no sound.'}
        value={keepAudio}
        onChange={setKeepAudio}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: { padding: space.sm },
  picture: { width: 76, height: 68 },
  // Both modes take the same room, so that what is under them stays put.
  panel: { minHeight: 174 },
});

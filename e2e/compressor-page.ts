/** Runs in Chromium: the shared `Compressor` checks on the browser's engines. */
import { files, holdPicked } from '../src/platform/browser/files';
import { photoEngine } from '../src/platform/browser/photo/engine';
import { videoEngine } from '../src/platform/browser/video/engine';
import { compressorChecks } from '../src/testing/compressor-checks';

const runCheck = (name: string) =>
  compressorChecks[name]!({
    compressor: { ...videoEngine, ...photoEngine },
    files,
    async pick(sample) {
      const file = new File([await (await fetch(sample)).blob()], sample);
      const uri = `${sample}/source`;
      holdPicked(uri, file);
      await files.retain(uri);
      return { uri, fileName: sample, bytes: file.size, assetId: null };
    },
  });

Object.assign(window, { runCheck });

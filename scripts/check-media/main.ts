import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { markdownTable } from '../../e2e/support/table';
import { mediaKind } from '../../src/core/model';
import { openBrowser } from './browser';
import { outcomeFault } from './exceptions';
import type { Platform, Runner } from './runner';
import { faultsAmong } from './verdict';
import { verifyPhoto } from './verify-photo';
import { verifyVideo } from './verify-video';

const USAGE = 'Usage: npm run check:media -- FOLDER [--phone] [--only TEXT] [--keep DIR]';

const entry = v.object({ file: v.string(), kind: mediaKind, durationMs: v.nullish(v.number()) });
type Entry = v.InferOutput<typeof entry>;

const kilobytes = (file: string) => Math.round(statSync(file).size / 1000);

async function check(source: Entry, runner: Runner, platform: Platform, keepIn?: string) {
  const original = readFileSync(source.file);
  const attempt = await runner.shrink(source.file, source.kind);
  const faults = faultsAmong([
    !original.equals(readFileSync(source.file)) && 'the original was changed',
    await outcomeFault(source, attempt, platform),
  ]);
  if (attempt.outcome === 'refused') return { figures: {}, faults, remark: `"${attempt.reason}"` };

  if (keepIn) {
    mkdirSync(path.join(keepIn, platform), { recursive: true });
    copyFileSync(attempt.file, path.join(keepIn, platform, path.basename(attempt.file)));
  }
  const verdict = await (source.kind === 'video' ? verifyVideo : verifyPhoto)(source.file, attempt);
  return {
    figures: {
      KB: `${kilobytes(source.file)} → ${kilobytes(attempt.file)}`,
      ...verdict.figures,
      Encodes: attempt.attempts,
    },
    faults: [...faults, ...verdict.faults],
    remark: attempt.outcome === 'no-gain' ? 'Already optimised' : attempt.note,
  };
}

/** Prints a table for each kind, and returns how many files failed. */
async function checkAll(sources: Entry[], platform: Platform, keepIn?: string): Promise<number> {
  const folder = mkdtempSync(path.join(tmpdir(), 'snug-check-'));
  const runner =
    platform === 'browser'
      ? await openBrowser(folder)
      : await (await import('./phone')).openPhone(platform, folder);
  let failures = 0;

  for (const kind of new Set(sources.map((source) => source.kind))) {
    const rows = [];
    const remarks = [];
    for (const source of sources.filter((each) => each.kind === kind)) {
      const name = path.basename(source.file);
      const { figures, faults, remark } = await check(source, runner, platform, keepIn).catch(
        (error: Error) => ({ figures: {}, faults: [error.message.split('\n')[0]], remark: null }),
      );
      if (faults.length) failures++;
      const refused = 'KB' in figures ? 'ok' : 'refused';
      rows.push({ File: name, Verdict: faults.length ? 'FAILED' : refused, ...figures });
      const said = faultsAmong([...faults.map((fault) => `**${fault}**`), remark]);
      if (said.length) remarks.push(`- ${name}: ${said.join('; ')}`);
      process.stderr.write(faults.length ? 'F' : '.');
    }
    console.log(`\n\n## ${platform}: ${kind}\n\n${markdownTable(rows)}\n\n${remarks.join('\n')}`);
  }
  await runner.close();
  rmSync(folder, { recursive: true });
  return failures;
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { phone: { type: 'boolean' }, only: { type: 'string' }, keep: { type: 'string' } },
  });
  const [folder] = positionals;
  if (!folder) throw new Error(USAGE);
  const manifest = JSON.parse(readFileSync(path.join(folder, 'manifest.json'), 'utf8'));
  const sources = v
    .parse(v.array(entry), manifest)
    .filter(({ file }) => file.includes(values.only ?? ''))
    .map((source) => ({ ...source, file: path.resolve(folder, source.file) }));
  if (!sources.length) throw new Error('No file in the manifest matches.');

  const platforms: Platform[] = values.phone ? ['ios', 'android'] : ['browser'];
  let failures = 0;
  for (const platform of platforms) failures += await checkAll(sources, platform, values.keep);
  const total = sources.length * platforms.length;
  console.log(`\n${total - failures} of ${total} passed.`);
  process.exitCode = failures ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});

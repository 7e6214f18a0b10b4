import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import type { MediaKind, Output } from '../../src/core/model';
import { downloadStored, listStoredFiles, readHistory } from './storage';

const BADGE = /Target met|Closest reachable|Already optimised|Already fits|Compressed/;
const JOB_TIMEOUT_MS = 600_000;

/** A path, or content under a name that no file system needs to accept. */
export type Pickable = string[] | { name: string; mimeType: string; buffer: Buffer }[];

/** Uses the app as a person does: by the names that a screen reader speaks. */
export class Driver {
  /** The page's context needs a `baseURL`. */
  constructor(
    readonly page: Page,
    private readonly downloadsFolder: string,
  ) {}

  button(name: string, within: Page | Locator = this.page): Locator {
    return within.getByRole('button', { name, exact: true });
  }

  /** Screens lower in the stack stay mounted, so only what shows counts. */
  shown(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async goHome(): Promise<void> {
    await this.page.goto('/');
    await this.button('Video').waitFor();
  }

  /** Answers the system's file chooser and waits for nothing. */
  async answerPicker(kind: MediaKind, files: string | Pickable): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.button(kind === 'video' ? 'Video' : 'Photos').click(),
    ]);
    await chooser.setFiles(files);
  }

  /** From Home. Null once the settings show, or else the reason for the refusal. */
  async pick(kind: MediaKind, files: string | Pickable): Promise<string | null> {
    await this.answerPicker(kind, files);
    const compress = this.button('Compress');
    await compress.or(this.shown('problem')).first().waitFor({ timeout: JOB_TIMEOUT_MS });
    return (await compress.isVisible()) ? null : this.problem();
  }

  /** Taps radio buttons in order: `choose('Level', 'Strong', '720p')`. */
  async choose(...names: string[]): Promise<void> {
    for (const name of names) await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async setTarget(amount: number | string, unit: 'MB' | 'KB'): Promise<void> {
    await this.choose('Target size', unit);
    await this.shown('target-input').fill(String(amount));
  }

  async setQuality(quality: number): Promise<void> {
    await this.choose('Quality');
    const slider = this.page.getByRole('slider', { name: 'Quality' });
    const value = async () => Number(await slider.getAttribute('aria-valuenow'));
    for (let presses = 0; (await value()) !== quality; presses++) {
      if (presses > 100) throw new Error(`The Quality slider does not stop at ${quality}.`);
      await slider.press((await value()) < quality ? 'ArrowRight' : 'ArrowLeft');
    }
  }

  async setKeepAudio(keep: boolean): Promise<void> {
    await this.page.getByRole('switch', { name: 'Keep audio' }).setChecked(keep);
  }

  estimate(): Promise<string> {
    return this.shown('estimate').innerText();
  }

  /** The first error or refusal on screen, if any. */
  async problem(): Promise<string | null> {
    return (await this.shown('problem').allInnerTexts())[0] ?? null;
  }

  /** Taps Compress. Null on a Result without problems, or else the first problem. */
  async compress(): Promise<string | null> {
    // A warning that showed before the tap does not end the job.
    const warnings = await this.shown('problem').count();
    if (warnings && (await this.button('Compress').isDisabled())) return this.problem();
    await this.button('Compress').click();
    const refusal = this.shown('problem').nth(warnings);
    await this.shown('result-item').or(refusal).first().waitFor({ timeout: JOB_TIMEOUT_MS });
    return (await refusal.isVisible()) ? refusal.innerText() : this.problem();
  }

  /** One for each item on Result; null for an item that failed. */
  async badges(): Promise<(string | null)[]> {
    const texts = await this.shown('result-item').allInnerTexts();
    return texts.map((text) => BADGE.exec(text)?.[0] ?? null);
  }

  /** Saves one item of Result. The path ends in the name that the browser was given. */
  save(index = 0): Promise<string> {
    return this.download(() => this.button('Save', this.shown('result-item').nth(index)).click());
  }

  /** Saves a batch and unpacks the zip. The paths end in the names inside it, in their order. */
  async saveAll(): Promise<string[]> {
    const zip = await this.download(() => this.button('Save all').click());
    return Object.entries(unzipSync(readFileSync(zip))).map(([name, content]) => {
      if (name !== path.basename(name)) throw new Error(`The zip holds a path: ${name}`);
      const file = this.newPath(name);
      writeFileSync(file, content);
      return file;
    });
  }

  storedFiles() {
    return listStoredFiles(this.page);
  }

  history() {
    return readHistory(this.page);
  }

  /** The records of the newest job's outputs, in the order of its items. */
  async latestOutputs(): Promise<Output[]> {
    const { jobs, outputs } = await this.history();
    const [latest] = jobs.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    return latest?.itemIds.flatMap((id) => outputs.filter(({ itemId }) => itemId === id)) ?? [];
  }

  /** Fetches a file from the app's store, for those that can be shared but not saved. */
  copyOut(storedUri: string): Promise<string> {
    return this.download(() => downloadStored(this.page, storedUri));
  }

  private async download(start: () => Promise<void>): Promise<string> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), start()]);
    const file = this.newPath(download.suggestedFilename());
    await download.saveAs(file);
    return file;
  }

  /** In a folder of its own, so that equal names never overwrite each other. */
  newPath(name: string): string {
    mkdirSync(this.downloadsFolder, { recursive: true });
    return path.join(mkdtempSync(this.downloadsFolder + path.sep), name);
  }
}

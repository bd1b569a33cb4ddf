import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { ExportFile } from '@rdt/core';

import type { Service } from './service';

interface LogEntry {
  trigger?: string;
  score?: number;
  /** One of the chips behind the time in the sheet's header, such as "30 min ago". */
  when?: string;
  /** Any other chips to tap, by name. */
  chips?: string[];
  recovery?: number;
  note?: string;
}

export interface Upload {
  name: string;
  buffer: Buffer;
}

/** Uses the app as an owner does, finding controls by their names. */
export class Owner {
  readonly email = `${randomUUID()}@example.com`;
  taps = 0;

  constructor(
    readonly page: Page,
    private readonly service: Service,
  ) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  /** Text on show. Hidden screens stay mounted, so plain `getByText` finds theirs too. */
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  sheet = () => this.page.getByRole('dialog', { name: 'Quick reaction' });

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.button(name).click();
      this.taps++;
    }
  }

  async open(screen: string) {
    await this.tap('Open menu');
    const menu = this.page.getByRole('navigation');
    await menu.getByRole('button', { name: screen, exact: true }).click();
    await expect(menu).toBeHidden();
  }

  /** From the welcome step. */
  async signIn(email = this.email) {
    await this.tap('Get started');
    await this.field('E-mail').fill(email);
    await this.tap('Send code');
    await this.field('6-digit code').fill(await this.service.takeCode(email));
    await this.tap('Sign in');
    await expect(this.field('6-digit code')).toBeHidden();
  }

  /** From a fresh install to the first-dog step. */
  async arrive() {
    await this.page.goto(this.service.url);
    await this.signIn();
  }

  /** On an open dog form. */
  async saveDog(name: string, triggers: string[] = []) {
    await this.field('Name').fill(name);
    await this.tap(...triggers, 'Save');
    await expect(this.field('Name')).toBeHidden();
  }

  /** From a fresh install to Home. */
  async onboard(name = 'Biscuit', triggers: string[] = []) {
    await this.arrive();
    await this.saveDog(name, triggers);
    await expect(this.button('Log reaction')).toBeVisible();
    this.taps = 0;
  }

  async addDog(name: string, triggers: string[] = []) {
    await this.tap(/, switch dog$/, 'Add a dog');
    await this.saveDog(name, triggers);
    await expect(this.button(`${name}, switch dog`)).toBeVisible();
  }

  /** Picks a file for "Restore from export", at the first-dog step or from a screen with the menu. */
  async pickExport(file: ExportFile | Upload) {
    const restore = this.button('Restore from export');
    await expect(restore.or(this.button('Open menu')).first()).toBeVisible();
    if (!(await restore.isVisible())) await this.open('Settings');
    const chooser = this.page.waitForEvent('filechooser');
    await restore.click();
    const upload =
      'buffer' in file ? file : { name: 'log.json', buffer: Buffer.from(JSON.stringify(file)) };
    await (await chooser).setFiles({ ...upload, mimeType: 'application/octet-stream' });
  }

  /** Ends on Home, with the file's first dog active. */
  async restore(file: ExportFile | Upload) {
    await this.pickExport(file);
    await expect(this.button('Log reaction')).toBeVisible({ timeout: 80_000 });
    await expect(this.text(/^(Restored |Nothing new)/)).toBeVisible();
    await this.page.getByRole('status').getByRole('button', { name: 'Close' }).click();
    this.taps = 0;
  }

  async switchTo(name: string) {
    await this.tap(/, switch dog$/, name);
  }

  /** Fills in an open sheet. */
  async fillSheet({ trigger, score, when, chips = [], recovery, note }: LogEntry) {
    if (trigger) await this.tap(trigger);
    if (score) await this.tap(new RegExp(`^Score ${score}:`));
    if (when) await this.tap(/^When: /, when);
    await this.tap(...chips);
    if (recovery !== undefined) await this.field('Recovery minutes').fill(String(recovery));
    if (note) await this.field('Note').fill(note);
  }

  /** From Home, or with `from` = "Reaction!" from a walk. */
  async log(entry: LogEntry = {}, from = 'Log reaction') {
    await this.tap(from);
    await this.fillSheet(entry);
    await this.tap('Save');
    await expect(this.sheet()).toBeHidden();
  }

  /** Moves the phone's clock. It keeps running from there. */
  async setTime(time: string) {
    await this.page.clock.setSystemTime(new Date(time));
  }

  async returnToApp() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}

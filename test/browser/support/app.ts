import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
/** A string must be the whole name. */
type Name = string | RegExp;

export class App {
  constructor(readonly page: Page) {}

  /** The sheet or the screen that is in front. */
  get front(): Locator {
    const { page } = this;
    return page.getByRole('main').or(page.getByRole('dialog')).or(this.alert()).last();
  }

  role = (role: Role, name: Name) => this.front.getByRole(role, { name, exact: true });
  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  text = (text: Name) => this.front.getByText(text, { exact: true }).filter({ visible: true });
  sheet = (name: Name) => this.page.getByRole('dialog', { name, exact: true });
  alert = () => this.page.getByRole('alertdialog');

  async tap(...buttons: Name[]) {
    for (const name of buttons) await this.button(name).click();
  }

  /** Taps a button of the system's alert. */
  async answer(name: string) {
    await this.alert().getByRole('button', { name, exact: true }).click();
  }

  /** Saves each file that the share sheet offers, by name, and leaves the sheet open. */
  async saveSharedFiles(): Promise<Record<string, Buffer>> {
    const sheet = this.sheet('Share');
    await expect(sheet).toBeVisible({ timeout: 120_000 });
    const saved: Record<string, Buffer> = {};
    for (const link of await sheet.getByRole('link').all()) {
      const [download] = await Promise.all([this.page.waitForEvent('download'), link.click()]);
      saved[await link.innerText()] = await readFile(await download.path());
    }
    return saved;
  }
}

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

  async tick(...checkboxes: Name[]) {
    for (const name of checkboxes) await this.role('checkbox', name).click();
  }

  /** Types where the app has put the focus, which must be this field: no tap is needed. */
  async type(field: Name, keys: string) {
    await expect(this.field(field)).toBeFocused();
    // react-native-web selects a field's text from a timer after the focus, which must run first.
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await this.page.keyboard.type(keys);
  }

  choose = (radio: Name) => this.role('radio', radio).click();
  showTab = (name: string) => this.role('tab', name).click();

  /** One person's chip in a group of them, such as "Paid by". */
  person = (group: string, name: string) =>
    this.role('radiogroup', group).getByRole('radio', { name });

  /** Picks a person or Everyone, then taps lines. */
  async paint(name: string, ...lines: string[]) {
    await this.person('Assign to', name).click();
    await this.tick(...lines.map((line) => new RegExp(line)));
  }

  /** Taps a sheet's button, and waits until the sheet has closed. */
  async finish(button: Name = 'Save') {
    await this.tap(button);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  reconciliation = () => this.front.getByTestId('reconciliation');
  plan = () => this.role('list', 'Transfer plan').getByRole('listitem');

  /** The editor's lines from the top, as a screen reader says them: "Soup Ana and Ben". */
  async expectLines(...names: string[]) {
    const rows = names.map((name) => this.button(name).or(this.role('checkbox', name)));
    for (const row of rows) await expect(row).toBeVisible();
    await expect(this.front.getByTestId('line')).toHaveCount(rows.length);
    // The list reuses its rows, so their order in the page means nothing.
    const areInOrder = async () => {
      const tops = await Promise.all(rows.map(async (row) => (await row.boundingBox())!.y));
      return tops.slice(1).every((top, above) => top > tops[above]!);
    };
    await expect.poll(areInOrder).toBe(true);
  }

  /** The nets on Balances, whose totals row must be net 0. */
  async expectNets(nets: Record<string, string>) {
    await this.showTab('Balances');
    for (const [name, net] of Object.entries(nets)) {
      await expect(this.front.getByRole('button', { name: `${name} ${net} Paid` })).toBeVisible();
    }
    await expect(this.front.getByTestId('balance-totals')).toHaveText(/^Total\s*0(\.0+)?\s*Paid/);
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

import type { Receipt } from '@tallyslip/core';
import { line, receipt } from '../../support/ledgers';
import type { App } from './app';
import { sampleBytes, withSource, type Phone } from './phone';

export const EVERYONE = ['ana', 'ben', 'cy'];

export const item = (description: string, amountMinor: number, ...personIds: string[]) =>
  line(amountMinor, personIds, { description });

export const reviewed = (fields: Parameters<typeof receipt>[0]) =>
  receipt({ reviewState: 'reviewed', ...fields });

/** Ana paid 30.00 for all three, unless told otherwise. */
export const pizza = (fields: Partial<Receipt> = {}) =>
  reviewed({ merchant: 'Pizzeria', lines: [item('Pizza', 3000, ...EVERYONE)], ...fields });

/** Ana had 6.00 and Ben 4.00. Ana paid. */
export const lunch = (fields: Partial<Receipt> = {}) =>
  receipt({ lines: [item('Soup', 600, 'ana'), item('Salad', 400, 'ben')], ...fields });

export const photographed = (one: Receipt, file = 'dinner.jpg') =>
  withSource(one, sampleBytes(file));

/** From the overview. Without bytes, the name is a sample's. */
export async function addFile(app: App, phone: Phone, name: string, bytes?: Uint8Array) {
  phone.willPick(name, bytes);
  await app.tap('Add receipt', /^Files/);
}

/** Makes the editor throw as it draws, by way of its date picker. */
export async function crashEditor(app: App) {
  await app.page.evaluate(() => {
    window.tallyslip.services.DatePicker = () => {
      throw new Error('broken on purpose');
    };
  });
  await app.tap(/^Date/);
}

/** The app's first try at opening the database fails, on every start from now on. */
export const breakDatabase = (app: App) =>
  app.page.addInitScript(() => {
    Object.defineProperty(window, 'tallyslip', {
      configurable: true,
      set(value: Window['tallyslip']) {
        Object.defineProperty(window, 'tallyslip', { value });
        const { openRepository } = value.services;
        value.services.openRepository = async () => {
          value.services.openRepository = openRepository;
          throw new Error('disk I/O error');
        };
      },
    });
  });

import { currencyOf } from '@tallyslip/core';
import { HOTEL } from '../../dev/samples/receipts';
import { adjustment, finalized, ledger, line, peopleNamed } from '../support/ledgers';
import type { App } from './support/app';
import { audit, axeViolations } from './support/audit';
import {
  addFile,
  breakDatabase,
  crashEditor,
  item,
  lunch,
  photographed,
  pizza,
} from './support/scenes';
import { expect, test } from './support/test';

async function visit(app: App, button: string | RegExp, text: string) {
  await app.tap(button);
  await audit(app, text);
}

test('axe can judge contrast on a screen, in a list and on a sheet', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([pizza()]));
  const expectFaintFound = async (text: string) => {
    await app.text(text).hover();
    await app.text(text).evaluate(({ style }) => (style.color = 'silver'));
    expect(await axeViolations(app)).toContainEqual(
      expect.stringMatching(new RegExp(`^color-contrast.*>${text}<`, 's')),
    );
  };

  await expectFaintFound('Several');
  await expectFaintFound('Pizza');
  await app.tap(/^Edit Pizza/);
  await expectFaintFound('Refund line');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('a first settlement', async ({ phone, app }) => {
      await phone.start();
      await audit(app, 'No settlements yet');
      await visit(app, 'Create settlement', 'Euro');
      await visit(app, 'Create', 'Enter a title');
      await app.field('Title').fill('Porto');
      await visit(app, 'Create', 'Who is splitting?');
      await app.showTab('Balances');
      await audit(app, 'No balances yet');
      await app.showTab('Receipts');
      await audit(app, 'No receipts yet');
      await visit(app, 'Finalize', 'Not ready to finalize');
      await visit(app, 'Add a receipt', 'Take a photo');
      await phone.set({ cameraDenied: true });
      await visit(app, /^Camera/, 'Open Settings');
      await visit(app, /^Manual/, 'No lines yet');
      await visit(app, 'Add the people first', 'Add people');
    });

    test('the list, About and the notices', async ({ phone, app }) => {
      await phone.start([finalized(ledger([pizza()])), ledger([], { title: 'Porto', people: [] })]);
      await audit(app, 'Porto');
      await visit(app, 'Delete Porto', 'cannot be undone');
      await app.answer('Cancel');
      await visit(app, 'About', 'not advice');
      await visit(app, 'Open-source notices', 'MIT');
    });

    test('a draft’s tabs and sheets', async ({ phone, app }) => {
      await phone.startAtSettlement(
        ledger([pizza()], { people: peopleNamed('Ana', 'Ben', 'Cy', 'Dee') }),
      );
      await audit(app, 'Pizzeria');
      await visit(app, 'Edit settlement', 'cannot change');
      await app.tap('Back');
      await app.showTab('People');
      await audit(app, 'Dee has no share');
      await visit(app, 'Dee', 'Edit person');
      await app.finish('Close');
      await visit(app, 'Finalize', 'Has anyone been forgotten?');
      await visit(app, /^Dee/, 'Which did Dee share?');
      await app.finish('Close');

      await app.showTab('Balances');
      await visit(app, /^Ben/, 'R1 Pizzeria');
      await app.tap('Record a repayment');
      await app.person('From', 'Ben').click();
      await visit(app, 'Save', 'Choose another person');
      await app.person('To', 'Ana').click();
      await app.field('Amount').fill('5');
      await visit(app, 'Save', 'Already paid back');
      await visit(app, /^R2 Repayment/, 'Delete repayment');
      await app.finish('Close');
      await visit(app, 'Export', 'Finalize to export');
    });

    test('the editor and its sheets', async ({ phone, app }) => {
      const lines = [item('Soup', 600, 'ana', 'ben'), line(400, [], { doubtful: true })];
      const adjustments = [adjustment('tip', 200)];
      await phone.startAtReceipt(
        ledger([photographed(lunch({ lines, adjustments, printedTotalMinor: 1000 }))]),
      );
      await app.front.getByTestId('preview').waitFor();
      await audit(app, 'Tip added after printing');
      await app.tap(/Make the total/);
      await app.paint('Everyone');
      await audit(app, 'Adds up');

      for (const [button, title, close] of [
        ['Leave someone out', 'Who is “Everyone”?', 'Close'],
        ['Several', 'Who paid?', 'Close'],
        ['Receipt options', 'Delete receipt', 'Close'],
        [/^Date/, 'Choose a date', 'Cancel'],
        ['Reorder', 'Reorder lines', 'Done'],
      ] as const) {
        await visit(app, button, title);
        await app.finish(close);
      }
    });

    test('the line and adjustment sheets, in each mode', async ({ phone, app }) => {
      await phone.startAtReceipt(ledger([pizza()]));
      for (const [button, title, modes] of [
        [/^Edit Pizza/, 'Edit line', ['Weights', 'Amounts']],
        ['Tip', 'Add tip', [/^18%/, 'Custom', 'Only these lines']],
      ] as const) {
        await visit(app, button, title);
        for (const mode of modes) {
          await app.choose(mode);
          await audit(app, title);
        }
        await app.tap('Close');
        await app.answer('Discard');
      }
    });

    test('a foreign receipt, and reading a PDF', async ({ phone, app }) => {
      await phone.startAtSettlement(ledger([lunch({ foreign: currencyOf('CHF') })]));
      await visit(app, /Café/, 'Is this receipt in CHF?');
      await visit(app, 'Enter amount charged', 'What did 10.00 CHF cost?');
      await app.field('Amount charged').fill('11');
      await visit(app, 'Convert', 'charged as');
      await app.tap('Receipt options');
      await visit(app, /^Paid in another currency/, 'Euro');
      await app.tap('Back', 'Mark reviewed');

      const release = await phone.holdReading();
      await addFile(app, phone, HOTEL.file);
      await audit(app, 'Reading text…');
      await release();
      await audit(app, '1 of 2');
      await visit(app, /^Edit Lakeview/, 'Edit line');
    });

    test('a finalized settlement and its export', async ({ phone, app }) => {
      await phone.startAtSettlement(finalized(ledger([pizza()])));
      await visit(app, /Pizzeria/, 'This settlement is finalized');
      await visit(app, /Pizza, 30\.00/, 'Shares of 30.00');
      await app.finish('Close');
      await app.tap('Back');
      await visit(app, 'Reopen', 'Already paid');
      await app.finish('Cancel');
      await visit(app, 'Export', 'Generate');
      await visit(app, 'Generate', '.json');
    });

    test('trouble', async ({ phone, app }) => {
      await phone.startAtReceipt(ledger([pizza()]));
      await crashEditor(app);
      await audit(app, 'ran into a problem');
      await breakDatabase(app);
      await phone.open();
      await audit(app, 'could not be opened');
    });
  });
}

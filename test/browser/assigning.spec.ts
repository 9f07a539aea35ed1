import { adjustment, ledger, line, receipt } from '../support/ledgers';
import { item, lunch } from './support/scenes';
import { expect, test } from './support/test';

const unassigned = () => ledger([lunch({ lines: [item('Soup', 600), item('Salad', 400)] })]);

test('painting toggles a person on a line, with running totals', async ({ phone, app }) => {
  await phone.startAtReceipt(unassigned());
  await expect(app.button('Mark reviewed 2 lines need a person')).toBeDisabled();
  await app.paint('Ana', 'Soup', 'Salad');
  await expect(app.person('Assign to', 'Ana')).toContainText('10.00');

  await app.paint('Ben', 'Soup');
  await app.expectLines('Soup Ana and Ben', 'Salad Ana');
  await expect(app.person('Assign to', 'Ana')).toContainText('7.00');
  await expect(app.person('Assign to', 'Ben')).toContainText('3.00');

  await app.tick(/^Soup/);
  await app.expectLines('Soup Ana', 'Salad Ana');
});

test('Everyone can leave a guest out, on the rest too', async ({ phone, app }) => {
  await phone.startAtReceipt(unassigned());
  await app.paint('Everyone');
  await app.tap('Leave someone out');
  await app.tick('Ben');
  await app.finish('Done');
  await app.tick(/^Soup/);
  await app.tap('Everyone on the rest');

  await app.expectLines('Soup Ana and Cy', 'Salad Ana and Cy');
});

test('three beers split 2 and 1 with steppers', async ({ phone, app }) => {
  const beers = line(2250, ['ana', 'ben'], { description: 'Beer', quantity: 3 });
  await phone.startAtReceipt(ledger([receipt({ lines: [beers] })]));
  await app.tap(/^Edit Beer/);
  await app.choose('Weights');
  await app.tap('One more for Ben');
  await expect(app.role('checkbox', 'Ben 15.00')).toBeChecked();
  await app.finish();

  await app.expectLines('3 × Beer Split 1 : 2 Ana and Ben');
});

test('custom amounts say what is left, and save only once they sum', async ({ phone, app }) => {
  await phone.startAtReceipt(ledger([receipt({ lines: [item('Wine', 1000, 'ana', 'ben')] })]));
  await app.tap(/^Edit Wine/);
  await app.choose('Amounts');
  await app.field('Amount for Ana').fill('7');
  await expect(app.button('Save 3.00 left to assign')).toBeDisabled();
  await app.field('Amount for Ben').fill('3.50');
  await expect(app.button('Save 0.50 too much')).toBeDisabled();
  await app.field('Amount for Ben').fill('3');
  await app.finish();

  await expect(app.person('Assign to', 'Ana')).toContainText('7.00');
});

test('a coupon follows its item’s people', async ({ phone, app }) => {
  const coffee = item('Coffee', 1200);
  const coupon = line(-200, [], { description: 'Coupon', followsLineId: coffee.id });
  await phone.startAtReceipt(ledger([receipt({ lines: [coffee, coupon] })]));
  await app.paint('Cy', 'Coffee');

  await app.expectLines('Coffee Cy', 'Coupon Goes with its item Cy');
  await expect(app.person('Assign to', 'Cy')).toContainText('10.00');
});

test('the payer is one tap, and never assumed', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([lunch()]));
  await app.tap('Add receipt', /^Manual/);
  await app.field('Printed total').fill('9');
  await app.tap(/Add one line of 9\.00/, 'Everyone on the rest');
  await expect(app.button('Mark reviewed Choose who paid')).toBeDisabled();

  await app.person('Paid by', 'Cy').click();
  await app.tap('Mark reviewed');
  await expect(app.button(/^R2 .*9\.00 .*Cy paid Reviewed$/)).toBeVisible();
});

test('someone else can pay the tip', async ({ phone, app }) => {
  await phone.startAtSettlement(ledger([lunch({ adjustments: [adjustment('tip', 200)] })]));
  await app.tap(/Café/, 'Several');
  await app.person('Tip paid by', 'Cy').click();
  await app.finish();
  await app.tap('Mark reviewed');

  await app.expectNets({ Ana: '+2.80', Ben: '−4.80', Cy: '+2.00' });
});

test('the tip presets say when service is already charged', async ({ phone, app }) => {
  const service = adjustment('fee', 125, { label: 'Service charge' });
  await phone.startAtReceipt(ledger([lunch({ adjustments: [service] })]));
  await app.tap('Tip');

  await expect(app.text('Service is already charged: Service charge (1.25).')).toBeVisible();
});

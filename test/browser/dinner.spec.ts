import { DINNER } from '../../dev/samples/receipts';
import { expect, test } from './support/test';

const MOST_TAPS = 28;
/** The system's own, which a browser does not show: Allow, the shutter, and Use Photo. */
const CAMERA_TAPS = 3;

test(`a dinner for four goes from an empty phone to the share sheet in ${MOST_TAPS} taps`, async ({
  phone,
  app,
  page,
}) => {
  await phone.start();
  const touches = await page.evaluateHandle(() => {
    const touches = { count: 0 };
    addEventListener('pointerdown', () => touches.count++, { capture: true });
    return touches;
  });

  await app.tap('Create settlement');
  await app.type('Title', 'Friday dinner');
  await app.tap('Create');
  await app.type('Add a person', 'Ana\nBen\nChloe\nDiego\n');
  phone.willPick(DINNER.file);
  await app.tap('Add receipt', /^Camera/);

  await app.person('Paid by', 'Ana').click();
  await app.paint('Ana', 'Salmon', 'Lemonade');
  await app.paint('Ben', 'Ribeye');
  await app.paint('Chloe', 'Risotto', 'Tart');
  await app.paint('Diego', 'Lager');
  await app.tap('Everyone on the rest', 'Tip');
  await app.choose(/^18%/);
  await app.finish();
  await app.tap(/Tip added after printing.*193\.79/, 'Mark reviewed', 'Finalize');

  // Lines, tax and tip: Ben 44.13 + 3.64 + 7.94, Chloe 38.87 + 3.21 + 7.00, Diego 30.62 + 2.52 + 5.51.
  await expect(app.plan()).toHaveText([
    'Ben → Ana 55.71',
    'Chloe → Ana 49.08',
    'Diego → Ana 38.65',
  ]);
  await app.tap('Export', 'Generate');
  await expect(app.sheet('Share').getByRole('link')).toHaveCount(3);

  const taps = (await touches.jsonValue()).count + CAMERA_TAPS;
  console.log(`The dinner took ${taps} taps.`);
  expect(taps).toBeGreaterThan(CAMERA_TAPS);
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
});

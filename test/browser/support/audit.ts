import { expect } from '@playwright/test';
import axe from 'axe-core';
import type { App } from './app';

const THUMB_POINTS = 44;
const CONTROLS = 'button, a, [role=button], [role=tab], [role=radio], [role=checkbox]';

export async function axeViolations({ page }: App) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations }: axe.AxeResults = await window['axe'].run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
  });
}

/** Once the screen shows this text, axe finds nothing, and every control fits a thumb. */
export async function audit(app: App, text: string) {
  await expect(app.front).toContainText(text);
  // Waits for a sheet to stop sliding: axe skips what is out of view.
  await app.front.getByRole('heading').or(app.front.getByRole('button')).first().hover();

  expect.soft(await axeViolations(app), `axe, at “${text}”`).toEqual([]);

  const tooSmall = await app.front
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
      THUMB_POINTS,
    );
  expect.soft(tooSmall, `small targets, at “${text}”`).toEqual([]);
}

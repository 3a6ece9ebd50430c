import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as base } from '../e2e/support/fixtures';

interface ScreenshotFixtures {
  /** Writes screenshots/<project>/<name>.png, and fails on a serious accessibility violation. */
  captureScreen: (name: string) => Promise<void>;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // A screen reader cannot reach what an open sheet covers.
  const hasOpenSheet = (await page.getByRole('dialog').count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .include(hasOpenSheet ? '[role="dialog"]' : 'body')
    // These rules are about web documents and keyboard scrolling, not about a phone app.
    .disableRules(['document-title', 'html-has-lang', 'scrollable-region-focusable'])
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const test = base.extend<ScreenshotFixtures>({
  captureScreen: ({ page }, use, { project }) =>
    use(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
        animations: 'disabled',
      });
      expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
    }),
});

export { expect };

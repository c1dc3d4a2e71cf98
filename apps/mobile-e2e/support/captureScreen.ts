import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
const RIPPLE_DURATION_MS = 500;

export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // Screens behind the front one stay in the DOM, whereas a phone takes them out of reach.
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary = '' }) =>
        `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}

export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RIPPLE_DURATION_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
  expect.soft(await listAccessibilityViolations(page), `axe violations on ${name}`).toEqual([]);
}

import { test as baseTest, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

export { expect };

/** `secondApp` is a separate device. A console error on either one fails the test. */
export const test = baseTest.extend<{ app: PreviewApp; secondApp: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const app = new PreviewApp(page);
    await runTest(app);
    expect(app.consoleErrors).toEqual([]);
  },
  secondApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const app = new PreviewApp(await context.newPage());
    await runTest(app);
    await context.close();
    expect(app.consoleErrors).toEqual([]);
  },
});

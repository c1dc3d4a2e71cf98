import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

/** Taps one position twice, 130 ms apart, and lets every transition finish. */
async function doubleTapButton(app: PreviewApp, name: string) {
  const { clock, mouse } = app.page;
  await app.getByRole('button', name).hover();
  await clock.pauseAt('2027-01-08T15:00:00Z');
  for (const delayMs of [130, 1000]) {
    await mouse.down();
    await mouse.up();
    await clock.runFor(delayMs);
  }
  await clock.resume();
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.openTab('Members');
});

test('a double tap leaves a sheet open', async ({ app }) => {
  await doubleTapButton(app, 'Organize');

  await expect(app.getByRole('dialog')).toBeVisible();
});

test('a double tap on Save does not press the button under it', async ({ app }) => {
  await app.pressButton('New member');
  await app.fillField('Name', 'Wren');

  await doubleTapButton(app, 'Save');

  await expect(app.getByRole('heading', 'Members')).toBeVisible();
});

import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';
import { openMoreScreen } from './syncSteps';

export async function openSettings(app: PreviewApp): Promise<void> {
  await openMoreScreen(app);
  await app.pressButton('Settings');
}

/** Starts and ends on the Settings screen. */
export async function enableAppLock(app: PreviewApp): Promise<void> {
  await app.getByRole('switch', 'App lock').click();
  await expect(app.getByRole('switch', 'App lock')).toBeChecked();
}

/** Starts on the Settings screen, and leaves only the final button to press. */
export async function fillDeletionForm(app: PreviewApp): Promise<void> {
  await app.pressButton('Delete all data on this device');
  await app.fillField('Type DELETE to confirm', 'delete');
}

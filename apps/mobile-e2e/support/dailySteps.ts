import { expect } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

const DOUBLE_TAP_INTERVAL_MS = 400;

export async function openFeature(
  app: PreviewApp,
  title: 'Habits' | 'Sleep' | 'Polls',
): Promise<void> {
  await app.openTab('More');
  await app.pressButton(new RegExp(`^${title}`));
  await expect(app.getByRole('heading', title)).toBeVisible();
}

/** Advances the clock, so that the next tap on the same control is not part of a double tap. */
export function skipDoubleTapInterval(app: PreviewApp): Promise<void> {
  return app.page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
}

export async function setDateTimeField(
  app: PreviewApp,
  label: string,
  localTime: string,
): Promise<void> {
  await app.pressButton(new RegExp(`^${label}:`));
  await app.pickDateTime(localTime);
}

/** Opens the form from the Polls screen and enters "Lunch?" with the options Soup and Rice. */
export async function fillLunchPoll(app: PreviewApp): Promise<void> {
  await app.pressButton('New poll');
  await app.fillField('Question', 'Lunch?');
  await app.fillField('Option 1', 'Soup');
  await app.fillField('Option 2', 'Rice');
}

export async function submitVote(
  app: PreviewApp,
  voterName: string,
  optionLabels: string[],
): Promise<void> {
  await app.getByRole('radio', voterName).click();
  for (const label of optionLabels) {
    await app.getByRole('radio', label).or(app.getByRole('checkbox', label)).click();
  }
  await skipDoubleTapInterval(app);
  await app.pressButton(`Vote as ${voterName}`);
  await skipDoubleTapInterval(app);
}

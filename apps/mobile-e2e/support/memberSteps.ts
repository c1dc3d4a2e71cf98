import { expect, type Locator } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

export function getMemberCard(app: PreviewApp, name: string): Locator {
  return app.getByTestId('member-card').filter({ hasText: name });
}

export function getGroupRow(app: PreviewApp, name: string): Locator {
  return app.getByTestId('group-row').filter({ hasText: name });
}

/** Starts on a list that shows the member's card. */
export async function openMemberEditor(app: PreviewApp, name: string): Promise<void> {
  await getMemberCard(app, name).click();
  await app.pressButton('Edit');
}

/** Starts on the members list. */
export async function openOrganizeItem(app: PreviewApp, title: string): Promise<void> {
  await app.pressButton('Organize');
  await app.pressButton(new RegExp(`^${title}`));
  await expect(app.getByRole('heading', title)).toBeVisible();
}

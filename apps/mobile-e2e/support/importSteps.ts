import {
  buildChatCollections,
  buildFrontRow,
  buildSimplyPluralExport,
  buildZip,
  encodeFile,
  getFixtureTime,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { expect } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

export const SIMPLY_PLURAL_EXPORT = buildSimplyPluralExport({
  members: [
    { _id: 'ash', name: 'Ash', pkId: 'aaaaa', avatarUuid: 'upload', info: { Drink: 'Tea' } },
    { _id: 'bo', name: 'Bo', avatarUrl: 'https://avatars.invalid/bo.png' },
  ],
  groups: [{ _id: 'crew', name: 'Day crew', members: ['ash'] }],
  frontHistory: [
    { ...buildFrontRow('ash', 9, 11), customStatus: 'Market day' },
    buildFrontRow('bo', 13, 11),
    buildFrontRow('ash', 13),
  ],
  notes: [{ _id: 'note', title: 'Bus times', note: 'Number 12', date: getFixtureTime(15) }],
  ...buildChatCollections([{ message: 'Who moved the teapot?' }]),
});

export const AVATAR_ZIP = buildZip({ 'ash.png': PNG_BYTES });

export async function openImport(app: PreviewApp): Promise<void> {
  await app.openTab('More');
  await app.pressButton('Import from another app');
}

export function chooseImportFile(
  app: PreviewApp,
  content: object | string,
  buttonName: string | RegExp = 'Choose a file',
): Promise<void> {
  const file = {
    name: 'export',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(encodeFile(content)),
  };
  return app.pickFile(file, () => app.pressButton(buttonName));
}

export async function confirmImport(app: PreviewApp): Promise<void> {
  await app.pressButton('Import');
  await expect(app.getByRole('heading', 'Import done')).toBeVisible();
}

/** Returns a file that takes long enough to import for a test to stop it. */
export function buildLongExport(): object {
  return buildSimplyPluralExport(
    buildChatCollections(Array.from({ length: 40_000 }, () => ({ message: 'Hello' }))),
  );
}

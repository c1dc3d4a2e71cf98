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
  ],
  notes: [{ _id: 'note', title: 'Bus times', note: 'Number 12', date: getFixtureTime(15) }],
  ...buildChatCollections([{ message: 'Who moved the teapot?' }]),
});

export const STALE_FRONT_EXPORT = buildSimplyPluralExport({
  frontHistory: [buildFrontRow('ash', 13)],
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

/** Suspends every call of a file operation, and resolves to the function that resumes them. */
export async function suspendFileOperation(
  app: PreviewApp,
  methodName: 'getFileSize' | 'deletePath',
): Promise<() => Promise<void>> {
  const resumeHandle = await app.page.evaluateHandle((name) => {
    const { files } = window.coveyPreview;
    const runOperation = files[name].bind(files);
    const resumeTarget = new EventTarget();
    const resumption = new Promise((resolve) => resumeTarget.addEventListener('resume', resolve));
    Object.assign(files, {
      [name]: (path: string) => resumption.then<unknown>(() => runOperation(path)),
    });
    return resumeTarget;
  }, methodName);
  return () => resumeHandle.evaluate((target) => void target.dispatchEvent(new Event('resume')));
}

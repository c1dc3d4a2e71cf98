import {
  buildChatCollections,
  buildPluralKitExport,
  buildPluralPortExport,
  buildSimplyPluralExport,
  buildZip,
} from '@covey/test/importers/exportFixtures';
import { expect, test } from '../support/fixtures';
import {
  AVATAR_ZIP,
  chooseImportFile,
  confirmImport,
  openImport,
  SIMPLY_PLURAL_EXPORT,
  STALE_FRONT_EXPORT,
  suspendFileOperation,
} from '../support/importSteps';

async function captureStep(app, heading, name) {
  await expect(app.getByRole('heading', heading)).toBeVisible();
  await app.captureScreen(name);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await openImport(app);
});

test('import', async ({ app }) => {
  await captureStep(app, 'Import', 'import-start');
  await chooseImportFile(app, '{"members": [');
  await expect(app.getByRole('alert')).toBeVisible();
  await app.captureScreen('import-refused');

  await chooseImportFile(app, SIMPLY_PLURAL_EXPORT);
  await captureStep(app, 'Ready to import', 'import-preview');
  await app.setControls({ areWritesFailing: true });
  await app.pressButton('Import');
  await expect(app.getByRole('alert')).toBeVisible();
  await app.captureScreen('import-failed');
  await app.setControls({ areWritesFailing: false });
  await app.getByText('Pictures that are only web links').scrollIntoViewIfNeeded();
  await app.captureScreen('import-preview-warnings');
  await confirmImport(app);
  await app.captureScreen('import-summary');

  await chooseImportFile(app, SIMPLY_PLURAL_EXPORT, 'Import another file');
  await captureStep(app, 'Nothing new', 'import-nothing-new');
  await chooseImportFile(
    app,
    buildPluralKitExport({ name: 'The Very Long Name of a Harbor Beside the Old Northern Light' }),
    'Change file',
  );
  await captureStep(app, 'Ready to import', 'import-matches');

  await chooseImportFile(app, AVATAR_ZIP, 'Change file');
  await expect(app.getByText('Avatars')).toBeVisible();
  await app.captureScreen('import-avatars');
  await suspendFileOperation(app, 'getFileSize');
  await app.pressButton('Import');
  await captureStep(app, 'Importing', 'import-progress');
});

test('import of unusual files', async ({ app }) => {
  await chooseImportFile(
    app,
    buildZip({
      'systems/harbor/openplural.json': buildPluralPortExport(),
      'systems/reef/openplural.json': buildPluralPortExport({
        systems: [{ id: 'reef', name: 'The Reef' }],
      }),
    }),
  );
  await captureStep(app, 'Which system?', 'import-systems');
  await app.pressButton(/The Reef/);

  const messages = ['n/7kgQCd8A2b1Qw=', 'x8Ly9Zk0', 'gPq71mR0c3Vv4eE='].map((message) => ({
    message,
    iv: 'AAAA',
  }));
  await chooseImportFile(
    app,
    buildSimplyPluralExport(buildChatCollections(messages)),
    'Change file',
  );
  await expect(app.getByRole('switch', /Include scrambled chat/)).toBeVisible();
  await app.captureScreen('import-encrypted-chat');

  await suspendFileOperation(app, 'getFileSize');
  await chooseImportFile(app, SIMPLY_PLURAL_EXPORT, 'Change file');
  await captureStep(app, 'Reading your file', 'import-reading');
});

test('import of a stale session, with polls disabled', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.getByRole('switch', /^Polls/).click();
  await app.pressButton('Back');
  await openImport(app);
  await chooseImportFile(app, { ...STALE_FRONT_EXPORT, polls: [{ _id: 'poll', name: 'Walk?' }] });
  await expect(app.getByText(/turn on polls/)).toBeVisible();
  await app.captureScreen('import-disabled-feature');
  await app.pressButton('Import');
  await captureStep(app, 'End the last front?', 'import-stale-front');
});

test('export', async ({ app }) => {
  await app.pressButton('Export to another app');
  await captureStep(app, 'Export', 'export-start');
  await app.pressButton('Export everything');
  await captureStep(app, 'Export done', 'export-done');

  await app.pressButton('Done');
  await app.pressButton('Export to another app');
  await suspendFileOperation(app, 'deletePath');
  await app.pressButton('Export everything');
  await captureStep(app, 'Exporting', 'export-progress');
});

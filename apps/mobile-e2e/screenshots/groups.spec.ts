import { test } from '../support/fixtures';
import { getGroupRow, openOrganizeItem } from '../support/memberSteps';

test('groups: empty states', async ({ app }) => {
  await app.launchApp({ sample: 'empty' });
  await app.openTab('Members');
  await openOrganizeItem(app, 'Groups');
  await app.captureScreen('groups-empty');
  await app.pressButton('Add group');
  await app.pressButton('Save');
  await app.captureScreen('groups-form-error');
  await app.fillField('Name', 'Littles');
  await app.pressButton('Save');
  await getGroupRow(app, 'Littles').click();
  await app.captureScreen('groups-detail-empty');
  await app.pressButton('Choose members');
  await app.captureScreen('member-picker-empty');
  await app.pressButton('Add member');
  await app.captureScreen('member-picker-add');
});

test('groups: tree, detail and editor', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Members');
  await openOrganizeItem(app, 'Groups');
  await app.captureScreen('groups-tree');
  await getGroupRow(app, 'Makers').click();
  await app.captureScreen('groups-detail');
  await app.pressButton('Edit');
  await app.captureScreen('groups-form');
  await app.pressButton(/^Members/);
  await app.captureScreen('member-picker');
  await app.fillField('Search members', 'nobody');
  await app.captureScreen('member-picker-no-results');
  await app.pressButton('Done');
  await app.pressButton(/^Inside/);
  await app.captureScreen('groups-form-parent');
});

test('groups: extreme content', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await app.openTab('Members');
  await openOrganizeItem(app, 'Groups');
  await app.captureScreen('groups-extreme-tree');
  await getGroupRow(app, 'Alexandrina').click();
  await app.captureScreen('groups-extreme-detail');
  await app.pressButton('Edit');
  await app.captureScreen('groups-extreme-form');
});

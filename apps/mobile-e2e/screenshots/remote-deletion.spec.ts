import { expect } from '../support/fixtures';
import {
  getGroupRow,
  getMemberCard,
  openMemberEditor,
  openOrganizeItem,
} from '../support/memberSteps';
import { launchPairedDevices, syncTest as test } from '../support/syncSteps';

test('a profile and a group that another device deletes', async ({ app, secondApp, relay }) => {
  await launchPairedDevices(app, secondApp, relay.url);
  await app.openTab('Members');
  await getMemberCard(app, 'Bee').click();
  await secondApp.openTab('Members');
  await openMemberEditor(secondApp, 'Bee');
  await secondApp.pressButton('Delete');
  await secondApp.pressButton(/^Delete profile/);
  await expect(app.getByRole('heading', 'This profile was deleted')).toBeVisible();
  await app.captureScreen('members-deleted');

  await openOrganizeItem(secondApp, 'Groups');
  await secondApp.pressButton('Add group');
  await secondApp.fillField('Name', 'Makers');
  await secondApp.pressButton('Save');
  await app.pressButton('Back');
  await openOrganizeItem(app, 'Groups');
  await getGroupRow(app, 'Makers').click();
  await getGroupRow(secondApp, 'Makers').click();
  await secondApp.pressButton('Edit');
  await secondApp.pressButton(/^Delete group/);
  await expect(app.getByRole('heading', 'This group was deleted')).toBeVisible();
  await app.captureScreen('groups-deleted');
});

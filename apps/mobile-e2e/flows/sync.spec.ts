import { expect } from '../support/fixtures';
import { enableAppLock, fillDeletionForm, openSettings } from '../support/settingsSteps';
import {
  enableSync,
  launchForSync,
  launchPairedDevices,
  openMoreScreen,
  openSyncScreen,
  syncTest as test,
} from '../support/syncSteps';

const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

function recordRequests(...apps) {
  const requestTexts = [];
  for (const { page } of apps) {
    page.on('request', (request) =>
      requestTexts.push(request.url() + JSON.stringify(request.headers()) + request.postData()),
    );
    page.on('websocket', (socket) => {
      requestTexts.push(decodeURIComponent(socket.url()));
      socket.on('framesent', ({ payload }) => requestTexts.push(String(payload)));
    });
  }
  return requestTexts;
}

function getGroupId({ page }) {
  return page.evaluate(() => window.coveyPreview.tables.get('SyncState').get('current').groupId);
}

async function readGroupRows(relay, groupId) {
  return (await relay.readEnvelopeRows()).filter((row) => row.groupId === groupId);
}

async function launchSyncedDevice(app, relay) {
  await launchForSync(app, { sample: 'minimal', relayUrl: relay.url });
  await enableSync(app);
  await app.pressButton('Done');
  await expect(app.getByRole('heading', 'Up to date')).toBeVisible();
}

async function addMember(app, name) {
  await app.openTab('Members');
  await app.pressButton('New member');
  await app.fillField('Name', name);
  await app.pressButton('Save');
}

test('acceptance 8: a member created on device 1 appears on device 2 within 10 s', async ({
  app,
  secondApp,
  relay,
}) => {
  await launchPairedDevices(app, secondApp, relay.url);
  await secondApp.openTab('Members');

  await addMember(app, 'Juniper');

  await expect(secondApp.getByText('Juniper')).toBeVisible({ timeout: 10_000 });
});

test('acceptance 9: the relay’s table holds only base64 ciphertext', async ({ app, relay }) => {
  await launchSyncedDevice(app, relay);
  const groupId = await getGroupId(app);
  const initialRowCount = (await readGroupRows(relay, groupId)).length;

  await openMoreScreen(app);
  await app.pressButton(/^Notes/);
  await app.pressButton('Add note');
  await app.fillField('Title', 'Lighthouse');
  await app.fillField('Note', 'The spare key is under the blue pot');
  await app.pressButton('Save');

  await expect.poll(() => readGroupRows(relay, groupId)).toHaveLength(initialRowCount + 1);
  for (const row of await readGroupRows(relay, groupId)) {
    expect(row).toEqual({
      groupId,
      seq: expect.stringMatching(/^\d+$/),
      deviceId: expect.stringMatching(/^[0-9a-f-]{36}$/),
      nonce: expect.stringMatching(BASE64_PATTERN),
      ciphertext: expect.stringMatching(BASE64_PATTERN),
      createdAt: expect.any(Date),
    });
    expect(Buffer.from(row.ciphertext, 'base64').toString()).not.toMatch(
      /Lighthouse|spare key|Atlas/,
    );
  }
});

test('acceptance 10: three offline edits are pending until the device reconnects', async ({
  app,
  secondApp,
  relay,
}) => {
  await launchPairedDevices(app, secondApp, relay.url);
  await app.setControls({ isOffline: true });

  await app.openTab('Members');
  for (const name of ['Atlas', 'Bee', 'Cass']) {
    await app.getByText(name).click();
    await app.pressButton('Edit');
    await app.fillField('Pronouns', 'xe/xem');
    await app.pressButton('Save');
    await app.pressButton('Back');
  }
  await app.openTab('More');
  await expect(app.getByRole('heading', 'Offline')).toBeVisible();
  await expect(app.getByText('3 changes waiting')).toBeVisible();

  // A user leaves the app to turn airplane mode off.
  await app.setForeground(false);
  await app.setControls({ isOffline: false });
  await app.setForeground(true);

  await expect(app.getByText('No changes waiting')).toBeVisible();
  await secondApp.openTab('Members');
  await expect(secondApp.getByText(/xe\/xem/)).toHaveCount(3);
});

test('acceptance 12: a reset empties the device list, keeps members and allows pairing', async ({
  app,
  secondApp,
  relay,
}) => {
  await launchPairedDevices(app, secondApp, relay.url);
  await expect(app.getByTestId('paired-device')).toHaveCount(2);

  await app.pressButton(/^Reset sync/);
  await app.pressButton('Delete relay data and reset');

  await expect(app.getByRole('heading', 'Paired devices · 0')).toBeVisible();
  await app.openTab('Members');
  await expect(app.getByText(/^(Atlas|Bee|Cass)$/)).toHaveCount(3);

  await openSyncScreen(secondApp);
  await expect(secondApp.getByText(/data was deleted or damaged/)).toBeVisible();
  await secondApp.pressButton('Reset sync');
  await secondApp.pressButton('Reset this device only');
  await secondApp.pressButton('Join existing');
  await secondApp.getByRole('radio', 'Text code').click();
  await secondApp.setClipboardText(` ${await enableSync(app)}\n`);
  await secondApp.pressButton('Paste');
  await secondApp.pressButton('Join');
  await secondApp.pressButton('Combine and join');
  await secondApp.pressButton('Continue');
  await expect(secondApp.getByTestId('paired-device')).toHaveCount(2);
});

test('sends neither the group key nor the pairing code in any request', async ({
  app,
  secondApp,
  relay,
}) => {
  const requestTexts = recordRequests(app, secondApp);

  const codeText = await launchPairedDevices(app, secondApp, relay.url);

  const codeBody = codeText.replace('covey1:', '');
  const codeBytes = Buffer.from(codeBody, 'base64url');
  const groupKey = Buffer.from(
    await app.page.evaluate(() => [...window.coveyPreview.secureStorage.secrets.get('groupKey')]),
  );
  const pairingSecret = codeBytes.subarray(48, 80);
  const traffic = requestTexts.join('\n');
  expect(traffic).toContain('"ciphertext"');
  expect(traffic).not.toContain(codeBody.slice(0, 40));
  for (const encoding of ['base64', 'base64url', 'hex']) {
    expect(traffic).not.toContain(groupKey.toString(encoding));
    expect(traffic).not.toContain(pairingSecret.toString(encoding));
  }
});

test('sends no request while the sync toggle is off', async ({ app, relay }) => {
  await launchSyncedDevice(app, relay);
  await openSettings(app);
  await app.getByRole('switch', /^Sync/).click();
  const requestTexts = recordRequests(app);

  await addMember(app, 'Juniper');
  await app.restartApp();
  await openSettings(app);

  expect(requestTexts.filter((text) => text.includes('/groups/'))).toEqual([]);
});

test('shows no pairing code when app lock’s authentication fails', async ({ app, relay }) => {
  await launchSyncedDevice(app, relay);
  await openSettings(app);
  await enableAppLock(app);
  await openSyncScreen(app);

  await app.setControls({ authenticationResult: 'failed' });
  await app.pressButton('Pair another device');
  await expect(app.getByRole('heading', 'Pair another device')).toBeHidden();

  await app.setControls({ authenticationResult: 'succeeded' });
  await app.pressButton('Pair another device');
  await expect(app.getByRole('img', 'Pairing QR code')).toBeVisible();
});

test('clears a copied code from the clipboard when its screen closes', async ({ app, relay }) => {
  await launchForSync(app, { sample: 'minimal', relayUrl: relay.url });
  const codeText = await enableSync(app);
  await app.pressButton('Copy text code');
  expect(await app.getClipboardText()).toBe(codeText);

  await app.pressButton('Done');

  await expect.poll(() => app.getClipboardText()).toBe('');
});

test('deletes the relay data together with all data on the device', async ({ app, relay }) => {
  await launchSyncedDevice(app, relay);
  const groupId = await getGroupId(app);
  await openSettings(app);
  await fillDeletionForm(app);

  await app.getByRole('checkbox', /^Also delete my relay data/).click();
  await app.pressButton('Delete everything');

  await expect(app.getByRole('button', 'Get started')).toBeVisible();
  expect(await readGroupRows(relay, groupId)).toEqual([]);
});

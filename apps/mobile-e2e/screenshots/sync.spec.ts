import { expect } from '../support/fixtures';
import {
  enableSync,
  launchForSync,
  openJoinFromOnboarding,
  openSyncScreen,
  readQrCode,
  scanCode,
  syncTest as test,
} from '../support/syncSteps';

test('sync setup and pairing', async ({ app, secondApp, relay }) => {
  await launchForSync(app, { sample: 'typical', deviceName: 'Our phone' });
  await openSyncScreen(app);
  await app.captureScreen('sync-off');

  await app.pressButton('Enable sync');
  await app.pressButton('Enable');
  await app.captureScreen('sync-relay-invalid');
  await app.fillField('Relay address', relay.url);
  await app.pressButton('Test connection');
  await expect(app.getByText('The relay is working.')).toBeVisible();
  await app.captureScreen('sync-relay-form');

  await app.pressButton('Enable');
  const codeText = await readQrCode(app);
  await app.captureScreen('sync-pairing');

  await launchForSync(secondApp, { deviceName: 'Studio tablet' });
  await openJoinFromOnboarding(secondApp);
  await secondApp.captureScreen('sync-join-scan');

  // Holds every page of the download after the first. The pairing exchange stays below seq 10.
  let resumeDownload;
  const downloadResumed = new Promise((resolve) => (resumeDownload = resolve));
  await secondApp.page.route(/after=\d\d/, (route) => downloadResumed.then(() => route.continue()));
  await app.setControls({ isOffline: true });
  await scanCode(secondApp, codeText);
  await secondApp.captureScreen('sync-join-waiting');
  await app.setControls({ isOffline: false });
  await expect(secondApp.getByRole('progressbar', 'Bringing your data over')).toBeVisible();
  await secondApp.captureScreen('sync-first-progress');
  resumeDownload();
  await expect(secondApp.getByRole('heading', 'You’re paired')).toBeVisible();
  await secondApp.captureScreen('sync-first-complete');
  await app.captureScreen('sync-pairing-complete');

  await app.pressButton('Done');
  await expect(app.getByTestId('paired-device')).toHaveCount(2);
  await app.captureScreen('sync-idle');

  await app.setControls({ isOffline: true });
  await app.pressButton(/^Studio tablet/);
  await app.captureScreen('sync-device-menu');
  await app.pressButton('Rename');
  await app.fillField(
    'Device name',
    'The old tablet with the cracked corner in the upstairs study',
  );
  await app.captureScreen('sync-device-rename');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Offline')).toBeVisible();
  await app.captureScreen('sync-offline');

  await app.pressButton(/^The old tablet/);
  await app.pressButton('Remove');
  await expect(app.getByRole('button', 'Remove device')).toBeVisible();
  await app.captureScreen('sync-device-remove');
});

test('sync sheets and errors', async ({ app, relay }) => {
  await launchForSync(app, { sample: 'minimal', relayUrl: relay.url });
  const expiredCodeText = await enableSync(app);
  await app.pressButton('Done');

  await app.pressButton('Delete my relay data');
  await app.captureScreen('sync-delete');
  await app.pressButton('Cancel');

  await app.setControls({ isOffline: true });
  await app.pressButton('Pair another device');
  await app.captureScreen('sync-pairing-offline');
  await app.pressButton('Done');
  await app.pressButton(/Holds encrypted data/);
  await app.pressButton('Test connection');
  await app.captureScreen('sync-relay-details');

  await app.setControls({ isOffline: false, areSyncKeysUnreadable: true });
  await app.restartApp();
  await app.openTab('More');
  await expect(app.getByText('Sync paused')).toBeVisible();
  await app.captureScreen('sync-row');
  await app.openTab('Home');
  await expect(app.getByText(/^Sync has stopped/)).toBeVisible();
  await app.captureScreen('sync-home-error');
  await openSyncScreen(app);
  await app.captureScreen('sync-paused');

  await app.setControls({ areSyncKeysUnreadable: false });
  await app.page.route(/after=[1-9]/, (route) => route.fulfill({ status: 410 }));
  await app.pressButton('Retry');
  await expect(app.getByRole('heading', 'Sync stopped')).toBeVisible();
  await app.captureScreen('sync-data-lost');
  await app.pressButton('Reset sync');
  await app.captureScreen('sync-reset');
  await app.pressButton('Reset this device only');

  await app.setControls({ arePermissionsDenied: true });
  await app.pressButton('Join existing');
  await app.captureScreen('sync-join-denied');
  await app.pressButton('Use the text code');
  await app.fillField('Pairing code', expiredCodeText.slice(0, -10));
  await app.pressButton('Join');
  await app.captureScreen('sync-join-text');
  await app.fillField('Pairing code', expiredCodeText);
  await app.pressButton('Join');
  await app.captureScreen('sync-join-confirmation');
  await app.pressButton('Combine and join');
  await expect(app.getByRole('heading', 'No answer')).toBeVisible();
  await app.captureScreen('sync-join-expired');
});

test('sync upload', async ({ app, relay }) => {
  await launchForSync(app, { sample: 'typical', relayUrl: relay.url });
  await app.page.evaluate(() => {
    const [note] = window.coveyPreview.tables.get('Note').values();
    note.body = 'x'.repeat(300_000);
  });
  await app.page.route(/\/envelopes$/, async (route) => {
    const { after } = route.request().postDataJSON();
    if (after === 0 && (await app.getByRole('heading', 'Turning on sync').isVisible())) {
      await app.captureScreen('sync-enabling');
    }
    if (after === 8) {
      await app.pressButton('Done');
      await app.captureScreen('sync-uploading');
    }
    await route.continue();
  });

  await openSyncScreen(app);
  await app.pressButton('Enable sync');

  await expect(app.getByRole('heading', 'Partly synced')).toBeVisible({ timeout: 60_000 });
  await app.captureScreen('sync-oversized');
});

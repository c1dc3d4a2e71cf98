import {
  attachFile,
  attachPhoto,
  enableGifs,
  launchInThread,
  openChannel,
  startRecording,
} from '../support/chatSteps';
import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settingsSteps';

test('sends a photo at 1600 pixels and zooms it in the viewer', async ({ app }) => {
  await launchInThread(app);
  await attachPhoto(app);
  await app.pressButton('Send');
  await app.pressButton('Photo');

  const photo = app.getByRole('img', 'Full-screen photo');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  await photo.dblclick();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
});

test('stops a recording at 5 minutes, then sends and plays it', async ({ app }) => {
  await launchInThread(app);
  await startRecording(app, 1000);
  await app.page.clock.fastForward('05:00');
  await expect(app.getByText(/^Recording stopped at 5 minutes/)).toBeVisible();

  await app.pressButton('Send');
  await expect(app.getByTestId('message')).toContainText('5:00');
  await app.pressButton('Play voice message');
  await expect(app.getByTestId('message')).toContainText(/0:0[1-9]$/);
});

test('keeps a recording as a draft when the app goes to the background or the user leaves', async ({
  app,
}) => {
  await launchInThread(app);
  await startRecording(app, 1000);
  await app.setForeground(false);
  await expect(app.getByText('Recording stopped and kept as a draft')).toBeVisible();
  await app.restartApp();
  await openChannel(app, 'System');
  await app.pressButton('Remove attachment: Voice message');

  await startRecording(app, 1000);
  await app.pressButton('Back');
  await expect(app.getByRole('button', /^System/)).toContainText('Draft: Voice message');
});

test('attaches nothing after a cancelled recording, an unreadable photo or a denied permission', async ({
  app,
}) => {
  await launchInThread(app);
  await startRecording(app, 1000);
  await app.pressButton('Cancel recording');
  await attachFile(app, Buffer.from('not an image'));
  await expect(app.getByText(/^Couldn’t add that photo/)).toBeVisible();

  await app.setControls({ arePermissionsDenied: true });
  await app.pressButton('Record a voice message');
  await expect(app.getByRole('dialog', 'Microphone access is off')).toContainText('Open settings');
  await app.pressButton('Not now');
  await app.pressButton('Add an attachment');
  await app.pressButton('Take a photo');
  await expect(app.getByRole('dialog', 'Camera access is off')).toContainText('Open settings');
  await app.pressButton('Not now');

  await expect(app.getByText('No messages yet')).toBeVisible();
  await expect(app.getByRole('button', 'Send')).toHaveCount(0);
});

test('sends a GIF after a failed search, and makes no request once GIFs are off', async ({
  app,
}) => {
  await launchInThread(app);
  await app.pressButton('Back');
  await enableGifs(app);
  await openChannel(app, 'System');
  await app.pressButton('Add an attachment');
  await app.pressButton('Choose a GIF');
  await app.setControls({ isOffline: true });
  await app.fillField('Search GIFs', 'happy');
  await expect(app.getByText('GIFs unavailable')).toBeVisible();
  await app.setControls({ isOffline: false });
  await app.pressButton('Retry');
  await app.pressButton('GIF 1');
  await app.pressButton('Send');
  await expect(app.getByRole('button', 'GIF')).toBeVisible();

  await app.pressButton('Back');
  await openSettings(app);
  await app.getByRole('switch', /^GIFs in chat/).click();
  const requestUrls: string[] = [];
  app.page.on('request', (request) => requestUrls.push(request.url()));
  await app.restartApp();
  await openChannel(app, 'System');

  await expect(app.getByText('GIFs are off on this device')).toBeVisible();
  await app.pressButton('Add an attachment');
  await expect(app.getByRole('dialog')).not.toContainText('GIF');
  expect(requestUrls.filter((url) => url.includes('.gif'))).toEqual([]);
});

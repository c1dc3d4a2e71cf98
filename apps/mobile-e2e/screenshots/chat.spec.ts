import {
  attachPhoto,
  enableGifs,
  launchInThread,
  openChannel,
  runMessageAction,
  sendText,
  startRecording,
  switchFront,
} from '../support/chatSteps';
import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settingsSteps';

const DENTIST_TEXT = 'Dentist called. They moved us to Thursday at 15:30.';

test('chat thread', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await app.openTab('Chat');
  await app.captureScreen('chat-channels');
  await openChannel(app, 'Night owls');
  await app.pressButton('Edit channel');
  await app.captureScreen('chat-channel-form');
  await app.pressButton('Delete channel');
  await app.captureScreen('chat-channel-delete');
  await app.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(app.getByRole('dialog')).toHaveCount(0);
  await app.pressButton('Cancel');
  await app.pressButton('Back');

  await openChannel(app, 'System');
  await app.pressButton('Play voice message');
  await app.page.clock.runFor(12_000);
  await app.captureScreen('chat-thread');
  await app.pressButton(DENTIST_TEXT);
  await app.captureScreen('chat-message-actions');
  await app.pressButton('See who reacted');
  await expect(app.getByRole('dialog', 'Reactions')).toBeVisible();
  await app.captureScreen('chat-reactions');
  await app.getByRole('button', 'Dismiss').click({ position: { x: 10, y: 10 } });
  await runMessageAction(app, DENTIST_TEXT, 'Reply');
  await app.fillField(
    'Message',
    'I wrote it on the fridge too, next to the shopping list, so nobody misses it.',
  );
  await app.getByTestId('message-quote').click();
  await app.captureScreen('chat-reply');
  await runMessageAction(app, DENTIST_TEXT, 'Edit');
  await expect(app.getByRole('dialog', 'Edit message')).toBeVisible();
  await app.captureScreen('chat-edit');
});

test('chat empty states', async ({ app }) => {
  await app.launchApp({ sample: 'minimal' });
  await app.openTab('Chat');
  await app.captureScreen('chat-channels-empty');
  await app.pressButton('Write a message');
  await app.captureScreen('chat-thread-empty');
  await app.setControls({ arePermissionsDenied: true });
  await app.pressButton('Record a voice message');
  await app.captureScreen('chat-microphone-denied');
  await app.pressButton('Not now');
  await app.pressButton('Back');

  await app.pressButton('New channel');
  await app.pressButton('Save');
  await app.captureScreen('chat-channel-form-error');
  await app.fillField('Name', 'Night owls');
  await app.pressButton(/^Members/);
  await app.getByRole('checkbox', /^Cass/).click();
  await app.pressButton(/^Done/);
  await app.pressButton('Save');
  await app.captureScreen('chat-thread-hidden');
  await app.pressButton('Go back');
  await app.captureScreen('chat-channels-hidden');
});

test('chat attachments', async ({ app }) => {
  await launchInThread(app);
  await startRecording(app, 9000);
  await app.captureScreen('chat-recording');
  await app.pressButton('Stop recording');
  await app.captureScreen('chat-recording-draft');
  await app.pressButton('Send');
  await attachPhoto(app);
  await app.captureScreen('chat-photo-draft');
  await sendText(app, 'The view from our walk');
  await app.pressButton('Photo');
  await app.captureScreen('chat-photo-viewer');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await enableGifs(app);
  await openChannel(app, 'System');
  await app.pressButton('Add an attachment');
  await app.captureScreen('chat-attach-menu');
  await app.pressButton('Choose a GIF');
  await expect(app.getByText('Search for a GIF')).toBeVisible();
  await app.captureScreen('chat-gifs-idle');
  await app.setControls({ isOffline: true });
  await app.fillField('Search GIFs', 'happy');
  await expect(app.getByText('GIFs unavailable')).toBeVisible();
  await app.captureScreen('chat-gifs-unavailable');
  await app.setControls({ isOffline: false });
  await app.pressButton('Retry');
  await expect(app.getByRole('button', 'GIF 1')).toBeVisible();
  await app.captureScreen('chat-gifs');
  await app.pressButton('GIF 1');
  await app.pressButton('Send');
  await app.captureScreen('chat-attachments');

  await app.pressButton('Back');
  await openSettings(app);
  await app.getByRole('switch', /^GIFs in chat/).click();
  await app.page.evaluate(() => window.coveyPreview.files.filesByPath.clear());
  await openChannel(app, 'System');
  await app.captureScreen('chat-placeholders');

  await app.fillField('Message', 'Next time we could');
  await app.pressButton('Back');
  await switchFront(app, 'Bee');
  await openChannel(app, 'System');
  await app.captureScreen('chat-draft-after-switch');
});

test('chat extremes', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await openChannel(app, 'System');
  await app.captureScreen('chat-thread-extreme');
  await app.pressButton('Back');
  await openChannel(app, 'Alexandrina');
  await app.fillField('Message', 'A very long message. '.repeat(480));
  await app.pressButton('Send');
  await app.captureScreen('chat-message-too-long');
  await app.pressButton('Back');
  await app.captureScreen('chat-channels-extreme');
});

import '@covey/test/native/mockNativeLibraries';
import { emitNotificationEvent, notifeeModule } from '@covey/test/native/notifeeModule';
import { setPlatform } from '@covey/test/native/setPlatform';
import { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { observeReminderPresses } from './reminderPresses';

async function subscribeListener(subscribeToPresses = observeReminderPresses()) {
  const noteIds: string[] = [];
  const unsubscribe = subscribeToPresses((noteId) => noteIds.push(noteId));
  await flushPromises();
  return { noteIds, unsubscribe };
}

it.each(['foreground', 'background'] as const)('reports a press in the %s', async (appState) => {
  const { noteIds } = await subscribeListener();

  emitNotificationEvent(appState, EventType.PRESS, 'note-1');

  expect(noteIds).toEqual(['note-1']);
});

it('ignores a delivery', async () => {
  const { noteIds } = await subscribeListener();

  emitNotificationEvent('foreground', EventType.DELIVERED, 'note-1');

  expect(noteIds).toEqual([]);
});

it('keeps a press until a listener subscribes', async () => {
  const subscribeToPresses = observeReminderPresses();
  emitNotificationEvent('foreground', EventType.PRESS, 'note-1');

  expect((await subscribeListener(subscribeToPresses)).noteIds).toEqual(['note-1']);
});

describe('after a press has launched the app on Android', () => {
  beforeEach(() => {
    setPlatform('android');
    notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'note-1' } });
  });

  it('reports the press', async () => {
    expect((await subscribeListener()).noteIds).toEqual(['note-1']);
  });

  it('reports it once if it also arrives as a background event', async () => {
    const subscribeToPresses = observeReminderPresses();
    emitNotificationEvent('background', EventType.PRESS, 'note-1');

    expect((await subscribeListener(subscribeToPresses)).noteIds).toEqual(['note-1']);
  });

  it('does not report it to a later listener', async () => {
    const subscribeToPresses = observeReminderPresses();
    (await subscribeListener(subscribeToPresses)).unsubscribe();

    expect((await subscribeListener(subscribeToPresses)).noteIds).toEqual([]);
  });
});

import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever, restoreRecord } from './deletion';

let clock;
let store;
let channel;
let message;

beforeEach(() => {
  clock = new TestClock('2027-01-08T12:00:00.000Z');
  store = createTestStore(clock);
  channel = insertTestRecord(store, 'Channel', { name: 'Errands' });
  message = insertTestRecord(store, 'Message', { channelId: channel.id, text: 'oat milk' });
});

it('keeps the content of a deleted record for 30 days', () => {
  deleteRecord(store, 'Message', message.id);

  expect(store.getRecordOrTombstone('Message', message.id)).toMatchObject({
    text: 'oat milk',
    deleted: true,
    purgeAt: '2027-02-07T12:00:00.000Z',
  });
});

it('deletes the messages of a deleted channel', () => {
  deleteRecord(store, 'Channel', channel.id);

  expect(store.findRecords('Message')).toEqual([]);
});

it('restores the messages that were deleted with their channel', () => {
  deleteRecord(store, 'Channel', channel.id);

  restoreRecord(store, 'Channel', channel.id);

  expect(store.getRecord('Message', message.id).text).toBe('oat milk');
});

it('does not restore a message that was deleted before its channel', () => {
  deleteRecord(store, 'Message', message.id);
  clock.advanceTime(1000);
  deleteRecord(store, 'Channel', channel.id);

  restoreRecord(store, 'Channel', channel.id);

  expect(store.getRecord('Message', message.id)).toBeNull();
});

it('erases the text of dependents from every column when it deletes forever', () => {
  deleteRecordForever(store, 'Channel', channel.id);

  expect(JSON.stringify(store.getRow('Message', message.id))).not.toContain('oat milk');
});

it('erases set elements from the clock keys when it deletes forever', () => {
  const member = insertTestRecord(store, 'Member', { roles: ['Gatekeeper'] });
  store.updateRecord('Member', member.id, { roles: [] });

  deleteRecordForever(store, 'Member', member.id);

  expect(JSON.stringify(store.getRow('Member', member.id))).not.toContain('Gatekeeper');
});

it('does not restore a purged record', () => {
  deleteRecordForever(store, 'Message', message.id);

  restoreRecord(store, 'Message', message.id);

  expect(store.getRecord('Message', message.id)).toBeNull();
});

import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TEST_START_TIME } from '@covey/test/storage/createTestStore';
import { listPairedDevices, recordDeviceChange, renameDevice } from './pairedDevices';

it('refuses an empty device name', () => {
  const store = createTestStore();
  const { id } = insertTestRecord(store, 'Device', { name: 'Tablet' });

  expect(() => renameDevice(store, id, { name: ' ' })).toThrow('Enter a name for this device.');
});

it('keeps the newest change time of a device', () => {
  const store = createTestStore();
  const { id } = insertTestRecord(store, 'Device');

  recordDeviceChange(store, id, 2000);
  recordDeviceChange(store, id, 1000);

  expect(listPairedDevices(store)).toMatchObject([{ lastChangeAt: 2000 }]);
});

it('limits a change time in the future to now', () => {
  const store = createTestStore();
  const { id } = insertTestRecord(store, 'Device');

  recordDeviceChange(store, id, Date.parse('2099-01-01T00:00:00.000Z'));

  expect(listPairedDevices(store)).toMatchObject([{ lastChangeAt: Date.parse(TEST_START_TIME) }]);
});

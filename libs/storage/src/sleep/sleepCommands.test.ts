import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { createSleepLog, updateSleepLog } from './sleepCommands';
import { getSleepLogInput } from './sleepQueries';

const NIGHT = {
  start: '2027-01-07T23:00:00.000Z',
  end: '2027-01-08T07:00:00.000Z',
  quality: 3,
  memberId: null,
  note: null,
};

describe('createSleepLog', () => {
  it('accepts the suggested values', () => {
    const store = createTestStore(new TestClock('2027-01-08T09:00:00.000Z'));

    expect(createSleepLog(store, getSleepLogInput(store, undefined, store.getNow()))).toMatchObject(
      NIGHT,
    );
  });

  it('rejects an end in the future', () => {
    const store = createTestStore(new TestClock('2027-01-08T06:59:00.000Z'));

    expect(() => createSleepLog(store, NIGHT)).toThrow('hasn’t happened yet');
  });
});

describe('updateSleepLog', () => {
  it('keeps a field that changed while the form was open', () => {
    const store = createTestStore();
    const { id } = createSleepLog(store, NIGHT);
    const baseline = getSleepLogInput(store, id, store.getNow());
    store.updateRecord('SleepLog', id, { note: 'Woke up twice' });

    const sleepLog = updateSleepLog(store, id, { ...baseline, quality: 5 }, baseline);

    expect(sleepLog).toMatchObject({ quality: 5, note: 'Woke up twice' });
  });

  it('rejects moving the end into the future', () => {
    const store = createTestStore(new TestClock('2027-01-08T09:00:00.000Z'));
    const { id } = createSleepLog(store, NIGHT);
    const input = { ...NIGHT, end: '2027-01-08T10:00:00.000Z' };

    expect(() => updateSleepLog(store, id, input, NIGHT)).toThrow('hasn’t happened yet');
  });
});

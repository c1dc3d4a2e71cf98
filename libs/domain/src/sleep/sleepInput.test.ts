import { parseInput } from '../validation';
import { sleepLogInputSchema } from './sleepInput';

function parseSleepLog(values) {
  return parseInput(sleepLogInputSchema, {
    start: '2027-01-07T23:00:00.000Z',
    end: '2027-01-08T07:00:00.000Z',
    quality: 3,
    memberId: null,
    note: null,
    ...values,
  });
}

describe('sleepLogInputSchema', () => {
  const start = '2027-01-07T23:00:00.000Z';

  it('rejects an end before the start', () => {
    expect(() => parseSleepLog({ start, end: '2027-01-07T07:00:00.000Z' })).toThrow(
      'must come after',
    );
  });

  it('rejects a duration of 0', () => {
    expect(() => parseSleepLog({ start, end: start })).toThrow('must come after');
  });

  it('accepts exactly 24 hours', () => {
    expect(() => parseSleepLog({ start, end: '2027-01-08T23:00:00.000Z' })).not.toThrow();
  });

  it('rejects more than 24 hours', () => {
    expect(() => parseSleepLog({ start, end: '2027-01-08T23:01:00.000Z' })).toThrow(
      '24 hours at most',
    );
  });

  it.each([0, 2.5, 6])('rejects quality %d', (quality) => {
    expect(() => parseSleepLog({ quality })).toThrow('Choose a quality from 1 to 5.');
  });
});

import { describeActivity } from './describeActivity';

const ZERO_COUNTS = {
  messageCount: 0,
  noteCount: 0,
  pollCount: 0,
  habitCount: 0,
  sleepLogCount: 0,
};

it('names the first three kinds of record that were written', () => {
  const counts = { ...ZERO_COUNTS, messageCount: 14, noteCount: 2, pollCount: 1, habitCount: 3 };

  expect(describeActivity(counts, ['Atlas'])).toBe('14 messages, 2 notes and a poll');
});

it('names who was out if nothing was written', () => {
  expect(describeActivity(ZERO_COUNTS, ['Atlas', 'Bee'])).toBe('Atlas and Bee were out');
});

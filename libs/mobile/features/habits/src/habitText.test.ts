import { createDateFormatter } from '@covey/mobile/core';
import { formatCompletions, formatCompletionTime, formatSchedule } from './habitText';

const formatter = createDateFormatter({
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
});

describe('formatSchedule', () => {
  it.each([
    { firstWeekday: 0, expected: 'Sun, Wed' },
    { firstWeekday: 1, expected: 'Wed, Sun' },
  ])('orders the days from firstWeekday $firstWeekday', ({ firstWeekday, expected }) => {
    expect(formatSchedule({ type: 'weekdays', days: [0, 3] }, { ...formatter, firstWeekday })).toBe(
      expected,
    );
  });
});

describe('formatCompletionTime', () => {
  it('adds the date when the time falls on another local date', () => {
    const completion = { date: '2027-01-08', completedAt: '2027-01-07T19:45:00.000Z' };

    expect(formatCompletionTime(completion, formatter)).toBe('19:45 (7 Jan)');
  });
});

describe('formatCompletions', () => {
  it.each([
    { memberName: 'Atlas', time: null, expected: 'Done by Atlas' },
    { memberName: null, time: '8:45', expected: 'Done at 8:45' },
    { memberName: null, time: null, expected: 'Done' },
  ])('omits null labels in "$expected"', ({ expected, ...completion }) => {
    expect(formatCompletions([completion])).toBe(expected);
  });

  it('lists both completions of a day that was checked on two devices', () => {
    const completions = [
      { memberName: 'Atlas', time: '8:45' },
      { memberName: 'Bee', time: '9:10' },
    ];

    expect(formatCompletions(completions)).toBe('Done by Atlas at 8:45 and by Bee at 9:10');
  });
});

import type { HabitSchedule } from '../records';
import { calculateBestStreak, calculateCompletionRate, calculateStreak } from './habitStatistics';

const DAILY: HabitSchedule = { type: 'daily', days: [] };
const MONDAY_WEDNESDAY_FRIDAY: HabitSchedule = { type: 'weekdays', days: [1, 3, 5] };
const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';

describe('calculateStreak', () => {
  it('counts consecutive days including today', () => {
    expect(calculateStreak(DAILY, [WEDNESDAY, THURSDAY, FRIDAY], FRIDAY)).toBe(3);
  });

  it('counts up to yesterday while today is not done', () => {
    expect(calculateStreak(DAILY, [WEDNESDAY, THURSDAY], FRIDAY)).toBe(2);
  });

  it('is 0 when neither yesterday nor today is done', () => {
    expect(calculateStreak(DAILY, [TUESDAY, WEDNESDAY], FRIDAY)).toBe(0);
  });

  it('stops at a missed day', () => {
    expect(calculateStreak(DAILY, [MONDAY, TUESDAY, THURSDAY, FRIDAY], FRIDAY)).toBe(2);
  });

  it('skips days outside the schedule', () => {
    expect(calculateStreak(MONDAY_WEDNESDAY_FRIDAY, [MONDAY, WEDNESDAY, FRIDAY], FRIDAY)).toBe(3);
  });

  it('does not count a completion outside the schedule', () => {
    expect(calculateStreak(MONDAY_WEDNESDAY_FRIDAY, [WEDNESDAY, THURSDAY], THURSDAY)).toBe(1);
  });

  it('is 0 on an unscheduled day after a missed scheduled day', () => {
    expect(calculateStreak(MONDAY_WEDNESDAY_FRIDAY, [MONDAY], THURSDAY)).toBe(0);
  });

  it('counts a day with two completions once', () => {
    expect(calculateStreak(DAILY, [FRIDAY, FRIDAY], FRIDAY)).toBe(1);
  });

  it('ignores a completion after today', () => {
    expect(calculateStreak(DAILY, [THURSDAY, FRIDAY], THURSDAY)).toBe(1);
  });

  it('is 0 for a schedule without days', () => {
    expect(calculateStreak({ type: 'weekdays', days: [] }, [FRIDAY], FRIDAY)).toBe(0);
  });

  it.each([
    ['America/New_York', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['Europe/London', ['2026-10-24', '2026-10-25', '2026-10-26']],
    ['America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
  ])('continues across a daylight saving change in %s', (timeZone, dates) => {
    setTimeZone(timeZone);

    expect(calculateStreak(DAILY, dates, dates[2])).toBe(3);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'uses the local weekday in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(calculateStreak(MONDAY_WEDNESDAY_FRIDAY, [MONDAY, WEDNESDAY, FRIDAY], FRIDAY)).toBe(3);
    },
  );
});

describe('calculateBestStreak', () => {
  it('finds a longer streak in the past', () => {
    expect(calculateBestStreak(DAILY, [MONDAY, TUESDAY, WEDNESDAY, FRIDAY], FRIDAY)).toBe(3);
  });

  it('skips days outside the schedule', () => {
    expect(calculateBestStreak(MONDAY_WEDNESDAY_FRIDAY, [MONDAY, WEDNESDAY], FRIDAY)).toBe(2);
  });
});

describe('calculateCompletionRate', () => {
  const habit = { schedule: DAILY, createdAt: `${MONDAY}T12:00:00.000Z` };

  it('counts from the creation date to yesterday while today is not done', () => {
    expect(calculateCompletionRate(habit, [TUESDAY, WEDNESDAY, THURSDAY], FRIDAY)).toBe(3 / 4);
  });

  it('starts at a completion before the creation date', () => {
    expect(calculateCompletionRate(habit, ['2027-01-02', MONDAY], MONDAY)).toBe(2 / 3);
  });

  it('covers the last 30 days', () => {
    expect(calculateCompletionRate(habit, [MONDAY, '2027-03-01'], '2027-03-01')).toBe(1 / 30);
  });

  it('counts only scheduled days', () => {
    const weeklyHabit = { ...habit, schedule: MONDAY_WEDNESDAY_FRIDAY };

    expect(calculateCompletionRate(weeklyHabit, [MONDAY, TUESDAY], THURSDAY)).toBe(1 / 2);
  });

  it('is null on the first day until it is done', () => {
    expect(calculateCompletionRate(habit, [], MONDAY)).toBeNull();
  });
});

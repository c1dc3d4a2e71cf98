import { listMonthWeeks } from './calendarWeeks';

describe('listMonthWeeks', () => {
  it.each([
    { firstWeekday: 0, expectedColumnIndex: 5 },
    { firstWeekday: 1, expectedColumnIndex: 4 },
    { firstWeekday: 6, expectedColumnIndex: 6 },
  ])(
    'puts a Friday in column $expectedColumnIndex when firstWeekday is $firstWeekday',
    ({ firstWeekday, expectedColumnIndex }) => {
      const [firstWeek] = listMonthWeeks('2027-01-20', firstWeekday);

      expect(firstWeek.indexOf('2027-01-01')).toBe(expectedColumnIndex);
    },
  );

  it('pads the last week with null', () => {
    expect(listMonthWeeks('2028-02-01', 1).at(-1)).toEqual([
      '2028-02-28',
      '2028-02-29',
      ...Array(5).fill(null),
    ]);
  });

  it('lists each date once when daylight saving skips midnight', () => {
    setTimeZone('America/Santiago');

    const dates = listMonthWeeks('2026-09-01', 1).flat().filter(Boolean);

    expect(dates.slice(4, 7)).toEqual(['2026-09-05', '2026-09-06', '2026-09-07']);
  });
});

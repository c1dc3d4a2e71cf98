import { getLocalDatesRange } from '@covey/domain';
import { createDateFormatter } from '@covey/mobile/core';
import { buildTestSpan } from '@covey/test/front/buildTestSpan';
import { describeSessionTimes } from './describeSessionTimes';

const formatter = createDateFormatter({
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
});

it.each([
  ['2027-01-05T11:02', '2027-01-05T12:26', '11:02 to 12:26'],
  ['2027-01-05T22:00', '2027-01-06T10:10', '22:00 to 10:10 the next day'],
  ['2027-01-05T22:00', '2027-01-07T10:10', '22:00 to 7 Jan, 10:10'],
  ['2027-01-05T22:00', null, '22:00 to now'],
  ['2027-01-04T22:00', '2027-01-05T10:10', 'Continued until 10:10'],
  ['2027-01-04T22:00', '2027-01-06T00:00', 'Continued all day'],
])('describes a session from %s to %s under 5 January as "%s"', (start, end, expectedText) => {
  const session = buildTestSpan('atlas', start, end);

  expect(describeSessionTimes(session, getLocalDatesRange('2027-01-05'), formatter)).toBe(
    expectedText,
  );
});

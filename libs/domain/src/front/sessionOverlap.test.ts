import { buildTestSpan } from '@covey/test/front/buildTestSpan';
import type { FrontSpan } from './frontSpans';
import { listOverlappingMemberIds } from './sessionOverlap';

function listOverlapsWithNineToTen(span: FrontSpan) {
  const range = { start: Date.parse('2027-01-08T09:00'), end: Date.parse('2027-01-08T10:00') };
  return listOverlappingMemberIds([span], range, new Date('2027-01-08T12:00'));
}

it('reports an open session that started earlier', () => {
  expect(listOverlapsWithNineToTen(buildTestSpan('atlas', '2027-01-08T08:00', null))).toEqual([
    'atlas',
  ]);
});

it('ignores an overlap of less than a minute', () => {
  expect(
    listOverlapsWithNineToTen(buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T09:00:40')),
  ).toEqual([]);
});

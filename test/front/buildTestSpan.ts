import type { FrontSpan } from '@covey/domain';

/** Times without an offset, such as 2027-01-08T09:00, are read in the test's time zone. */
export function buildTestSpan(
  memberId: string,
  start: string,
  end: string | null,
  { isCofront = false } = {},
): FrontSpan {
  return {
    memberId,
    start: Date.parse(start),
    end: end === null ? null : Date.parse(end),
    isCofront,
  };
}

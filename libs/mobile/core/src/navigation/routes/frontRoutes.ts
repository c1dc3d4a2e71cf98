import type { TimeRange } from '@covey/domain';

export interface FrontRouteParams {
  Front: undefined;
  FrontSessionDetail: { sessionId: string };
  /** Without `sessionId` it adds a past session, for `memberId` if given. */
  FrontSessionForm: { sessionId?: string; memberId?: string } | undefined;
  FrontHours: { range: TimeRange };
  CofrontPairs: { range: TimeRange };
  MemberFrontHistory: { memberId: string };
}

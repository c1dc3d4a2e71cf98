export interface FrontRouteParams {
  Front: undefined;
  FrontSessionDetail: { sessionId: string };
  MemberFrontHistory: { memberId: string };
}

export interface MemberRouteParams {
  Members: undefined;
  MemberProfile: { memberId: string };
  MemberForm: { memberId?: string; isCustomFront?: boolean } | undefined;
  Groups: undefined;
  GroupDetail: { groupId: string };
}

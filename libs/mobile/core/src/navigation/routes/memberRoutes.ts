export interface MemberRouteParams {
  Members: undefined;
  MemberProfile: { memberId: string };
  /** `isCustomFront` and `groupId` apply to a new member. */
  MemberForm: { memberId?: string; isCustomFront?: boolean; groupId?: string } | undefined;
  ArchivedMembers: undefined;
  CustomFronts: undefined;
  CustomFields: undefined;
  Groups: undefined;
  GroupDetail: { groupId: string };
  /** `parentId` applies to a new group. */
  GroupForm: { groupId?: string; parentId?: string } | undefined;
}

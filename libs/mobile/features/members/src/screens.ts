import type { ScreenDefinitions } from '@covey/mobile/core';
import { CustomFieldsScreen } from './custom-fields/CustomFieldsScreen';
import { MemberFormScreen } from './form/MemberFormScreen';
import { ArchivedMembersScreen } from './list/ArchivedMembersScreen';
import { CustomFrontsScreen } from './list/CustomFrontsScreen';
import { MembersScreen } from './list/MembersScreen';
import { MemberProfileScreen } from './profile/MemberProfileScreen';

export const memberScreens = {
  Members: {
    component: MembersScreen,
    presentation: 'tab',
    backLabel: ({ capitalizedPlural }) => capitalizedPlural,
  },
  MemberProfile: { component: MemberProfileScreen, presentation: 'tab', backLabel: 'Profile' },
  MemberForm: { component: MemberFormScreen, presentation: 'modal' },
  ArchivedMembers: { component: ArchivedMembersScreen, presentation: 'tab', backLabel: 'Archived' },
  CustomFronts: { component: CustomFrontsScreen, presentation: 'tab', backLabel: 'Custom fronts' },
  CustomFields: { component: CustomFieldsScreen, presentation: 'tab' },
} satisfies ScreenDefinitions;

import type { NavigatorScreenParams } from '@react-navigation/native';

/** The first screen of each tab. */
export const TAB_ROUTE_NAMES = {
  HomeTab: 'Home',
  MembersTab: 'Members',
  FrontTab: 'Front',
  ChatTab: 'Chat',
  MoreTab: 'More',
} as const;

export type TabName = keyof typeof TAB_ROUTE_NAMES;

export interface ShellRouteParams {
  Welcome: undefined;
  SystemSetup: undefined;
  FirstMemberSetup: undefined;
  ExistingData: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Home: undefined;
  More: undefined;
}

import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabName = 'HomeTab' | 'MembersTab' | 'FrontTab' | 'ChatTab' | 'MoreTab';

export interface ShellRouteParams {
  Welcome: undefined;
  SystemSetup: undefined;
  FirstMemberSetup: undefined;
  ExistingData: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Home: undefined;
  More: undefined;
}

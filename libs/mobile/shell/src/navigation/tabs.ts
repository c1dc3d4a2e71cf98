import type { RouteName, TabName } from '@covey/mobile/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';

export const TABS: Record<TabName, { initialRouteName: RouteName; icon: LucideIcon }> = {
  HomeTab: { initialRouteName: 'Home', icon: House },
  MembersTab: { initialRouteName: 'Members', icon: UsersRound },
  FrontTab: { initialRouteName: 'Front', icon: ArrowLeftRight },
  ChatTab: { initialRouteName: 'Chat', icon: MessageCircle },
  MoreTab: { initialRouteName: 'More', icon: LayoutGrid },
};

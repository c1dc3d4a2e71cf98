import { TAB_ROUTE_NAMES, useMemberTerm, type TabName } from '@covey/mobile/core';
import { createStyles, Icon, radius, size, spacing, Text, Touchable } from '@covey/mobile/ui';
import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import { use } from 'react';
import { Platform, View, type AccessibilityProps } from 'react-native';

const TAB_ICONS = {
  HomeTab: House,
  MembersTab: UsersRound,
  FrontTab: ArrowLeftRight,
  ChatTab: MessageCircle,
  MoreTab: LayoutGrid,
};

// iOS has no tab role. VoiceOver says "tab, 1 of 5" for a button inside a tab bar.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_BAR_ROLE_PROPS: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): React.JSX.Element {
  const styles = useStyles();
  const memberTerm = useMemberTerm();

  return (
    <Touchable role={TAB_ROLE} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={TAB_ICONS[name]} size={22} tone={isSelected ? 'brand' : 'textSecondary'} />
      </View>
      <Text
        variant="label"
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {name === 'MembersTab' ? memberTerm.capitalizedPlural : TAB_ROUTE_NAMES[name]}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): React.JSX.Element {
  const styles = useStyles();
  const reportLayout = use(TabBarLayoutCallbackContext);
  const insetStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const selectTab = (name: string, key: string): void => {
    // The stack of the selected tab returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View
      {...TAB_BAR_ROLE_PROPS}
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      style={[styles.bar, insetStyle]}
    >
      {state.routes.map(({ name, key }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(name, key)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radius.control,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  selectedIndicator: { backgroundColor: colors.brandContainer },
  label: { fontSize: 11 },
}));

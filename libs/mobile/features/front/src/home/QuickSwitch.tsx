import { useLiveQuery } from '@covey/mobile/core';
import { MemberAvatar, useMembers, useSwitchFront } from '@covey/mobile/member-ui';
import {
  radius,
  Row,
  Section,
  spacing,
  Text,
  Touchable,
  useDoubleTapGuard,
} from '@covey/mobile/ui';
import { listQuickSwitchIds } from '@covey/storage';
import { StyleSheet } from 'react-native';

const SLOT_COUNT = 5;

export function QuickSwitch(): React.JSX.Element | null {
  const members = useMembers(useLiveQuery(listQuickSwitchIds, SLOT_COUNT));
  // A switch reorders the row, so the second tap of a double tap would hit someone else.
  const switchFront = useDoubleTapGuard(useSwitchFront());
  if (members.length === 0) return null;

  return (
    <Section title="Quick switch">
      <Row align="flex-start" style={styles.row}>
        {members.map((member) => (
          <Touchable
            key={member.id}
            role="button"
            aria-label={`Switch to ${member.name}`}
            accessibilityHint="Press and hold to co-front instead"
            onPress={() => switchFront([member.id])}
            onLongPress={() => switchFront([member.id], { isCofront: true })}
            style={styles.slot}
          >
            <MemberAvatar member={member} size={52} />
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {member.name}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm },
  slot: {
    width: `${100 / SLOT_COUNT}%`,
    alignItems: 'center',
    gap: spacing.xs,
    padding: 2,
    borderRadius: radius.card,
  },
  name: { maxWidth: '100%' },
});

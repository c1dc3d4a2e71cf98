import { formatNumber } from '@covey/mobile/core';
import { radius, Row, spacing, Text, Touchable } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';
import { MemberChip } from '../MemberChip';

const MAX_CHIP_COUNT = 8;

interface MemberChipGroupProps {
  memberIds: readonly string[];
  /** Makes each chip a button. */
  onPressMember?: (memberId: string) => void;
}

/** The chips of the first few members, then a count of the rest. */
export function MemberChipGroup({
  memberIds,
  onPressMember,
}: MemberChipGroupProps): React.JSX.Element {
  const hiddenCount = memberIds.length - MAX_CHIP_COUNT;

  return (
    <Row isWrapping gap="sm">
      {memberIds.slice(0, MAX_CHIP_COUNT).map((memberId) =>
        onPressMember === undefined ? (
          <MemberChip key={memberId} memberId={memberId} />
        ) : (
          <Touchable
            key={memberId}
            role="button"
            hitSlop={spacing.xs}
            onPress={() => onPressMember(memberId)}
            style={styles.button}
          >
            <MemberChip memberId={memberId} />
          </Touchable>
        ),
      )}
      {hiddenCount > 0 && (
        <Text variant="bodySmall" tone="textSecondary">
          and {formatNumber(hiddenCount)} more
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%', borderRadius: radius.full } });

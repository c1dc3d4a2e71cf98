import { useLiveQuery } from '@covey/mobile/core';
import { IconButton, radius, Row, size, spacing, Text, Touchable } from '@covey/mobile/ui';
import { listSuggestedMemberIds, type MemberScope } from '@covey/storage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MemberAvatar } from '../MemberAvatar';
import { MemberChip } from '../MemberChip';
import { useMemberPicker } from '../picker/useMemberPicker';
import { useMembers } from '../useMember';

const MAX_OPTION_COUNT = 6;
const OPTION_WIDTH = size.chip + spacing.sm;
const RESERVED_NAME_WIDTH = 56;
const VERTICAL_HIT_SLOP = (size.touchTarget - size.chip) / 2;
const HIT_SLOP = {
  top: VERTICAL_HIT_SLOP,
  bottom: VERTICAL_HIT_SLOP,
  left: spacing.xs,
  right: spacing.xs,
};

interface MemberStripProps extends MemberScope {
  /** Names the choice for screen readers and titles the picker, such as "Speaking as". */
  label: string;
  /** Also shows `label` at the start of the row. */
  isLabelVisible?: boolean;
  selectedId: string | null;
  onChange: (memberId: string) => void;
}

/** Options keep their order when the selection changes. A selection from the picker comes first. */
function listOptionIds(
  suggestedIds: string[],
  selectedId: string | null,
  availableWidth: number,
): string[] {
  const optionCount = Math.max(1, Math.floor(availableWidth / OPTION_WIDTH));
  const optionIds = suggestedIds.slice(0, optionCount);
  if (selectedId === null || optionIds.includes(selectedId)) return optionIds;
  return [selectedId, ...optionIds].slice(0, optionCount);
}

/** A radio group of the suggested members, with a button for the full picker. */
export function MemberStrip({
  label,
  isLabelVisible = false,
  selectedId,
  onChange,
  ...scope
}: MemberStripProps): React.JSX.Element {
  const { pickMember } = useMemberPicker();
  const [rowWidth, setRowWidth] = useState(0);
  const suggestedIds = useLiveQuery(listSuggestedMemberIds, scope, MAX_OPTION_COUNT);
  const { fontScale } = useWindowDimensions();
  const availableWidth = rowWidth - size.iconButton - RESERVED_NAME_WIDTH * fontScale;
  const members = useMembers(listOptionIds(suggestedIds, selectedId, availableWidth));

  const pickOtherMember = async (): Promise<void> => {
    const memberId = await pickMember({ ...scope, title: label, selectedId });
    if (memberId !== null) onChange(memberId);
  };

  return (
    <Row gap="sm" style={styles.strip}>
      {isLabelVisible && (
        <Text aria-hidden variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
      <Row
        isFlexible
        gap="sm"
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        {members.length > 0 && (
          <Row
            role="radiogroup"
            aria-label={label}
            gap="sm"
            style={[styles.strip, styles.shrinkable]}
          >
            {members.map((member) => {
              const isSelected = member.id === selectedId;
              return (
                <Touchable
                  key={member.id}
                  role="radio"
                  aria-label={member.name}
                  aria-checked={isSelected}
                  hitSlop={HIT_SLOP}
                  onPress={() => onChange(member.id)}
                  style={[styles.option, isSelected && styles.shrinkable]}
                >
                  {isSelected ? (
                    <MemberChip memberId={member.id} />
                  ) : (
                    <MemberAvatar member={member} size={size.chip} />
                  )}
                </Touchable>
              );
            })}
          </Row>
        )}
        <IconButton icon={Ellipsis} label="Choose someone else" onPress={pickOtherMember} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: size.touchTarget },
  option: { borderRadius: radius.full },
  shrinkable: { flexShrink: 1 },
});

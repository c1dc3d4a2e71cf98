import type { SwitchRequest } from '@covey/domain';
import { formatList, useDateFormatter, useNow } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import { Chip, Divider, Row, spacing, SwitchRow, Text, useOpenSheet } from '@covey/mobile/ui';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import { FrontNoteSheet } from '../session/FrontNoteSheet';
import { useStartTimeMenu } from './useStartTimeMenu';

interface SwitchOptionsProps {
  fronterIds: string[];
  request: SwitchRequest;
  startError: string | null;
  onChange: (changes: Partial<SwitchRequest>) => void;
}

export function SwitchOptions({
  fronterIds,
  request,
  startError,
  onChange,
}: SwitchOptionsProps): React.JSX.Element {
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const openSheet = useOpenSheet();
  const openStartTimeMenu = useStartTimeMenu(request.start, (start) => onChange({ start }));
  const fronterNames = useMembers(fronterIds).map(({ name }) => name);
  const startText = request.start === null ? 'Now' : formatDayAndTime(request.start, now);

  return (
    <View style={styles.options}>
      <Divider />
      {fronterNames.length > 0 && (
        <SwitchRow
          icon={UserRoundPlus}
          title="Co-front"
          subtitle={`Keep ${formatList(fronterNames)} in front too`}
          numberOfLines={1}
          isChecked={request.isCofront}
          onChange={(isCofront) => onChange({ isCofront })}
        />
      )}
      <Row
        isWrapping
        gap="sm"
        style={[styles.chips, fronterNames.length === 0 && styles.underDivider]}
      >
        <Chip
          icon={Clock}
          label={startText}
          accessibilityLabel={`Start: ${startText}`}
          onPress={openStartTimeMenu}
        />
        <Chip
          icon={PencilLine}
          label={request.note === null ? 'Add a note' : 'Edit note'}
          onPress={() =>
            openSheet(
              <FrontNoteSheet note={request.note} onSubmit={(note) => onChange({ note })} />,
            )
          }
        />
        {startError !== null && (
          <Text role="alert" aria-live="polite" variant="caption" tone="error" style={styles.error}>
            {startError}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.gutter, marginTop: -spacing.md },
  chips: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  error: { width: '100%' },
  underDivider: { paddingTop: spacing.md },
});

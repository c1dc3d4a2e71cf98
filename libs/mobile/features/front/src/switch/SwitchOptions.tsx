import type { SwitchRequest } from '@covey/domain';
import { formatList, useDateFormatter, useNow } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import {
  ChipList,
  Divider,
  spacing,
  Stack,
  SwitchRow,
  Text,
  useAnnouncement,
  useOpenSheet,
} from '@covey/mobile/ui';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FrontNoteSheet } from '../session/FrontNoteSheet';
import { useStartTimeMenu } from './useStartTimeMenu';

/** With larger text, the subtitle would take too much height from the member list. */
const MAX_SUBTITLE_FONT_SCALE = 1.3;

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
  const hasSubtitle = useWindowDimensions().fontScale <= MAX_SUBTITLE_FONT_SCALE;
  const openSheet = useOpenSheet();
  const openStartTimeMenu = useStartTimeMenu(request.start, (start) => onChange({ start }));
  const fronterNames = useMembers(fronterIds).map(({ name }) => name);
  const startText = request.start === null ? 'Now' : formatDayAndTime(request.start, now);
  useAnnouncement(startError ?? undefined);

  const startChip = {
    id: 'start',
    icon: Clock,
    label: startText,
    accessibilityLabel: `Start: ${startText}`,
    onPress: openStartTimeMenu,
  };
  const noteChip = {
    id: 'note',
    icon: PencilLine,
    label: request.note === null ? 'Add a note' : 'Edit note',
    onPress: () =>
      openSheet(<FrontNoteSheet note={request.note} onSubmit={(note) => onChange({ note })} />),
  };

  return (
    <View style={styles.options}>
      <Divider />
      {fronterNames.length > 0 && (
        <SwitchRow
          icon={UserRoundPlus}
          title="Co-front"
          subtitle={hasSubtitle ? `Keep ${formatList(fronterNames)} in front` : null}
          numberOfLines={1}
          isChecked={request.isCofront}
          onChange={(isCofront) => onChange({ isCofront })}
        />
      )}
      <Stack style={[styles.chips, fronterNames.length === 0 && styles.underDivider]}>
        <ChipList chips={[startChip, noteChip]} />
        {startError !== null && (
          <Text role="alert" variant="caption" tone="error">
            {startError}
          </Text>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.gutter, marginTop: -spacing.md },
  chips: { paddingHorizontal: spacing.gutter },
  underDivider: { paddingTop: spacing.sm },
});

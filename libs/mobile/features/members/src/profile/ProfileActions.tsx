import { countCharacters, type Member } from '@covey/domain';
import { useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { useSwitchFront } from '@covey/mobile/member-ui';
import { Button, Notice, Row, useCommand, useDoubleTapGuard } from '@covey/mobile/ui';
import { endMemberFront, listFronterIds, unarchiveMember } from '@covey/storage';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';

const MAX_BUTTON_NAME_LENGTH = 20;

function FrontButton({ member: { id, name } }: { member: Member }): React.JSX.Element {
  const runCommand = useCommand();
  const switchFront = useSwitchFront();
  const isFronting = useLiveQuery(listFronterIds).includes(id);
  const switchLabel =
    countCharacters(name) > MAX_BUTTON_NAME_LENGTH ? 'Switch in' : `Switch to ${name}`;
  const toggleFront = useDoubleTapGuard(() =>
    isFronting
      ? runCommand((store) => endMemberFront(store, id), { undoMessage: `${name} left the front` })
      : switchFront([id]),
  );

  return (
    <Button
      label={isFronting ? 'End front' : switchLabel}
      icon={isFronting ? LogOut : ArrowLeftRight}
      onPress={toggleFront}
    />
  );
}

function ArchivedNotice({ member: { id, name } }: { member: Member }): React.JSX.Element {
  const runCommand = useCommand();
  const unarchiveProfile = (): boolean =>
    runCommand((store) => unarchiveMember(store, id), { undoMessage: `${name} unarchived` });

  return (
    <Notice
      icon={Archive}
      message="This profile is archived. Its history is kept, and it stays out of lists."
      action={{ label: 'Unarchive', onPress: unarchiveProfile }}
    />
  );
}

export function ProfileActions({ member }: { member: Member }): React.JSX.Element {
  const navigation = useAppNavigation();

  if (member.archived) return <ArchivedNotice member={member} />;
  return (
    <Row gap="sm" isWrapping>
      <View style={styles.action}>
        <FrontButton member={member} />
      </View>
      {!member.isCustomFront && (
        <View style={styles.action}>
          <Button
            variant="secondary"
            label="Leave a note"
            icon={PenLine}
            onPress={() => navigation.navigate('NoteForm', { memberId: member.id })}
          />
        </View>
      )}
    </Row>
  );
}

// Sized by its label, so the buttons stack before a label has to wrap.
const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });

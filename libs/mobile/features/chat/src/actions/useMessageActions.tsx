import { MAX_MESSAGE_LENGTH, type Message } from '@covey/domain';
import { useDeviceServices, useRecordStore } from '@covey/mobile/core';
import { useMemberPicker } from '@covey/mobile/member-ui';
import {
  TextInputSheet,
  useCommand,
  useOpenSheet,
  useShowSnackbar,
  type MenuItem,
} from '@covey/mobile/ui';
import { deleteRecord, editMessage } from '@covey/storage';
import Copy from 'lucide-react-native/icons/copy';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { getSpeakerScope } from '../channels/getSpeakerScope';
import type { Thread } from '../thread/ThreadContext';
import { ReactionListSheet } from './ReactionListSheet';

export function useMessageActions(
  { id, text, authorMemberId, reactions }: Message,
  { channel, startReply }: Thread,
): MenuItem[] {
  const store = useRecordStore();
  const { clipboard } = useDeviceServices();
  const { pickMember } = useMemberPicker();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const showSnackbar = useShowSnackbar();

  const copyText = (): void => {
    clipboard.setText(text ?? '');
    showSnackbar({ message: 'Copied' });
  };
  const editText = (): Promise<void> =>
    openSheet(
      <TextInputSheet
        multiline
        title="Edit message"
        label="Message"
        initialValue={text ?? ''}
        characterLimit={MAX_MESSAGE_LENGTH}
        onSubmit={(newText) => editMessage(store, id, { text: newText })}
      />,
    );
  const changeAuthor = async (): Promise<void> => {
    const newAuthorId = await pickMember({
      ...getSpeakerScope(channel),
      includesArchived: true,
      title: 'Who wrote this?',
      selectedId: authorMemberId,
    });
    if (newAuthorId === null || newAuthorId === authorMemberId) return;
    runCommand(() => editMessage(store, id, { authorMemberId: newAuthorId }), {
      undoMessage: 'Author changed',
    });
  };
  const showReactions = (): Promise<void> => openSheet(<ReactionListSheet reactions={reactions} />);
  const deleteMessage = (): boolean =>
    runCommand(() => deleteRecord(store, 'Message', id), { undoMessage: 'Message deleted' });

  const actions: (MenuItem | false)[] = [
    { title: 'Reply', icon: Reply, onPress: () => startReply(id) },
    text !== null && { title: 'Copy text', icon: Copy, onPress: copyText },
    { title: text === null ? 'Add a caption' : 'Edit', icon: Pencil, onPress: editText },
    { title: 'Change author', icon: UserRoundPen, onPress: changeAuthor },
    reactions.length > 0 && { title: 'See who reacted', icon: Heart, onPress: showReactions },
    { title: 'Delete', icon: Trash2, variant: 'destructive', onPress: deleteMessage },
  ];
  return actions.filter((action) => action !== false);
}

import { useAppNavigation } from '@covey/mobile/core';
import { IconButton, useCommand, useGoBack, useMenu } from '@covey/mobile/ui';
import { closePoll, deleteRecord, type PollWithResults } from '@covey/storage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

interface PollMenuButtonProps {
  poll: PollWithResults;
  isClosed: boolean;
}

export function PollMenuButton({ poll, isClosed }: PollMenuButtonProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const runCommand = useCommand();
  const showMenu = useMenu();
  const hasVotes = poll.results.voterCount > 0;

  const deletePoll = (): void => {
    const options = { undoMessage: 'Poll deleted' };
    if (runCommand((store) => deleteRecord(store, 'Poll', poll.id), options)) goBack();
  };

  const openMenu = (): void =>
    showMenu({
      title: poll.question,
      items: [
        {
          title: 'Edit poll',
          subtitle: hasVotes ? 'Not possible once there are votes' : null,
          icon: Pencil,
          isDisabled: hasVotes,
          onPress: () => navigation.navigate('PollForm', { pollId: poll.id }),
        },
        !isClosed && {
          title: 'Close poll now',
          subtitle: 'Ends voting and shows the results',
          icon: Lock,
          onPress: () =>
            runCommand((store) => closePoll(store, poll.id), { undoMessage: 'Poll closed' }),
        },
        { title: 'Delete poll', icon: Trash, variant: 'destructive', onPress: deletePoll },
      ],
    });

  return <IconButton icon={Ellipsis} label="Poll actions" onPress={openMenu} />;
}

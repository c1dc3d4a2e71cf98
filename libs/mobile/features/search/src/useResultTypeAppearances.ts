import { useMemberTerm } from '@covey/mobile/core';
import { accentColors } from '@covey/mobile/ui';
import type { SearchResultType } from '@covey/storage';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Folder from 'lucide-react-native/icons/folder';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import Vote from 'lucide-react-native/icons/vote';

interface ResultTypeAppearance {
  label: string;
  icon: LucideIcon;
  color: string;
}

export function useResultTypeAppearances(): Record<SearchResultType, ResultTypeAppearance> {
  const memberTerm = useMemberTerm();

  return {
    Member: { label: memberTerm.capitalizedPlural, icon: UsersRound, color: accentColors.violet },
    Group: { label: 'Groups', icon: Folder, color: accentColors.orange },
    Note: { label: 'Notes', icon: NotebookPen, color: accentColors.amber },
    Message: { label: 'Messages', icon: MessageCircle, color: accentColors.sky },
    FrontSession: { label: 'Front notes', icon: ArrowLeftRight, color: accentColors.violet },
    FrontComment: { label: 'Front comments', icon: MessageSquare, color: accentColors.violet },
    Habit: { label: 'Habits', icon: CircleCheck, color: accentColors.emerald },
    SleepLog: { label: 'Sleep notes', icon: Moon, color: accentColors.indigo },
    Poll: { label: 'Polls', icon: Vote, color: accentColors.rose },
  };
}

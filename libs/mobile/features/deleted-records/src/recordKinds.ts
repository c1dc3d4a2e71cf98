import type { MemberTermForms, SystemFeature } from '@covey/domain';
import { accentColors } from '@covey/mobile/ui';
import type { DeletedRecord, DeletedRecordType } from '@covey/storage';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Vote from 'lucide-react-native/icons/vote';

export interface RecordKind {
  label: string;
  icon: LucideIcon;
  color?: string;
  /** The noun for the records that were deleted with it. */
  dependentNoun?: string;
  /** The noun for the record that holds it. */
  parentNoun?: string;
  /** The feature that must be on for the record to show. */
  feature?: SystemFeature;
}

const RECORD_KINDS: Record<Exclude<DeletedRecordType, 'Member'>, RecordKind> = {
  Group: { label: 'Group', icon: UsersRound },
  CustomFieldDef: { label: 'Custom field', icon: TextCursorInput },
  FrontSession: {
    label: 'Front session',
    icon: ArrowLeftRight,
    color: accentColors.violet,
    dependentNoun: 'comment',
  },
  FrontComment: {
    label: 'Comment',
    icon: MessageSquare,
    color: accentColors.violet,
    parentNoun: 'front session',
  },
  Channel: { label: 'Channel', icon: Hash, color: accentColors.sky, dependentNoun: 'message' },
  Message: {
    label: 'Message',
    icon: MessageCircle,
    color: accentColors.sky,
    parentNoun: 'channel',
  },
  Note: { label: 'Note', icon: NotebookPen, color: accentColors.amber },
  Habit: { label: 'Habit', icon: CircleCheck, dependentNoun: 'completion', feature: 'habits' },
  SleepLog: { label: 'Sleep log', icon: Moon, color: accentColors.indigo, feature: 'sleep' },
  Poll: {
    label: 'Poll',
    icon: Vote,
    color: accentColors.rose,
    dependentNoun: 'vote',
    feature: 'polls',
  },
};

export function getRecordKind(
  { type, isCustomFront }: DeletedRecord,
  memberTerm: MemberTermForms,
): RecordKind {
  if (type !== 'Member') return RECORD_KINDS[type];
  return {
    label: isCustomFront ? 'Custom front' : memberTerm.capitalizedSingular,
    icon: UserRound,
  };
}

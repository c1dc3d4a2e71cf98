import { accentColors, ListRow, type ListRowProps } from '@covey/mobile/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Vote from 'lucide-react-native/icons/vote';

const APPEARANCES = {
  channel: { icon: MessageCircle, iconColor: accentColors.sky },
  note: { icon: NotebookPen, iconColor: accentColors.amber },
  poll: { icon: Vote, iconColor: accentColors.rose },
  habit: { icon: CircleCheck, iconColor: accentColors.emerald },
  sleep: { icon: Moon, iconColor: accentColors.indigo },
};

interface ActivityRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  kind: keyof typeof APPEARANCES;
}

export function ActivityRow({ kind, ...rowProps }: ActivityRowProps): React.JSX.Element {
  return <ListRow hasChevron numberOfLines={2} {...APPEARANCES[kind]} {...rowProps} />;
}

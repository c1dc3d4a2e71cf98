import { accentColors, EmptyState } from '@covey/mobile/ui';
import Bell from 'lucide-react-native/icons/bell';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';

interface NotesEmptyStateProps {
  isFiltered: boolean;
  onAdd: () => void;
}

export function NotesEmptyState({ isFiltered, onAdd }: NotesEmptyStateProps): React.JSX.Element {
  return (
    <EmptyState
      icon={NotebookPen}
      sideIcons={[Lightbulb, Bell]}
      color={accentColors.amber}
      title={isFiltered ? 'No notes here yet' : 'Write your first note'}
      message="Keep a journal, save a thought or leave a reminder for whoever’s out next."
      action={{ label: 'Write a note', icon: Plus, onPress: onAdd }}
    />
  );
}

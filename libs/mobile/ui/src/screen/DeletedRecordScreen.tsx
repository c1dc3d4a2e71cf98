import { useAppNavigation } from '@covey/mobile/core';
import Trash from 'lucide-react-native/icons/trash';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from './Screen';

/** Replaces a detail screen whose record was deleted, perhaps on another device. */
export function DeletedRecordScreen({ title }: { title: string }): React.JSX.Element {
  const navigation = useAppNavigation();

  return (
    <Screen>
      <EmptyState
        icon={Trash}
        title={title}
        message="Deleted things can be restored for 30 days."
        action={{
          label: 'Open Recently deleted',
          variant: 'tonal',
          onPress: () => navigation.navigate('DeletedRecords'),
        }}
      />
    </Screen>
  );
}

import { useLiveQuery } from '@covey/mobile/core';
import {
  Button,
  EmptyState,
  Screen,
  useCommand,
  useDoubleTapGuard,
  useOpenSheet,
  VirtualList,
} from '@covey/mobile/ui';
import { listCustomFields, moveCustomField } from '@covey/storage';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { CustomFieldRow } from './CustomFieldRow';
import { NewCustomFieldSheet } from './NewCustomFieldSheet';

export function CustomFieldsScreen(): React.JSX.Element {
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const definitions = useLiveQuery(listCustomFields);
  const addAction = {
    label: 'Add a field',
    icon: Plus,
    onPress: () => openSheet(<NewCustomFieldSheet />),
  };
  const moveField = useDoubleTapGuard((fieldId: string, newIndex: number) =>
    runCommand((store) => moveCustomField(store, fieldId, newIndex)),
  );

  return (
    <Screen title="Custom fields" footer={definitions.length > 0 && <Button {...addAction} />}>
      {definitions.length === 0 ? (
        <EmptyState
          icon={ListPlus}
          sideIcons={[Hash, Calendar]}
          title="Make profiles your own"
          message="Add anything you’d like to know about each other: an age, a birthday, a favorite song."
          action={addAction}
        />
      ) : (
        <VirtualList
          data={definitions}
          renderItem={({ item, index }) => (
            <CustomFieldRow
              definition={item}
              isFirst={index === 0}
              isLast={index === definitions.length - 1}
              onMove={(indexOffset) => moveField(item.id, index + indexOffset)}
            />
          )}
        />
      )}
    </Screen>
  );
}

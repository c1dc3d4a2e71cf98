import { DELETED_RECORD_RETENTION_DAYS, MAX_NAME_LENGTH, type CustomFieldDef } from '@covey/domain';
import { useRecordStore } from '@covey/mobile/core';
import { TextInputSheet, useCommand, useMenu, useOpenSheet } from '@covey/mobile/ui';
import { deleteRecord, renameCustomField } from '@covey/storage';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

export function useCustomFieldMenu({ id, label }: CustomFieldDef): () => void {
  const store = useRecordStore();
  const openSheet = useOpenSheet();
  const showMenu = useMenu();
  const runCommand = useCommand();

  const renameField = (): Promise<void> =>
    openSheet(
      <TextInputSheet
        title="Rename field"
        label="Field name"
        initialValue={label}
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmit={(newLabel) => renameCustomField(store, id, newLabel)}
      />,
    );
  const deleteField = (): boolean =>
    runCommand(() => deleteRecord(store, 'CustomFieldDef', id), { undoMessage: 'Field deleted' });

  return () =>
    showMenu({
      title: label,
      items: [
        { title: 'Rename', icon: Pencil, onPress: renameField },
        {
          title: 'Delete',
          subtitle: `Removes it from every profile. You can restore it, with what’s filled in, for ${DELETED_RECORD_RETENTION_DAYS} days.`,
          icon: Trash,
          variant: 'destructive',
          onPress: deleteField,
        },
      ],
    });
}

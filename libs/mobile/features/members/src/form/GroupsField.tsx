import { formatList, useLiveQuery } from '@covey/mobile/core';
import { GroupTile } from '@covey/mobile/member-ui';
import {
  Button,
  CheckRow,
  PickerField,
  Sheet,
  useCloseSheet,
  useOpenSheet,
  VirtualList,
} from '@covey/mobile/ui';
import { getGroupTree } from '@covey/storage';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { MemberFormFieldProps } from './MemberFormFieldProps';

interface GroupsSheetProps {
  initialGroupIds: string[];
  onChange: (groupIds: string[]) => void;
}

function GroupsSheet({ initialGroupIds, onChange }: GroupsSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const groups = useLiveQuery(getGroupTree);
  const [groupIds, setGroupIds] = useState(initialGroupIds);

  const setGroupSelected = (groupId: string, isSelected: boolean): void => {
    const newGroupIds = isSelected
      ? [...groupIds, groupId]
      : groupIds.filter((id) => id !== groupId);
    setGroupIds(newGroupIds);
    onChange(newGroupIds);
  };

  return (
    <Sheet isTall title="Groups" footer={<Button label="Done" onPress={closeSheet} />}>
      <VirtualList
        hasGutter={false}
        data={groups}
        renderItem={({ item: group }) => (
          <CheckRow
            title={group.name}
            leading={<GroupTile group={group} />}
            isChecked={groupIds.includes(group.id)}
            onChange={(isSelected) => setGroupSelected(group.id, isSelected)}
          />
        )}
      />
    </Sheet>
  );
}

export function GroupsField({ control }: MemberFormFieldProps): React.JSX.Element | null {
  const openSheet = useOpenSheet();
  const groups = useLiveQuery(getGroupTree);
  const { value: groupIds, onChange } = useController({ control, name: 'groupIds' }).field;
  const groupNames = groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);

  if (groups.length === 0) return null;
  return (
    <PickerField
      label="Groups"
      icon={FolderTree}
      placeholder="None"
      valueText={groupNames.length === 0 ? null : formatList(groupNames)}
      onPress={() => openSheet(<GroupsSheet initialGroupIds={groupIds} onChange={onChange} />)}
    />
  );
}

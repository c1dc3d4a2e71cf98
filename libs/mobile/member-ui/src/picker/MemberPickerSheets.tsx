import { formatNumber } from '@covey/mobile/core';
import { Button, Row, Sheet, useCloseSheet } from '@covey/mobile/ui';
import type { MemberScope } from '@covey/storage';
import { useState } from 'react';
import { MemberPickerList } from './MemberPickerList';

export interface SingleMemberRequest extends MemberScope {
  title: string;
  selectedId?: string | null;
}

interface SingleMemberSheetProps extends SingleMemberRequest {
  /** Adds a button that chooses no one. */
  noneLabel?: string;
  onSelect: (memberId: string | null) => void;
}

export function SingleMemberSheet({
  title,
  selectedId = null,
  noneLabel,
  onSelect,
  ...scope
}: SingleMemberSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const selectMember = (memberId: string | null): void => {
    onSelect(memberId);
    closeSheet();
  };

  return (
    <Sheet
      isTall
      title={title}
      footer={
        noneLabel && <Button label={noneLabel} variant="tonal" onPress={() => selectMember(null)} />
      }
    >
      <MemberPickerList
        {...scope}
        selectionMode="single"
        selectedIds={selectedId === null ? [] : [selectedId]}
        onChange={([memberId = null]) => selectMember(memberId)}
      />
    </Sheet>
  );
}

export interface MultipleMembersRequest extends MemberScope {
  title: string;
  selectedIds?: readonly string[];
}

export function MultipleMembersSheet({
  title,
  selectedIds: initialIds = [],
  onSelect,
  ...scope
}: MultipleMembersRequest & { onSelect: (memberIds: string[]) => void }): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const [selectedIds, setSelectedIds] = useState([...initialIds]);
  const isSelectionChanged =
    selectedIds.length !== initialIds.length || selectedIds.some((id) => !initialIds.includes(id));
  const confirmSelection = (): void => {
    onSelect(selectedIds);
    closeSheet();
  };

  return (
    <Sheet
      isTall
      title={title}
      hasUnsavedInput={isSelectionChanged}
      footer={
        <Row gap="sm" isWrapping>
          {selectedIds.length > 0 && (
            <Button
              isFlexible
              label={`Clear (${formatNumber(selectedIds.length)})`}
              variant="tonal"
              onPress={() => setSelectedIds([])}
            />
          )}
          <Button isFlexible label="Done" onPress={confirmSelection} />
        </Row>
      }
    >
      <MemberPickerList
        {...scope}
        selectionMode="multiple"
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}

import {
  findSwitchStartConflict,
  isRedundantSwitch,
  listDistinctMemberIds,
  type SwitchRequest,
} from '@covey/domain';
import { formatList, useLiveQuery } from '@covey/mobile/core';
import { MemberPickerList, useMembers, useSwitchFront } from '@covey/mobile/member-ui';
import { Button, Sheet, useCloseSheet } from '@covey/mobile/ui';
import { listOpenSessions } from '@covey/storage';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SwitchOptions } from './SwitchOptions';

function getSubmitLabel(names: string[], isCofront: boolean, isRedundant: boolean): string {
  if (names.length === 0) return 'Choose someone';
  if (isRedundant) return 'Already fronting';
  return isCofront ? `Add ${formatList(names)} to the front` : `Switch to ${formatList(names)}`;
}

export function SwitchSheet({ isCofront = false }: { isCofront?: boolean }): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const switchFront = useSwitchFront();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const openSessions = useLiveQuery(listOpenSessions);
  const fronterIds = listDistinctMemberIds(openSessions);
  const [request, setRequest] = useState<SwitchRequest>({
    memberIds: [],
    isCofront,
    start: null,
    note: null,
  });
  const names = useMembers(request.memberIds).map(({ name }) => name);
  const isRedundant = isRedundantSwitch(fronterIds, request);
  const startError = findSwitchStartConflict(openSessions, request);

  const changeRequest = (changes: Partial<SwitchRequest>): void =>
    setRequest((current) => ({ ...current, ...changes }));
  const submitRequest = (): void => {
    if (switchFront(request.memberIds, request)) closeSheet();
  };

  return (
    <Sheet
      isTall
      title="Who’s fronting?"
      hasUnsavedInput={request.note !== null}
      footer={
        <>
          {/* The search results need the room that the keyboard leaves. */}
          {!isKeyboardVisible && (
            <SwitchOptions
              fronterIds={fronterIds}
              request={request}
              startError={startError}
              onChange={changeRequest}
            />
          )}
          <Button
            label={getSubmitLabel(names, request.isCofront, isRedundant)}
            isDisabled={names.length === 0 || isRedundant || startError !== null}
            onPress={submitRequest}
          />
        </>
      }
    >
      <MemberPickerList
        includesCustomFronts
        selectionMode="multiple"
        selectedIds={request.memberIds}
        onChange={(memberIds) => changeRequest({ memberIds })}
      />
    </Sheet>
  );
}

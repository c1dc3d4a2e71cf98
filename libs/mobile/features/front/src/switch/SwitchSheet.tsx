import {
  findSwitchStartConflict,
  isRedundantSwitch,
  listDistinctMemberIds,
  type FrontSession,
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
  const liveSessions = useLiveQuery(listOpenSessions);
  // While the sheet closes, it would otherwise validate the request against its own result.
  const [sessionsAtSubmit, setSessionsAtSubmit] = useState<FrontSession[] | null>(null);
  const openSessions = sessionsAtSubmit ?? liveSessions;
  const fronterIds = listDistinctMemberIds(openSessions);
  const [draft, setDraft] = useState<SwitchRequest>({
    memberIds: [],
    isCofront,
    start: null,
    note: null,
  });
  const excludedIds = draft.isCofront ? fronterIds : [];
  // The list has no row with which to deselect these members.
  const members = useMembers(draft.memberIds).filter(
    ({ id, archived, deleted }) => !archived && !deleted && !excludedIds.includes(id),
  );
  const request = { ...draft, memberIds: members.map(({ id }) => id) };
  const names = members.map(({ name }) => name);
  const isRedundant = isRedundantSwitch(fronterIds, request);
  const startError = findSwitchStartConflict(openSessions, request);

  const changeRequest = (changes: Partial<SwitchRequest>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  const submitRequest = (): void => {
    if (sessionsAtSubmit !== null || !switchFront(request.memberIds, request)) return;
    setSessionsAtSubmit(openSessions);
    closeSheet();
  };

  return (
    <Sheet
      isTall
      title="Who’s fronting?"
      hasUnsavedInput={request.note !== null}
      footer={
        <>
          {/* With the keyboard open, the options would leave no height for the search results. */}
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
        excludedMemberIds={excludedIds}
        selectionMode="multiple"
        selectedIds={request.memberIds}
        onChange={(memberIds) => changeRequest({ memberIds })}
      />
    </Sheet>
  );
}

import { buildNewMemberInput, MAX_NAME_LENGTH } from '@covey/domain';
import { useMemberTerm, useRecordStore } from '@covey/mobile/core';
import { TextInputSheet, useSheetResult } from '@covey/mobile/ui';
import { countMembers, createMember } from '@covey/storage';
import { getDuplicateNameHint } from '../getDuplicateNameHint';

/** Returns a function that asks only for a name. It resolves to the new id, or to null if dismissed. */
export function useNewMemberPrompt(): (initialName: string) => Promise<string | null> {
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const requestResult = useSheetResult();

  return (initialName) =>
    requestResult<string>((setMemberId) => (
      <TextInputSheet
        title={`New ${memberTerm.singular}`}
        message="A name is all you need. You can fill in the rest whenever you like."
        label="Name"
        initialValue={initialName}
        hint={getDuplicateNameHint(store, initialName)}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitLabel="Add"
        onSubmit={(name) =>
          setMemberId(createMember(store, { ...buildNewMemberInput(countMembers(store)), name }).id)
        }
      />
    ));
}

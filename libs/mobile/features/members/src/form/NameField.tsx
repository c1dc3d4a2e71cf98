import { MAX_NAME_LENGTH } from '@covey/domain';
import { useRecordStore } from '@covey/mobile/core';
import { getDuplicateNameHint } from '@covey/mobile/member-ui';
import { FormTextField } from '@covey/mobile/ui';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { MemberFormFieldProps } from './MemberFormFieldProps';

interface NameFieldProps extends MemberFormFieldProps {
  isNew: boolean;
  onSubmit: () => void;
}

export function NameField({ control, isNew, onSubmit }: NameFieldProps): React.JSX.Element {
  const store = useRecordStore();
  const name = useWatch({ control, name: 'name' });
  // A live query would match the new member itself while the saved form closes.
  const hint = useMemo(() => getDuplicateNameHint(store, name), [store, name]);

  return (
    <FormTextField
      control={control}
      name="name"
      label="Name"
      hint={isNew ? hint : undefined}
      characterLimit={MAX_NAME_LENGTH}
      autoFocus={isNew}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}

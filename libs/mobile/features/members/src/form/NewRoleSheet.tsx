import { addRole, MAX_NAME_LENGTH, normalizeSearchText } from '@covey/domain';
import { useLiveQuery } from '@covey/mobile/core';
import {
  Button,
  ChipList,
  getErrorMessage,
  Sheet,
  TextField,
  useCloseSheet,
} from '@covey/mobile/ui';
import { listUsedRoles } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

interface NewRoleSheetProps {
  roles: string[];
  onChange: (roles: string[]) => void;
}

/** Adds a typed role, or with one tap a role that another member has. */
export function NewRoleSheet({ roles, onChange }: NewRoleSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const otherRoles = useLiveQuery(listUsedRoles).filter((role) => !roles.includes(role));
  const suggestedRoles = otherRoles.filter((role) =>
    normalizeSearchText(role).includes(normalizeSearchText(text.trim())),
  );

  const submitRole = (role: string): void => {
    try {
      onChange(addRole(roles, role));
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <Sheet
      title="Add a role"
      hasUnsavedInput={text !== ''}
      footer={<Button label="Add role" onPress={() => submitRole(text)} />}
    >
      <TextField
        autoFocus
        label="Role"
        placeholder="In your own words"
        value={text}
        error={errorMessage}
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => submitRole(text)}
      />
      {otherRoles.length > 0 && (
        <ChipList
          chips={suggestedRoles.map((role) => ({
            id: role,
            label: role,
            icon: Plus,
            onPress: () => submitRole(role),
          }))}
        />
      )}
    </Sheet>
  );
}

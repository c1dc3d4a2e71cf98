import { MAX_ROLE_COUNT } from '@covey/domain';
import { Chip, Field, Row, useDoubleTapGuard, useOpenSheet } from '@covey/mobile/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useWatch } from 'react-hook-form';
import type { MemberFormFieldProps } from './MemberFormFieldProps';
import { NewRoleSheet } from './NewRoleSheet';

export function RolesField({ control }: MemberFormFieldProps): React.JSX.Element {
  const openSheet = useOpenSheet();
  const color = useWatch({ control, name: 'color' });
  const {
    field: { value: roles, onChange },
    fieldState,
  } = useController({ control, name: 'roles' });
  const isAtLimit = roles.length >= MAX_ROLE_COUNT;
  const removeRole = useDoubleTapGuard((removedRole: string) =>
    onChange(roles.filter((role) => role !== removedRole)),
  );

  return (
    <Field
      label="Roles"
      hint={isAtLimit ? `A profile holds up to ${MAX_ROLE_COUNT} roles.` : undefined}
      error={fieldState.error?.message}
    >
      <Row isWrapping gap="sm">
        {roles.map((role) => (
          <Chip
            key={role}
            label={role}
            accessibilityLabel={`Remove ${role}`}
            color={color}
            trailingIcon={X}
            onPress={() => removeRole(role)}
          />
        ))}
        {!isAtLimit && (
          <Chip
            label="Add"
            accessibilityLabel="Add a role"
            icon={Plus}
            onPress={() => openSheet(<NewRoleSheet roles={roles} onChange={onChange} />)}
          />
        )}
      </Row>
    </Field>
  );
}

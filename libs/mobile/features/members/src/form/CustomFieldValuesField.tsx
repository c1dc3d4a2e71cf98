import { getCustomFieldValue, setCustomFieldValue } from '@covey/domain';
import { useAppNavigation, useDateFormatter, useLiveQuery } from '@covey/mobile/core';
import { Field, IconButton, ListCard, ListRow, SwitchRow, useOpenSheet } from '@covey/mobile/ui';
import { listCustomFields } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { CUSTOM_FIELD_TYPE_APPEARANCES } from '../custom-fields/customFieldTypes';
import { formatCustomFieldValue } from '../custom-fields/formatCustomFieldValue';
import { NewCustomFieldSheet } from '../custom-fields/NewCustomFieldSheet';
import type { MemberFormFieldProps } from './MemberFormFieldProps';
import { useCustomFieldEditor, type CustomFieldValueProps } from './useCustomFieldEditor';

function CustomFieldValueRow(props: CustomFieldValueProps): React.JSX.Element {
  const { definition, value, onChange } = props;
  const { formatDate } = useDateFormatter();
  const editValue = useCustomFieldEditor(props);
  const rowProps = {
    title: definition.label,
    icon: CUSTOM_FIELD_TYPE_APPEARANCES[definition.type].icon,
  };

  if (definition.type === 'toggle') {
    // A switch that was turned off shows "No" on the profile, so it needs a way back to unset.
    const clearButton = (
      <IconButton icon={X} label={`Clear ${definition.label}`} onPress={() => onChange(null)} />
    );
    return (
      <SwitchRow
        {...rowProps}
        isChecked={value === true}
        trailingControl={value === false ? clearButton : undefined}
        onChange={editValue}
      />
    );
  }
  const valueText =
    value === null
      ? 'Not set'
      : formatCustomFieldValue({ definition, value }, (localDate) =>
          formatDate(localDate, 'medium'),
        );
  return <ListRow {...rowProps} value={valueText} onPress={editValue} />;
}

export function CustomFieldValuesField({ control }: MemberFormFieldProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const definitions = useLiveQuery(listCustomFields);
  const {
    field: { value: values, onChange },
    fieldState,
  } = useController({ control, name: 'customFields' });

  return (
    <Field label="Custom fields" error={fieldState.error?.message}>
      <ListCard>
        {definitions.map((definition) => (
          <CustomFieldValueRow
            key={definition.id}
            definition={definition}
            value={getCustomFieldValue(values, definition.id)}
            onChange={(value) => onChange(setCustomFieldValue(values, definition.id, value))}
          />
        ))}
        <ListRow
          variant="action"
          icon={Plus}
          title="Add a field"
          onPress={() => openSheet(<NewCustomFieldSheet />)}
        />
        {definitions.length > 0 && (
          <ListRow
            variant="action"
            icon={Settings}
            title="Manage fields"
            onPress={() => navigation.navigate('CustomFields')}
          />
        )}
      </ListCard>
    </Field>
  );
}

import {
  MAX_NOTE_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  NOTE_KIND_LABELS,
  NOTE_KINDS,
  type NoteInput,
} from '@covey/domain';
import { MemberField } from '@covey/mobile/member-ui';
import { FormTextField, ListCard, SegmentedControl, SwitchRow } from '@covey/mobile/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ReminderField } from './ReminderField';

const KIND_OPTIONS = NOTE_KINDS.map((value) => ({ value, label: NOTE_KIND_LABELS[value] }));

interface NoteFieldsProps {
  control: Control<NoteInput>;
  autoFocus: boolean;
  onSubmitTitle: () => void;
}

export function NoteFields({
  control,
  autoFocus,
  onSubmitTitle,
}: NoteFieldsProps): React.JSX.Element {
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label="Kind"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        characterLimit={MAX_TITLE_LENGTH}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitTitle}
      />
      <FormTextField
        control={control}
        name="body"
        label="Note"
        hint="You can use Markdown, such as **bold** and lists."
        characterLimit={MAX_NOTE_BODY_LENGTH}
        multiline
        style={styles.body}
      />
      <Controller
        control={control}
        name="memberId"
        render={({ field }) => (
          <MemberField
            label="For"
            noneLabel="Whole system"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ReminderField control={control} />
      <Controller
        control={control}
        name="authorMemberId"
        render={({ field }) => (
          <MemberField
            label="From"
            noneLabel="Unsigned"
            includesCustomFronts
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="isPreviewHidden"
        render={({ field }) => (
          <ListCard>
            <SwitchRow
              title="Hide preview"
              subtitle="Lists, Home and search show only the title"
              icon={EyeOff}
              isChecked={field.value}
              onChange={field.onChange}
            />
          </ListCard>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });

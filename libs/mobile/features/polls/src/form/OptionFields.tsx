import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
  type PollInput,
} from '@covey/domain';
import {
  Button,
  FormTextField,
  IconButton,
  Stack,
  Text,
  useDoubleTapGuard,
} from '@covey/mobile/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

export function OptionFields({ form }: { form: UseFormReturn<PollInput> }): React.JSX.Element {
  const { control, setFocus } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const removeOption = useDoubleTapGuard(remove);

  return (
    <Stack gap="md">
      {fields.map(({ id }, index) => {
        const isLast = index === fields.length - 1;
        return (
          <FormTextField
            key={id}
            control={control}
            name={`options.${index}.label`}
            label={`Option ${index + 1}`}
            characterLimit={MAX_POLL_OPTION_LENGTH}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={isLast ? undefined : () => setFocus(`options.${index + 1}.label`)}
            trailing={
              fields.length > MIN_POLL_OPTION_COUNT && (
                <IconButton
                  icon={X}
                  label={`Remove option ${index + 1}`}
                  variant="plain"
                  onPress={() => removeOption(index)}
                />
              )
            }
          />
        );
      })}
      {fields.length < MAX_POLL_OPTION_COUNT ? (
        <Button
          label="Add option"
          icon={Plus}
          variant="tonal"
          onPress={() => append({ label: '' })}
        />
      ) : (
        <Text variant="caption" tone="textSecondary">
          A poll can have up to {MAX_POLL_OPTION_COUNT} options.
        </Text>
      )}
    </Stack>
  );
}

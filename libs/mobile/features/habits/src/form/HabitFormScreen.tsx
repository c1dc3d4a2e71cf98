import { habitInputSchema, MAX_NAME_LENGTH, type Habit, type HabitInput } from '@covey/domain';
import { useLiveQuery, useRecordStore, type ScreenProps } from '@covey/mobile/core';
import { MembersField } from '@covey/mobile/member-ui';
import { ColorField, FormScreen, FormTextField, useSchemaForm } from '@covey/mobile/ui';
import { createHabit, getHabitInput, updateHabit } from '@covey/storage';
import { Controller } from 'react-hook-form';
import { ScheduleField } from './ScheduleField';

export function HabitFormScreen({ route }: ScreenProps<'HabitForm'>): React.JSX.Element {
  const habitId = route.params?.habitId;
  const isNew = habitId === undefined;
  const store = useRecordStore();
  const form = useSchemaForm(habitInputSchema, useLiveQuery(getHabitInput, habitId));
  const { control } = form;

  const saveHabit = (values: HabitInput, baseline: HabitInput): Habit =>
    isNew ? createHabit(store, values) : updateHabit(store, habitId, values, baseline);

  return (
    <FormScreen title={isNew ? 'New habit' : 'Edit habit'} form={form} onSave={saveHabit}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Meds, a short walk…"
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={isNew}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="schedule"
        render={({ field, fieldState }) => (
          <ScheduleField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="assignedMemberIds"
        render={({ field }) => (
          <MembersField
            label="Assigned to"
            noneLabel="Everyone"
            hint="Whoever is fronting can check it off."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}

import type { FrontSessionInput } from '@covey/domain';
import { formatList, useNow } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import { DateTimeField, ListCard, Notice, SwitchRow } from '@covey/mobile/ui';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useOverlappingMemberIds } from './useOverlappingMemberIds';

interface SessionTimeFieldsProps {
  form: UseFormReturn<FrontSessionInput>;
  sessionId: string | undefined;
}

export function SessionTimeFields({ form, sessionId }: SessionTimeFieldsProps): React.JSX.Element {
  const now = useNow();
  const { control } = form;
  const { errors, dirtyFields } = useFormState({ control });
  const [start, end, isCofront] = useWatch({ control, name: ['start', 'end', 'isCofront'] });
  const overlappingNames = useMembers(useOverlappingMemberIds({ start, end }, sessionId)).map(
    ({ name }) => name,
  );
  const areTimesNew =
    sessionId === undefined || dirtyFields.start === true || dirtyFields.end === true;

  const changeTimes = (times: Pick<FrontSessionInput, 'start' | 'end'>): void => {
    form.setValue('start', times.start, { shouldDirty: true });
    form.setValue('end', times.end, { shouldDirty: true });
    void form.trigger(['start', 'end']);
  };

  return (
    <>
      <DateTimeField
        label="Start"
        value={start}
        maximumDate={now}
        error={errors.start?.message}
        onChange={(time) => changeTimes({ start: time, end })}
      />
      <DateTimeField
        label="End"
        placeholder="Still fronting"
        value={end}
        maximumDate={now}
        error={errors.end?.message}
        onChange={(time) => changeTimes({ start, end: time })}
        onClear={() => changeTimes({ start, end: null })}
      />
      {areTimesNew && overlappingNames.length > 0 && (
        <Notice
          kind="warning"
          message={`This overlaps with ${formatList(overlappingNames)}. You can still save it, and the other sessions stay as they are.`}
        />
      )}
      {/* Among open sessions, the order of their starts decides which is the main one. */}
      {end !== null && (
        <ListCard>
          <SwitchRow
            icon={UserRoundPlus}
            title="Co-front"
            subtitle="Out alongside someone else"
            isChecked={isCofront}
            onChange={(isChecked) => form.setValue('isCofront', isChecked, { shouldDirty: true })}
          />
        </ListCard>
      )}
    </>
  );
}

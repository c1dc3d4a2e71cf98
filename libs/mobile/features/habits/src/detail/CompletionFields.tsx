import { parseLocalDate, type HabitCompletion } from '@covey/domain';
import { useNow } from '@covey/mobile/core';
import { MemberField } from '@covey/mobile/member-ui';
import { DateTimeField, useCloseSheet, useCommand } from '@covey/mobile/ui';
import { setCompletionMember, setCompletionTime } from '@covey/storage';
import { endOfDay } from 'date-fns/endOfDay';
import { min as getEarliestDate } from 'date-fns/min';
import { setHours } from 'date-fns/setHours';

const SUGGESTED_HOUR = 12;

/** Each change is saved at once. */
export function CompletionFields({
  completion,
}: {
  completion: HabitCompletion;
}): React.JSX.Element {
  const now = useNow();
  const runCommand = useCommand();
  const closeSheet = useCloseSheet();
  const dayStart = parseLocalDate(completion.date);
  const saveTime = (completedAt: string): boolean =>
    runCommand((store) => setCompletionTime(store, completion.id, completedAt));
  const clearTime = (): boolean =>
    runCommand((store) => setCompletionTime(store, completion.id, null), {
      undoMessage: 'Time removed',
    });

  return (
    <>
      <MemberField
        label="Done by"
        noneLabel="Not recorded"
        includesArchived
        value={completion.memberId}
        onChange={(memberId) =>
          runCommand((store) => setCompletionMember(store, completion.id, memberId))
        }
      />
      <DateTimeField
        label="Time"
        placeholder="Not recorded"
        value={completion.completedAt}
        suggestedValue={getEarliestDate([setHours(dayStart, SUGGESTED_HOUR), now])}
        minimumDate={dayStart}
        maximumDate={endOfDay(dayStart)}
        onChange={saveTime}
        onClear={() => closeSheet(clearTime)}
      />
    </>
  );
}

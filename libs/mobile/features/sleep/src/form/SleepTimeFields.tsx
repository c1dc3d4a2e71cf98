import { getSleepDurationMs, type SleepInterval, type SleepLogInput } from '@covey/domain';
import { useDateFormatter, useLiveQuery } from '@covey/mobile/core';
import {
  accentColors,
  Card,
  DateTimeField,
  IconTile,
  Notice,
  Row,
  Stack,
  Text,
  useAnnouncement,
} from '@covey/mobile/ui';
import { findOverlappingSleepLog } from '@covey/storage';
import Moon from 'lucide-react-native/icons/moon';
import { useController, type Control } from 'react-hook-form';
import { formatSleepDuration, formatSleepTimes } from '../sleepText';

function DurationCard({ interval }: { interval: SleepInterval }): React.JSX.Element {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Moon} color={accentColors.indigo} size={44} />
        <Stack isFlexible>
          <Text variant="overline" tone="textSecondary">
            Time asleep
          </Text>
          <Text variant="title">{formatSleepDuration(interval)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

interface SleepTimeFieldsProps {
  control: Control<SleepLogInput>;
  /** Undefined for a new log. */
  sleepLogId: string | undefined;
}

export function SleepTimeFields({ control, sleepLogId }: SleepTimeFieldsProps): React.JSX.Element {
  const formatter = useDateFormatter();
  const { field: startField } = useController({ control, name: 'start', rules: { deps: 'end' } });
  const { field: endField, fieldState: endState } = useController({ control, name: 'end' });
  const interval = { start: startField.value, end: endField.value };
  const overlappingLog = useLiveQuery(findOverlappingSleepLog, interval, sleepLogId);
  const overlapWarning =
    overlappingLog === null || getSleepDurationMs(interval) === null
      ? undefined
      : `Sleep from ${formatSleepTimes(overlappingLog, formatter)} is already logged. Time that overlaps counts once.`;
  useAnnouncement(overlapWarning ?? `Time asleep: ${formatSleepDuration(interval)}`);

  return (
    <>
      <DurationCard interval={interval} />
      <DateTimeField label="Fell asleep" value={interval.start} onChange={startField.onChange} />
      <DateTimeField
        label="Woke up"
        value={interval.end}
        error={endState.error?.message}
        onChange={endField.onChange}
      />
      {overlapWarning !== undefined && <Notice kind="warning" message={overlapWarning} />}
    </>
  );
}

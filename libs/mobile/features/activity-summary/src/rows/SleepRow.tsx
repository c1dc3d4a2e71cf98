import { getSleepDurationMs, type SleepLog } from '@covey/domain';
import { formatDuration, useAppNavigation, useDateFormatter, useNow } from '@covey/mobile/core';
import { ActivityRow } from './ActivityRow';

export function SleepRow({ sleepLog }: { sleepLog: SleepLog }): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatDay, formatTime } = useDateFormatter();
  const { id, start, end } = sleepLog;
  const durationMs = getSleepDurationMs(sleepLog);

  return (
    <ActivityRow
      kind="sleep"
      title={durationMs === null ? 'Sleep logged' : `Slept ${formatDuration(durationMs)}`}
      subtitle={`${formatDay(end, now)} · ${formatTime(start)} to ${formatTime(end)}`}
      onPress={() => navigation.navigate('SleepForm', { sleepLogId: id })}
    />
  );
}

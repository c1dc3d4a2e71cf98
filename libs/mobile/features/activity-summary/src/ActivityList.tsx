import type { ActivitySummary, TruncatedList } from '@covey/domain';
import { formatCount, useAppNavigation } from '@covey/mobile/core';
import { ListCard, ListRow } from '@covey/mobile/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { ActivityRow } from './rows/ActivityRow';
import { ChannelRow } from './rows/ChannelRow';
import { HabitRow } from './rows/HabitRow';
import { NoteRow } from './rows/NoteRow';
import { PollRow } from './rows/PollRow';
import { SleepRow } from './rows/SleepRow';

const REMAINDER_LINKS = {
  note: { noun: 'more note', routeName: 'Notes' },
  poll: { noun: 'more open poll', routeName: 'Polls' },
  sleep: { noun: 'more sleep log', routeName: 'Sleep' },
} as const;

export function ActivityList({ summary }: { summary: ActivitySummary }): React.JSX.Element {
  const navigation = useAppNavigation();
  const { period, channels, otherNotes, openPolls, habits, sleepLogs } = summary;

  const renderRemainder = (
    kind: keyof typeof REMAINDER_LINKS,
    { totalCount, records }: TruncatedList<unknown>,
  ): React.JSX.Element[] => {
    if (totalCount === records.length) return [];
    const { noun, routeName } = REMAINDER_LINKS[kind];
    return [
      <ActivityRow
        key={kind}
        kind={kind}
        title={formatCount(totalCount - records.length, noun)}
        onPress={() => navigation.navigate(routeName)}
      />,
    ];
  };
  const rows = [
    ...channels.map((channel) => <ChannelRow key={channel.id} channel={channel} period={period} />),
    ...otherNotes.records.map((note) => <NoteRow key={note.id} note={note} />),
    ...renderRemainder('note', otherNotes),
    ...openPolls.records.map((poll) => <PollRow key={poll.id} poll={poll} />),
    ...renderRemainder('poll', openPolls),
    ...habits.map((habit) => <HabitRow key={habit.id} habit={habit} period={period} />),
    ...sleepLogs.records.map((sleepLog) => <SleepRow key={sleepLog.id} sleepLog={sleepLog} />),
    ...renderRemainder('sleep', sleepLogs),
  ];

  return (
    <ListCard>
      {rows.length > 0 ? (
        rows
      ) : (
        <ListRow
          icon={CheckCheck}
          title="All quiet"
          subtitle="Nothing else was recorded in this time."
        />
      )}
    </ListCard>
  );
}

import {
  useDateFormatter,
  useLiveQuery,
  useMemberTerm,
  useNow,
  type ScreenProps,
} from '@covey/mobile/core';
import { MemberHeading, useMember } from '@covey/mobile/member-ui';
import {
  Button,
  DeletedRecordScreen,
  Screen,
  ScrollContent,
  Section,
  useCommand,
  useGoBack,
} from '@covey/mobile/ui';
import { getActivitySummary, markActivitySummaryRead } from '@covey/storage';
import Check from 'lucide-react-native/icons/check';
import { ActivityList } from './ActivityList';
import { describeAwayPeriod } from './describeAwayPeriod';
import { FrontActivityCard } from './FrontActivityCard';
import { NotesForMemberSection } from './NotesForMemberSection';

export function ActivitySummaryScreen({
  route,
}: ScreenProps<'ActivitySummary'>): React.JSX.Element {
  const { memberId } = route.params;
  const now = useNow();
  const goBack = useGoBack();
  const runCommand = useCommand();
  const dateFormatter = useDateFormatter();
  const memberTerm = useMemberTerm();
  const member = useMember(memberId);
  const summary = useLiveQuery(getActivitySummary, memberId, now);

  if (summary === null) {
    return <DeletedRecordScreen title={`This ${memberTerm.singular} was deleted`} />;
  }

  const markSummaryRead = (): void => {
    if (runCommand((store) => markActivitySummaryRead(store, memberId))) goBack();
  };
  // Someone else is reading while the member is still away.
  const isMemberReading = summary.period.end !== null;

  return (
    <Screen
      footer={
        summary.isUnread && <Button icon={Check} label="I’m caught up" onPress={markSummaryRead} />
      }
    >
      <ScrollContent>
        <MemberHeading
          member={member}
          title={isMemberReading ? 'While you were away' : `While ${member.name} was away`}
          subtitle={describeAwayPeriod(summary.period, now, dateFormatter)}
        />
        <FrontActivityCard summary={summary} />
        <NotesForMemberSection
          title={isMemberReading ? 'For you' : `For ${member.name}`}
          notes={summary.notesForMember}
        />
        <Section
          title={
            isMemberReading && summary.period.hasFrontedBefore ? 'Since you left' : 'What happened'
          }
        >
          <ActivityList summary={summary} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

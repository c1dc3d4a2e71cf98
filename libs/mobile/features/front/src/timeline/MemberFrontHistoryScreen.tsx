import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import { MemberFrontStatistics, MemberHeading, useMember } from '@covey/mobile/member-ui';
import { EmptyState, IconButton, Screen, Stack } from '@covey/mobile/ui';
import { getLastFrontedAt } from '@covey/storage';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { Timeline } from './Timeline';

export function MemberFrontHistoryScreen({
  navigation,
  route,
}: ScreenProps<'MemberFrontHistory'>): React.JSX.Element {
  const { memberId } = route.params;
  const member = useMember(memberId);
  const hasFronted = useLiveQuery(getLastFrontedAt, memberId) !== null;
  const addAction = {
    icon: Plus,
    label: 'Add a past session',
    onPress: () => navigation.navigate('FrontSessionForm', { memberId }),
  };

  if (!hasFronted) {
    return (
      <Screen title="Front history">
        <EmptyState
          icon={Clock}
          color={member.color}
          title="No sessions yet"
          message={`When ${member.name} fronts, it shows here.`}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen navigationActions={!member.deleted && <IconButton {...addAction} />}>
      <Timeline
        memberId={memberId}
        header={
          <Stack gap="md">
            <MemberHeading member={member} title={member.name} subtitle="Front history" />
            <MemberFrontStatistics memberId={memberId} />
          </Stack>
        }
      />
    </Screen>
  );
}

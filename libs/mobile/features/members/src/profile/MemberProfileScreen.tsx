import { useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import { MemberFrontStatistics, useLeaveAfterDeletion } from '@covey/mobile/member-ui';
import { DeletedRecordScreen, Screen, ScrollContent, TextButton } from '@covey/mobile/ui';
import { getMember, listMemberGroups } from '@covey/storage';
import { AboutSection } from './AboutSection';
import { GroupsSection } from './GroupsSection';
import { HistorySection } from './HistorySection';
import { ProfileActions } from './ProfileActions';
import { ProfileBackground, ProfileHeader } from './ProfileHeader';

export function MemberProfileScreen({
  navigation,
  route,
}: ScreenProps<'MemberProfile'>): React.JSX.Element {
  const { memberId } = route.params;
  const member = useLiveQuery(getMember, memberId);
  const groups = useLiveQuery(listMemberGroups, memberId);
  useLeaveAfterDeletion(member === null);

  if (member === null) return <DeletedRecordScreen title="This profile was deleted" />;
  return (
    <Screen
      background={<ProfileBackground color={member.color} />}
      navigationActions={
        <TextButton
          label="Edit"
          tone="text"
          onPress={() => navigation.navigate('MemberForm', { memberId })}
        />
      }
    >
      <ScrollContent>
        <ProfileHeader member={member} groups={groups} />
        <ProfileActions member={member} />
        <MemberFrontStatistics memberId={memberId} />
        <AboutSection member={member} />
        {groups.length > 0 && <GroupsSection groups={groups} />}
        <HistorySection member={member} />
      </ScrollContent>
    </Screen>
  );
}

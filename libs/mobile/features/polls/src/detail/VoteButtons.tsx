import { useMemberPicker, useOptionalMember } from '@covey/mobile/member-ui';
import { Button, Row, useDoubleTapGuard, type PressHandler } from '@covey/mobile/ui';
import type { Voting } from './useVoting';

export const VOTER_PICKER_TITLE = 'Who’s voting?';

export function VoteButtons({ voting }: { voting: Voting }): React.JSX.Element {
  const { pickMember } = useMemberPicker();
  const voter = useOptionalMember(voting.voterId);
  // Each button is replaced by another, which would otherwise receive the second tap.
  const handlePress = useDoubleTapGuard((handler: PressHandler) => handler());

  const pickVoter = async (): Promise<void> => {
    const memberId = await pickMember({ title: VOTER_PICKER_TITLE });
    if (memberId !== null) voting.selectVoter(memberId);
  };

  if (voting.showsResults) {
    const label = voter === null ? 'Add or change a vote' : `Change ${voter.name}’s vote`;
    return <Button label={label} variant="tonal" onPress={() => handlePress(voting.editVote)} />;
  }
  if (voter === null) {
    return <Button label="Choose who’s voting" onPress={() => handlePress(pickVoter)} />;
  }

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {voting.votedOptionIds.length > 0 && (
        <Button
          isFlexible
          label="Cancel"
          variant="tonal"
          onPress={() => handlePress(voting.cancelEdit)}
        />
      )}
      <Button
        isFlexible
        label={`Vote as ${voter.name}`}
        isDisabled={voting.selectedOptionIds.length === 0}
        onPress={() => handlePress(voting.submitVote)}
      />
    </Row>
  );
}

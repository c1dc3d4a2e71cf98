import type { Poll } from '@covey/domain';
import { CheckIndicator, Row, Section, Stack, Text, Touchable } from '@covey/mobile/ui';
import { useOptionCardStyles } from './useOptionCardStyles';
import type { Voting } from './useVoting';

function getBallotHint(poll: Poll, { votedOptionIds }: Voting): string {
  if (poll.anonymous) {
    return 'You’ll see the counts once you’ve voted. If you voted before, this vote replaces that one.';
  }
  return votedOptionIds.length > 0
    ? 'This replaces your earlier vote.'
    : 'You’ll see the results once you’ve voted.';
}

export function BallotSection({ poll, voting }: { poll: Poll; voting: Voting }): React.JSX.Element {
  const styles = useOptionCardStyles();
  const optionRole = poll.multi ? 'checkbox' : 'radio';

  return (
    <>
      <Section title="Options">
        <Stack role={poll.multi ? 'group' : 'radiogroup'} aria-label="Options" gap="sm">
          {poll.options.map(({ id, label }) => {
            const isSelected = voting.selectedOptionIds.includes(id);
            return (
              <Touchable
                key={id}
                role={optionRole}
                aria-checked={isSelected}
                onPress={() => voting.selectOption(id)}
                style={[styles.card, isSelected && styles.highlighted]}
              >
                <Row gap="md">
                  <CheckIndicator shape={optionRole} isChecked={isSelected} />
                  <Text weight="medium">{label}</Text>
                </Row>
              </Touchable>
            );
          })}
        </Stack>
      </Section>
      <Text variant="caption" tone="textSecondary">
        {getBallotHint(poll, voting)}
      </Text>
    </>
  );
}

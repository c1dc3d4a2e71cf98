import type { PollOptionResult, PollResults } from '@covey/domain';
import { formatCount } from '@covey/mobile/core';
import { MemberAvatar, useMembers } from '@covey/mobile/member-ui';
import {
  blendColors,
  Icon,
  ProgressBar,
  Row,
  Section,
  spacing,
  Stack,
  Text,
  useTheme,
} from '@covey/mobile/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { formatVoterCount } from '../pollText';
import { useOptionCardStyles } from './useOptionCardStyles';

const MAX_AVATAR_COUNT = 4;

function VoterList({ voterIds }: { voterIds: string[] }): React.JSX.Element {
  const voters = useMembers(voterIds);

  return (
    <Row gap="sm">
      <Row gap="xs">
        {voters.slice(0, MAX_AVATAR_COUNT).map((voter) => (
          <MemberAvatar key={voter.id} member={voter} size={24} />
        ))}
      </Row>
      <Text variant="caption" tone="textSecondary">
        {voters.map(({ name }) => name).join(', ')}
      </Text>
    </Row>
  );
}

interface OptionResultCardProps {
  option: PollOptionResult;
  isVoted: boolean;
}

function OptionResultCard({ option, isVoted }: OptionResultCardProps): React.JSX.Element {
  const cardStyles = useOptionCardStyles();
  const { colors } = useTheme();
  const barColor = option.isLeading ? colors.brand : blendColors(colors.brand, colors.surface, 0.5);

  return (
    <View accessible role="listitem" style={[cardStyles.card, isVoted && cardStyles.highlighted]}>
      <Row justify="space-between" isWrapping style={styles.heading}>
        <Row gap="sm" style={styles.label}>
          <Text weight="semibold">{option.label}</Text>
          {isVoted && (
            <View role="img" aria-label="Your vote">
              <Icon icon={CircleCheck} size={18} tone="brand" />
            </View>
          )}
        </Row>
        <Text variant="bodySmall" weight="semibold">
          {formatCount(option.voteCount, 'vote')} · {Math.round(option.fraction * 100)}%
        </Text>
      </Row>
      <ProgressBar fraction={option.fraction} color={barColor} />
      {option.voterIds.length > 0 && <VoterList voterIds={option.voterIds} />}
    </View>
  );
}

interface ResultsSectionProps {
  results: PollResults;
  votedOptionIds?: readonly string[];
}

export function ResultsSection({
  results,
  votedOptionIds = [],
}: ResultsSectionProps): React.JSX.Element {
  return (
    <Section title="Results" detail={formatVoterCount(results)}>
      <Stack role="list" gap="sm">
        {results.options.map((option) => (
          <OptionResultCard
            key={option.id}
            option={option}
            isVoted={votedOptionIds.includes(option.id)}
          />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.md },
  label: { flexShrink: 1, minWidth: 0 },
});

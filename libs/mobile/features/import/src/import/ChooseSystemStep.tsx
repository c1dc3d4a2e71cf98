import { getPresetColor } from '@covey/domain';
import type { ImportSource } from '@covey/importers';
import { formatCount, useMemberTerm } from '@covey/mobile/core';
import { ListCard, ListRow, Screen, ScrollContent, Text } from '@covey/mobile/ui';
import UsersRound from 'lucide-react-native/icons/users-round';

export interface ChooseSystemStepProps {
  sources: ImportSource[];
  onChoose: (source: ImportSource) => void;
}

export function ChooseSystemStep({ sources, onChoose }: ChooseSystemStepProps): React.JSX.Element {
  const memberTerm = useMemberTerm();

  return (
    <Screen title="Which system?">
      <ScrollContent gap="lg">
        <Text variant="bodySmall" tone="textSecondary">
          This file holds {formatCount(sources.length, 'system')}. To bring in another, import the
          file again afterwards.
        </Text>
        <ListCard>
          {sources.map((source, index) => (
            <ListRow
              key={source.archiveDirectory}
              title={source.data.system.name ?? `System ${index + 1}`}
              subtitle={formatCount(
                source.data.members.filter((member) => !member.isCustomFront).length,
                memberTerm,
              )}
              variant="strong"
              numberOfLines={2}
              icon={UsersRound}
              iconColor={getPresetColor(index)}
              hasChevron
              onPress={() => onChoose(source)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

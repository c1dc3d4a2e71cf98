import type { Member } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { accentColors, ListCard, ListRow, Section } from '@covey/mobile/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import History from 'lucide-react-native/icons/rotate-ccw-clock';

export function HistorySection({ member }: { member: Member }): React.JSX.Element {
  const navigation = useAppNavigation();
  const routeParams = { memberId: member.id };

  return (
    <Section title="History">
      <ListCard>
        <ListRow
          hasChevron
          title="Front history"
          icon={ArrowLeftRight}
          iconColor={member.color}
          onPress={() => navigation.navigate('MemberFrontHistory', routeParams)}
        />
        {!member.isCustomFront && (
          <ListRow
            hasChevron
            title="While you were away"
            subtitle="Catch up since the last front"
            icon={History}
            iconColor={accentColors.violet}
            onPress={() => navigation.navigate('ActivitySummary', routeParams)}
          />
        )}
      </ListCard>
    </Section>
  );
}

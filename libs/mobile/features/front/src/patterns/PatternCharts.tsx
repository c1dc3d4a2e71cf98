import { computeFrontPatterns, type TimeRange } from '@covey/domain';
import {
  formatNumber,
  useAppNavigation,
  useLiveQuery,
  useMemberTerm,
  useNow,
} from '@covey/mobile/core';
import { Card, ListCard, ScrollContent, Section, spacing, StatCard } from '@covey/mobile/ui';
import { excludeCustomFronts, listFrontSpans } from '@covey/storage';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { CofrontPairRow } from './CofrontPairRow';
import { DayPartRow } from './DayPartRow';
import { HourlySwitchChart } from './HourlySwitchChart';
import { MemberHoursRow } from './MemberHoursRow';
import { NoPatternsState } from './NoPatternsState';
import { PeriodSwitchChart } from './PeriodSwitchChart';

const PREVIEW_ROW_COUNT = 4;

export function PatternCharts({ range }: { range: TimeRange }): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = useNow();
  const memberTerm = useMemberTerm();
  const { start, end } = range;
  const spans = useLiveQuery(listFrontSpans, range);
  const patterns = useMemo(
    () => computeFrontPatterns(spans, { start, end }, now),
    [spans, start, end, now],
  );
  const { memberDurations, cofrontPairs } = patterns;
  const memberCount = useLiveQuery(
    excludeCustomFronts,
    memberDurations.map(({ memberId }) => memberId),
  ).length;
  const maxDurationMs = memberDurations[0]?.durationMs;

  if (maxDurationMs === undefined) return <NoPatternsState />;
  return (
    <ScrollContent>
      <StatCard
        statistics={[
          { label: 'Switches', value: formatNumber(patterns.switchCount) },
          { label: 'Per day', value: formatNumber(Number(patterns.switchesPerDay.toFixed(1))) },
          { label: `${memberTerm.capitalizedPlural} out`, value: formatNumber(memberCount) },
        ]}
      />
      <Section
        title="Hours fronted"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all hours',
          onPress: () => navigation.navigate('FrontHours', { range }),
        }}
      >
        <Card hasPadding={false} style={styles.hoursCard}>
          {memberDurations.slice(0, PREVIEW_ROW_COUNT).map((duration) => (
            <MemberHoursRow
              key={duration.memberId}
              duration={duration}
              maxDurationMs={maxDurationMs}
            />
          ))}
        </Card>
      </Section>
      <PeriodSwitchChart unit={patterns.periodUnit} periods={patterns.periodSwitchCounts} />
      <Section title="Time of day">
        <ListCard>
          {patterns.dayParts.map((part) => (
            <DayPartRow key={part.dayPart} part={part} />
          ))}
        </ListCard>
      </Section>
      <HourlySwitchChart switchCounts={patterns.hourlySwitchCounts} />
      {cofrontPairs.length > 0 && (
        <Section
          title="Out together"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all pairs',
            onPress: () => navigation.navigate('CofrontPairs', { range }),
          }}
        >
          <ListCard dividerInset="text">
            {cofrontPairs.slice(0, PREVIEW_ROW_COUNT).map((pair) => (
              <CofrontPairRow key={pair.memberIds.join()} pair={pair} />
            ))}
          </ListCard>
        </Section>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ hoursCard: { paddingVertical: spacing.xs } });

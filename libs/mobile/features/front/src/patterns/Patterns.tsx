import { addLocalDays, getLocalDatesRange } from '@covey/domain';
import { useToday } from '@covey/mobile/core';
import { ChipList, spacing, Stack } from '@covey/mobile/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateRangeFields, type DateRange } from './DateRangeFields';
import { PatternCharts } from './PatternCharts';

const PRESETS = [
  { label: '7 days', dayCount: 7 },
  { label: '30 days', dayCount: 30 },
  { label: 'Year', dayCount: 365 },
];

export function Patterns(): React.JSX.Element {
  const today = useToday();
  const [presetDayCount, setPresetDayCount] = useState(7);
  const [customDates, setCustomDates] = useState<DateRange | null>(null);
  const dates = customDates ?? {
    firstDate: addLocalDays(today, 1 - presetDayCount),
    lastDate: today,
  };

  const presetChips = PRESETS.map(({ label, dayCount }) => ({
    id: label,
    label,
    isSelected: customDates === null && dayCount === presetDayCount,
    onPress: () => {
      setPresetDayCount(dayCount);
      setCustomDates(null);
    },
  }));
  const customChip = {
    id: 'custom',
    label: 'Custom',
    isSelected: customDates !== null,
    onPress: () => setCustomDates(dates),
  };

  return (
    <>
      <Stack style={styles.controls}>
        <ChipList chips={[...presetChips, customChip]} />
        {customDates !== null && <DateRangeFields dates={customDates} onChange={setCustomDates} />}
      </Stack>
      <PatternCharts range={getLocalDatesRange(dates.firstDate, dates.lastDate)} />
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.gutter } });

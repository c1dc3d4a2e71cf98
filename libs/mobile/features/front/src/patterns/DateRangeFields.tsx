import { useDateFormatter } from '@covey/mobile/core';
import { accentColors, Chip, Row, spacing, Text } from '@covey/mobile/ui';
import { StyleSheet } from 'react-native';
import { usePastDatePicker } from '../usePastDatePicker';

/** Local dates, both included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

interface DateChipProps {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

function DateChip({ label, date, onChange }: DateChipProps): React.JSX.Element {
  const pickPastDate = usePastDatePicker();
  const dateText = useDateFormatter().formatDate(date, 'medium');
  const pickDate = async (): Promise<void> => {
    const pickedDate = await pickPastDate(label, date);
    if (pickedDate !== null) onChange(pickedDate);
  };

  return (
    <Chip
      label={dateText}
      accessibilityLabel={`${label}: ${dateText}`}
      color={accentColors.violet}
      onPress={pickDate}
    />
  );
}

interface DateRangeFieldsProps {
  dates: DateRange;
  onChange: (dates: DateRange) => void;
}

/** Moving one date past the other moves both, so the range is never empty. */
export function DateRangeFields({
  dates: { firstDate, lastDate },
  onChange,
}: DateRangeFieldsProps): React.JSX.Element {
  return (
    <Row isWrapping gap="sm" style={styles.row}>
      <DateChip
        label="From"
        date={firstDate}
        onChange={(date) =>
          onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate })
        }
      />
      <Text aria-hidden variant="bodySmall" tone="textSecondary">
        to
      </Text>
      <DateChip
        label="To"
        date={lastDate}
        onChange={(date) =>
          onChange({ firstDate: date < firstDate ? date : firstDate, lastDate: date })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });

import { listWeekdays, type HabitSchedule } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import {
  createStyles,
  Field,
  radius,
  Row,
  SegmentedControl,
  size,
  Text,
  Touchable,
} from '@covey/mobile/ui';
import { formatWeekday } from '../habitText';

const SCHEDULE_TYPE_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Chosen days' },
] as const;

interface WeekdayToggleProps {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}

function WeekdayToggle({ weekday, isSelected, onPress }: WeekdayToggleProps): React.JSX.Element {
  const styles = useStyles();
  const formatter = useDateFormatter();

  return (
    <Touchable
      role="checkbox"
      aria-label={formatWeekday(weekday, 'weekday', formatter)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.toggle, isSelected && styles.selectedToggle]}
    >
      <Text
        variant="caption"
        weight="semibold"
        tone={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatWeekday(weekday, 'shortWeekday', formatter)}
      </Text>
    </Touchable>
  );
}

interface ScheduleFieldProps {
  value: HabitSchedule;
  error?: string;
  onChange: (schedule: HabitSchedule) => void;
}

export function ScheduleField({
  value: { type, days },
  error,
  onChange,
}: ScheduleFieldProps): React.JSX.Element {
  const { firstWeekday } = useDateFormatter();
  const toggleWeekday = (weekday: number): void =>
    onChange({
      type,
      days: days.includes(weekday) ? days.filter((day) => day !== weekday) : [...days, weekday],
    });

  return (
    <Field
      label="Schedule"
      error={error}
      hint={type === 'weekdays' ? 'Other days don’t affect the streak.' : undefined}
    >
      <SegmentedControl
        label="Schedule"
        options={SCHEDULE_TYPE_OPTIONS}
        value={type}
        onChange={(newType) => onChange({ type: newType, days })}
      />
      {type === 'weekdays' && (
        <Row gap="xs">
          {listWeekdays(firstWeekday).map((weekday) => (
            <WeekdayToggle
              key={weekday}
              weekday={weekday}
              isSelected={days.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toggle: {
    flex: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedToggle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

import { MAX_SLEEP_QUALITY, type SleepLog } from '@covey/domain';
import { useAppNavigation, useDateFormatter, useToday } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import { accentColors, createStyles, ListRow, radius, Row, size, Text } from '@covey/mobile/ui';
import { View } from 'react-native';
import { formatSleepDuration, formatSleepTimes } from '../sleepText';

function QualityDots({ quality }: { quality: number }): React.JSX.Element {
  const styles = useStyles();

  return (
    <Row
      accessible
      role="img"
      aria-label={`Quality ${quality} of ${MAX_SLEEP_QUALITY}`}
      style={styles.dots}
    >
      {Array.from({ length: MAX_SLEEP_QUALITY }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < quality ? styles.filledDot : styles.emptyDot]}
        />
      ))}
    </Row>
  );
}

export function SleepLogRow({ sleepLog }: { sleepLog: SleepLog }): React.JSX.Element {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatter = useDateFormatter();
  const member = useOptionalMember(sleepLog.memberId);
  const details = [
    formatter.formatDay(sleepLog.end, today),
    formatSleepTimes(sleepLog, formatter),
    member?.name,
  ];

  return (
    <ListRow
      variant="strong"
      title={formatSleepDuration(sleepLog)}
      subtitle={details.filter(Boolean).join(' · ')}
      numberOfLines={2}
      trailing={<QualityDots quality={sleepLog.quality} />}
      onPress={() => navigation.navigate('SleepForm', { sleepLogId: sleepLog.id })}
    >
      {sleepLog.note !== null && (
        <Text variant="caption" numberOfLines={2}>
          {sleepLog.note}
        </Text>
      )}
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { gap: 3 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  filledDot: { backgroundColor: accentColors.indigo },
  emptyDot: { borderWidth: size.hairline, borderColor: colors.outline },
}));

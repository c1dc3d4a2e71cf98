import { getRangeFraction, listHourTicks, type TimeRange } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { Text, type TextProps } from '@covey/mobile/ui';
import { StyleSheet, View } from 'react-native';

const LABEL_WIDTH = 56;
/** A tick beyond this fraction would collide with the end label. */
const MAX_TICK_FRACTION = 0.82;

function AxisLabel(textProps: TextProps): React.JSX.Element {
  return <Text variant="label" tone="textSecondary" maxFontSizeMultiplier={1.2} {...textProps} />;
}

/** Labels the hours under a `FrontBar` whose range starts at a full hour. */
export function HourAxis({
  range,
  endLabel,
}: {
  range: TimeRange;
  endLabel: string;
}): React.JSX.Element {
  const { formatHour } = useDateFormatter();

  return (
    <View aria-hidden>
      {listHourTicks(range).map((tick) => {
        const fraction = getRangeFraction(tick, range);
        if (fraction > MAX_TICK_FRACTION) return null;
        return (
          <AxisLabel
            key={tick}
            style={[styles.tick, { left: `${100 * fraction}%` }, fraction > 0 && styles.centered]}
          >
            {formatHour(new Date(tick).getHours())}
          </AxisLabel>
        );
      })}
      <AxisLabel align="right">{endLabel}</AxisLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: LABEL_WIDTH },
  centered: { marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
});

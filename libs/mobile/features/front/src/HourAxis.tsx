import { getRangeFraction, listHourTicks, type TimeRange } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { Text, type TextProps } from '@covey/mobile/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const LABEL_WIDTH = 56;

function AxisLabel(textProps: TextProps): React.JSX.Element {
  return <Text variant="label" tone="textSecondary" maxFontSizeMultiplier={1.1} {...textProps} />;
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
  const [width, setWidth] = useState(0);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {listHourTicks(range).map((tick) => {
        const fraction = getRangeFraction(tick, range);
        const collidesWithEndLabel = (1 - fraction) * width < LABEL_WIDTH;
        if (collidesWithEndLabel) return null;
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

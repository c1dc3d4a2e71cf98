import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { blendColors } from '../theme/colorTones';
import { useTheme } from '../theme/ThemeProvider';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_GAP = 6;

export interface BarChartProps {
  values: readonly number[];
  /** Defaults to the last bar. */
  highlightedIndex?: number;
  /** The text equivalent for screen readers. */
  description: string;
  color: string;
  height: number;
  /** One label per bar, or fewer to spread from edge to edge. */
  axisLabels?: readonly string[];
  showsValues?: boolean;
  /** Drawn as a dashed line. */
  referenceValue?: number;
}

function LabelRow({
  labels,
  isPerBar,
}: {
  labels: readonly string[];
  isPerBar: boolean;
}): React.JSX.Element {
  return (
    <Row justify="space-between">
      {labels.map((label, index) => (
        <Stack key={index} isFlexible={isPerBar} align="center">
          <Text variant="label" tone="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function BarChart({
  values,
  highlightedIndex = values.length - 1,
  description,
  color,
  height,
  axisLabels,
  showsValues = false,
  referenceValue,
}: BarChartProps): React.JSX.Element {
  const { colors } = useTheme();
  const maxValue = Math.max(...values, referenceValue ?? 0) || 1;
  const gap = Math.min(MAX_BAR_GAP, 84 / values.length);
  const pastColor = blendColors(color, colors.surface, 0.45);
  const getBarColor = (value: number, index: number): string => {
    if (value === 0) return colors.surfaceVariant;
    return index === highlightedIndex ? color : pastColor;
  };

  return (
    <Stack gap="xs" accessible role="img" aria-label={description}>
      {showsValues && <LabelRow labels={values.map(String)} isPerBar />}
      <Row align="flex-end" style={{ height, gap }}>
        {values.map((value, index) => (
          <View
            key={index}
            style={{
              flex: 1,
              height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
              borderRadius: gap,
              backgroundColor: getBarColor(value, index),
            }}
          />
        ))}
        {referenceValue !== undefined && (
          <Svg
            width="100%"
            height={2}
            style={{ position: 'absolute', bottom: (referenceValue / maxValue) * height - 1 }}
          >
            <Line
              x1="0"
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
          </Svg>
        )}
      </Row>
      {axisLabels && (
        <LabelRow labels={axisLabels} isPerBar={axisLabels.length === values.length} />
      )}
    </Stack>
  );
}

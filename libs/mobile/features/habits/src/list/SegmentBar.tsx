import { radius, Row, useColorTones, useTheme } from '@covey/mobile/ui';
import { View } from 'react-native';

interface SegmentBarProps {
  /** Whether each segment is filled. */
  segments: readonly boolean[];
  color: string;
  height: number;
}

export function SegmentBar({ segments, color, height }: SegmentBarProps): React.JSX.Element {
  const { colors } = useTheme();
  const { solid } = useColorTones(color);

  return (
    <Row aria-hidden style={{ gap: height / 2 }}>
      {segments.map((isFilled, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height,
            borderRadius: radius.full,
            backgroundColor: isFilled ? solid : colors.border,
          }}
        />
      ))}
    </Row>
  );
}

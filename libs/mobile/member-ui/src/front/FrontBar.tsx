import {
  assignFrontLanes,
  getRangeFraction,
  listFrontDurations,
  listLaneSegments,
  type FrontSpan,
  type TimeRange,
} from '@covey/domain';
import { formatDuration, formatList, useNow } from '@covey/mobile/core';
import { createStyles, getColorTones, Gradient, radius, useTheme } from '@covey/mobile/ui';
import { View, type ViewStyle } from 'react-native';
import { useMembers } from '../useMember';

const MAX_DESCRIBED_MEMBER_COUNT = 8;
const MAX_GRADIENT_COLOR_COUNT = 4;
const MIN_SEGMENT_WIDTH = 5;
const SEGMENT_INSET = 1;
const SEGMENT_RADIUS = 5;

interface FrontBarProps {
  spans: readonly FrontSpan[];
  range: TimeRange;
  /** The height of the main lane. Co-front lanes are half as high. */
  height: number;
}

// A segment is anchored at its nearer edge, so that its minimum width never leaves the bar.
function getSegmentPosition(segment: TimeRange, range: TimeRange): ViewStyle {
  const startPercentage = 100 * getRangeFraction(segment.start, range);
  const endPercentage = 100 * getRangeFraction(segment.end, range);
  const width = `${endPercentage - startPercentage}%` as const;
  return startPercentage < 50
    ? { left: `${startPercentage}%`, width }
    : { right: `${100 - endPercentage}%`, width };
}

/** Who fronted during `range`, as colored segments on a time axis. */
export function FrontBar({ spans, range, height }: FrontBarProps): React.JSX.Element {
  const styles = useStyles();
  const theme = useTheme();
  const now = useNow();
  const lanes = assignFrontLanes(spans, range, now);
  const durations = listFrontDurations(spans, range, now);
  const members = useMembers(durations.map(({ memberId }) => memberId));
  const membersById = new Map(members.map((member) => [member.id, member]));
  const descriptions = durations.map(
    ({ memberId, durationMs }) =>
      `${membersById.get(memberId)?.name ?? ''} for ${formatDuration(durationMs)}`,
  );
  const getMemberColor = (memberId: string): string =>
    getColorTones(membersById.get(memberId)?.color, theme).solid;

  return (
    <View
      accessible
      role="img"
      aria-label={`Who was out: ${formatList(descriptions, MAX_DESCRIBED_MEMBER_COUNT) || 'nobody'}`}
      style={styles.bar}
    >
      {lanes.map((lane, laneIndex) => (
        <View
          key={laneIndex}
          style={laneIndex === 0 ? [styles.track, { height }] : { height: height / 2 }}
        >
          {listLaneSegments(lane).map((segment, index) => {
            const colors = segment.memberIds.slice(-MAX_GRADIENT_COLOR_COUNT).map(getMemberColor);
            return (
              <View key={index} style={[styles.segment, getSegmentPosition(segment, range)]}>
                <View style={[styles.fill, { backgroundColor: colors[0] }]}>
                  {colors.length > 1 && <Gradient direction="horizontal" colors={colors} />}
                </View>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { gap: 2 },
  track: { borderRadius: radius.small, backgroundColor: colors.pressed },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: MIN_SEGMENT_WIDTH,
    paddingHorizontal: SEGMENT_INSET,
  },
  fill: { flex: 1, borderRadius: SEGMENT_RADIUS, overflow: 'hidden' },
}));

import type { MemberSummary } from '@covey/domain';
import { formatDuration, useLiveQuery, useNow } from '@covey/mobile/core';
import { Row, Text } from '@covey/mobile/ui';
import { getLastSwitchAt } from '@covey/storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { FronterChip } from './FronterChip';

const MAX_FULL_CHIP_COUNT = 4;
const MAX_CHIP_COUNT = 12;

function TimeSinceSwitch(): React.JSX.Element {
  const now = useNow();
  const lastSwitchAt = useLiveQuery(getLastSwitchAt);
  const elapsedMs = lastSwitchAt === null ? 0 : now.getTime() - Date.parse(lastSwitchAt);

  return (
    <Text variant="bodySmall" tone="textSecondary">
      <Text variant="bodySmall" weight="semibold">
        {elapsedMs < millisecondsInMinute ? 'Under a minute' : formatDuration(elapsedMs)}
      </Text>{' '}
      since the last switch
    </Text>
  );
}

export function CurrentFronters({ fronters }: { fronters: MemberSummary[] }): React.JSX.Element {
  return (
    <>
      <Row isWrapping gap="sm">
        {fronters.slice(0, MAX_CHIP_COUNT).map((member) => (
          <FronterChip
            key={member.id}
            member={member}
            isCompact={fronters.length > MAX_FULL_CHIP_COUNT}
          />
        ))}
        {fronters.length > MAX_CHIP_COUNT && (
          <Text variant="bodySmall" weight="semibold">
            and {fronters.length - MAX_CHIP_COUNT} more
          </Text>
        )}
      </Row>
      <TimeSinceSwitch />
    </>
  );
}

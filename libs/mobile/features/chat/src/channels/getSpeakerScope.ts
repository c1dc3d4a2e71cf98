import type { Channel } from '@covey/domain';
import type { MemberScope } from '@covey/storage';

/** Custom fronts can speak, so that someone who is "Not sure" can still write. */
export function getSpeakerScope({ memberIds }: Channel): MemberScope {
  return {
    includesCustomFronts: true,
    allowedMemberIds: memberIds.length === 0 ? undefined : memberIds,
  };
}

import type { Channel } from '@covey/domain';
import { useDeviceServices } from '@covey/mobile/core';
import { useMemberPicker } from '@covey/mobile/member-ui';
import { useCommand } from '@covey/mobile/ui';
import { toggleMessageReaction } from '@covey/storage';
import { getSpeakerScope } from '../channels/getSpeakerScope';

/** The returned function first asks who is reacting if `speakerId` is null. */
export function useToggleReaction(
  channel: Channel,
  messageId: string,
): (emoji: string, speakerId: string | null) => Promise<void> {
  const runCommand = useCommand();
  const { haptics } = useDeviceServices();
  const { pickMember } = useMemberPicker();

  return async (emoji, speakerId) => {
    const memberId =
      speakerId ?? (await pickMember({ ...getSpeakerScope(channel), title: 'Who’s reacting?' }));
    if (memberId === null) return;
    if (runCommand((store) => toggleMessageReaction(store, messageId, { emoji, memberId }))) {
      haptics.playFeedback('selection');
    }
  };
}

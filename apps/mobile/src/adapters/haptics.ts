import type { Haptics } from '@covey/mobile/core';
import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = { selection: 'selection', success: 'notificationSuccess' } as const;

export const haptics: Haptics = {
  playFeedback: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};

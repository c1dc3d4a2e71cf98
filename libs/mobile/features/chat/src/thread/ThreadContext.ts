import type { Channel } from '@covey/domain';
import { createRequiredContext } from '@covey/mobile/core';

export interface Thread {
  channel: Channel;
  speakerId: string | null;
  startReply: (messageId: string) => void;
  showMessage: (messageId: string) => void;
}

export const [ThreadContext, useThread] = createRequiredContext<Thread>('ThreadContext');

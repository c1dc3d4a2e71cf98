import type { ScreenDefinitions } from '@covey/mobile/core';
import { ChannelFormScreen } from './channels/ChannelFormScreen';
import { ChannelListScreen } from './channels/ChannelListScreen';
import { ImageViewerScreen } from './images/ImageViewerScreen';
import { ChatThreadScreen } from './thread/ChatThreadScreen';

export const chatScreens = {
  Chat: { component: ChannelListScreen, presentation: 'tab', backLabel: 'Chat' },
  ChatThread: { component: ChatThreadScreen, presentation: 'fullScreen', backLabel: 'Chat' },
  ChannelForm: { component: ChannelFormScreen, presentation: 'modal' },
  ImageViewer: { component: ImageViewerScreen, presentation: 'modal' },
} satisfies ScreenDefinitions;

export interface ChatRouteParams {
  Chat: undefined;
  /** With `messageId`, the thread opens at that message. */
  ChatThread: { channelId: string; messageId?: string };
  ChannelForm: { channelId?: string } | undefined;
  ImageViewer: { messageId: string };
}

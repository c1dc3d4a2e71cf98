export * from './channelInput';
export * from './channelMembership';
export * from './messageDraft';
export * from './messageGrouping';
export * from './messageInput';
export * from './messagePreview';
export * from './reactions';
export * from './voiceMessages';

export * from './channelMembership';

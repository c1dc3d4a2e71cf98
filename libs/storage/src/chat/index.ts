export * from './channelCommands';
export * from './channelQueries';
export * from './messageCommands';
export * from './messageDrafts';
export * from './messageQueries';

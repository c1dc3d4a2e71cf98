export * from './completionCommands';
export * from './habitCommands';
export * from './habitQueries';
export * from './streakQueries';

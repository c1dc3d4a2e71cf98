export * from './searchExcerpts';
export * from './searchMatches';

export { countUnsearchedChannels, searchChannelMessages } from './messageSearch';
export * from './searchQueries';
export type { SearchResult, SearchResultType } from './SearchResult';

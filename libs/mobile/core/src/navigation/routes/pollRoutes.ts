export interface PollRouteParams {
  Polls: undefined;
  PollDetail: { pollId: string };
}

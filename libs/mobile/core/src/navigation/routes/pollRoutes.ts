export interface PollRouteParams {
  Polls: undefined;
  PollDetail: { pollId: string };
  PollForm: { pollId?: string } | undefined;
}

export interface RecoveryRouteParams {
  ActivitySummary: { memberId: string };
  /** With `channelId`, only the messages of that channel are searched. */
  Search: { channelId?: string } | undefined;
  DeletedRecords: undefined;
}

export interface SyncRouteParams {
  Sync: undefined;
  JoinSync: undefined;
}

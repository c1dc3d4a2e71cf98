export interface SyncRouteParams {
  Sync: undefined;
  JoinSync: undefined;
  FirstSync: undefined;
  PairDevice: undefined;
  RelayForm: { enablesSync: boolean };
}

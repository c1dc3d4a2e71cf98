export interface SettingsRouteParams {
  Settings: undefined;
  MemberTermForm: undefined;
  Privacy: undefined;
  Licenses: undefined;
  DeleteAllData: undefined;
}

export interface SettingsRouteParams {
  Settings: undefined;
}

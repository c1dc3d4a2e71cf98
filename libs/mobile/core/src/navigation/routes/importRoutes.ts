export interface ImportRouteParams {
  Import: undefined;
  Export: undefined;
}

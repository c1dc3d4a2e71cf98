export interface SleepRouteParams {
  Sleep: undefined;
  SleepForm: { sleepLogId?: string } | undefined;
}

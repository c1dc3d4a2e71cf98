export * from './frontComments';
export * from './fronterQueries';
export { getLastFrontedAt, listLatestMemberSpans } from './memberSessionQueries';
export * from './quickSwitchQueries';
export { reconcileOpenSessions, runUndoableWithReconciliation } from './reconcileOpenSessions';
export * from './sessionCommands';
export * from './spanQueries';
export { clearFront, endMemberFront, switchFront } from './switchCommands';
export * from './timelineQueries';

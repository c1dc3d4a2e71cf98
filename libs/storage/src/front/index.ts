export * from './frontComments';
export * from './fronterQueries';
export * from './quickSwitchQueries';
export { reconcileOpenSessions, runUndoableWithReconciliation } from './reconcileOpenSessions';
export * from './sessionCommands';
export * from './spanQueries';
export { clearFront, endMemberFront, switchFront } from './switchCommands';
export * from './timelineQueries';

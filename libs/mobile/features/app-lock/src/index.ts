export * from './AppLockGate';

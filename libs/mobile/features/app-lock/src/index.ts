export * from './AppLockBoundary';

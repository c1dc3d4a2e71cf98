export * from './pollStatus';

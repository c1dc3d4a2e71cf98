export * from './TaskControl';

export * from './deletion/DeleteAllDataScreen';
export * from './screens';

export * from './customFieldCommands';
export * from './customFieldQueries';
export * from './memberCommands';
export * from './memberDirectory';
export * from './memberFilter';
export * from './memberQueries';
export * from './pickerQueries';
export * from './roleQueries';

export * from './textSchemas';
export * from './ValidationError';

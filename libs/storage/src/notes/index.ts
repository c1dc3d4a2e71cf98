export * from './getReminderPlan';
export * from './noteDrafts';
export * from './noteQueries';
export * from './saveNote';

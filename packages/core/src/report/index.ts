export * from './asNeededDays';
export * from './dangers';
export * from './medicineChanges';
export * from './medicineStories';
export * from './span';

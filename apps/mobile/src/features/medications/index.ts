export * from './marking';
export * from './names';
export * from './supplies';
export * from './tally';
export * from './useDoses';
export * from './usePlans';
export * from './useTodaysDoses';
export * from './wording';

export * from './marking';
export * from './names';
export * from './useDoses';
export * from './usePlans';
export * from './wording';

export * from './birthYear';
export * from './mergeProfile';
export * from './schemas';

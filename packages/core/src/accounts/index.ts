export * from './birthYear';
export * from './schemas';

export * from './days';
export * from './forms';
export * from './schemas';

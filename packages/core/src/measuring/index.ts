export * from './forms';
export * from './measurements';
export * from './plans';
export * from './schemas';

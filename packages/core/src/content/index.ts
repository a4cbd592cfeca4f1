export * from './articles';
export * from './categoryNames';
export * from './cities';
export * from './hotline';
export * from './partners';
export * from './resources';
export * from './schemas';
export * from './weather';

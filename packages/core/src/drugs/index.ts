export * from './describe';
export * from './ingredients';
export * from './sample';
export * from './schemas';

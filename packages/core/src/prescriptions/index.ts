export * from './pickUps';
export * from './schemas';

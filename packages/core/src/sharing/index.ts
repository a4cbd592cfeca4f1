export * from './alerts';
export * from './codes';
export * from './concerns';
export * from './contact';
export * from './pillChart';
export * from './schemas';
export * from './scopes';

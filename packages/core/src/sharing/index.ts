export * from './alerts';
export * from './codes';
export * from './contact';
export * from './schemas';
export * from './scopes';

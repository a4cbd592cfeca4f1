export * from './fields';
export * from './http';
export * from './language';
export * from './limits';
export * from './typing';

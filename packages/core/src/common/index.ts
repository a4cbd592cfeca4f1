export * from './fields';
export * from './http';
export * from './language';
export * from './limits';
export * from './lists';
export * from './percent';
export * from './typing';
export * from './wallClock';

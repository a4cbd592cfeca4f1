export { starterCondition, starterMedicine } from '../content/starterList';
export * from './database';
export * from './http';
export * from './people';
export * from './testServer';

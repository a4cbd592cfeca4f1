export * from './protocol';
export * from './tables';

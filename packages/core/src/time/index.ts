export * from './calendar';
export * from './durations';
export * from './zoned';

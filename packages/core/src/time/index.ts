export * from './calendar';
export * from './durations';
export * from './minguo';
export * from './zoned';
export * from './zoneNames';

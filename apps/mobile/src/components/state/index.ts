export * from './StatePanel';
export * from './WhenLoaded';

export * from './EmptyNote';
export { LoadingPanel, StatePanel } from './StatePanel';
export * from './WhenLoaded';

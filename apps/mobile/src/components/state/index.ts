export { LoadingPanel, StatePanel } from './StatePanel';
export * from './WhenLoaded';

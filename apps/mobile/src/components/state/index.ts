export * from './EmptyNote';
export { LoadingPanel, MessageCard } from './MessageCard';
export * from './WhenLoaded';

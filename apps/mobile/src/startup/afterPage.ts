// A phone has everything in its bundle.
export { startEngines as startAfterPage } from './engines';

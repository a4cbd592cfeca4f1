export { LowerCards } from './LowerCards';

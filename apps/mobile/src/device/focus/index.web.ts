export { useArrival } from './arrival.web';
export { useKeyboardControl } from './keys.web';
export { asPart, enterSubmits, focusInside } from './page.web';

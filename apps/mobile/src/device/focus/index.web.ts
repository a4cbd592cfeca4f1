export { useArrival } from './arrival.web';
export { useKeyboardControl } from './keys.web';
export { asPart, enterSubmits, focusInside } from './page.web';

// Only the browsers of iOS know this property.
export const keyboardNeedsTap = CSS.supports('-webkit-touch-callout', 'none');

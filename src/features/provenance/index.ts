export { HowWeKnow } from './HowWeKnow';
export { useSourceOpener } from './useSourceOpener';

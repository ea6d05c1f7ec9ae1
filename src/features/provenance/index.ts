export { HowWeKnow } from './HowWeKnow';

export { ObjectSheet } from './ObjectSheet';

export { AndromedaCard } from './AndromedaCard';
export { AndromedaView } from './AndromedaView';
export { MessageEditor } from './MessageEditor';

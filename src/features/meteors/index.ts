export { MeteorCounter } from './MeteorCounter';
export { MeteorSessionsCard } from './MeteorSessionsCard';
export { ReportView } from './ReportView';
export { SessionList } from './SessionList';
export { SessionView } from './SessionView';

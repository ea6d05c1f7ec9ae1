export { EclipsePath } from './EclipsePath';
export { EclipsePathCard } from './EclipsePathCard';
export { EventDetail } from './EventDetail';
export { EventsCard } from './EventsCard';
export { EventTimeline } from './EventTimeline';

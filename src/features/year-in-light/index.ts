export { SightingEditor } from './SightingEditor';
export { SightingList } from './SightingList';
export { YearInLightCard } from './YearInLightCard';
export { YearInLightView } from './YearInLightView';

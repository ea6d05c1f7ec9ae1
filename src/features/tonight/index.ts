export { TonightCard } from './TonightCard';
export { getSightName, summarizeSight } from './sightText';

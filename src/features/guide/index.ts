export { GuideCard } from './GuideCard';
export { GuideThread } from './GuideThread';

export { TonightCard } from './TonightCard';

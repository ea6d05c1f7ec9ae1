export { SkyNarration } from './SkyNarration';
export { useSkyDescriber } from './useSkyDescriber';

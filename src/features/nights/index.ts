export { findTitleProblem, getWallClock } from './nightDraft';
export { NightEditor, StoredNightEditor } from './NightEditor';
export { NightGrid } from './NightGrid';
export { computeNightSky } from './nightSky';
export { listNightFacts } from './describeNight';
export { RecentNights } from './RecentNights';
export { SavedNightView } from './SavedNightView';
export { useSavedNight } from './useSavedNight';

export { findTitleProblem } from './nightDraft';
export { NightEditor, StoredNightEditor } from './NightEditor';
export { NightGrid } from './NightGrid';
export { surveyNightSky } from './nightSky';
export { listNightFacts } from './nightStory';
export { RecentNights } from './RecentNights';
export { SavedNightView } from './SavedNightView';
export { useSavedNight } from './useSavedNight';

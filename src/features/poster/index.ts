export { PosterGrid } from './PosterGrid';
export { NightPosterComposer, ObjectPosterComposer, StoredPosterComposer } from './PosterSources';
export { AppMention, StoryFrame } from './StoryFrame';
export type { StoryProps } from './storyLayout';
export { StoryText } from './StoryText';
export { useStoryCapture } from './useStoryCapture';

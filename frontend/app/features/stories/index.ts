export { StoriesRow } from './StoriesRow';
export { storyText } from './texts';
export { useStories } from './useStories';

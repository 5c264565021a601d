// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { ContentFields, NoticeFields, PressFields } from './composer/ContentFields';
export { PollFields } from './composer/PollFields';
export { ProblemFields } from './composer/ProblemFields';
export {
  blankValues,
  isBlank,
  speaksOfficially,
  toRequest,
  useNewsDraft,
  valuesOf,
  type ComposerValues,
} from './composer/values';
export { emptyFeed, FeedFrame, KindBar, startWriting } from './FeedFrame';
export { openItem } from './itemActions';
export { ItemCard, ItemRow, renderItemCard } from './ItemCard';
export { Byline, ItemTags, MeTooButton, SaveAndShare } from './ItemParts';
export { PinnedStrip } from './PinnedStrip';
export { PollBlock } from './PollBlock';
export { newsText } from './texts';
export { storeItems, useCard, useFeed, useLiveNews, useMarks, useStoredList } from './useFeed';

// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { LISTING_READS, startListing } from './actions';
export { ListingBrowser } from './browse/ListingBrowser';
export {
  CategoryField,
  DetailFields,
  ListingPhotosField,
  PriceField,
  ReachFields,
} from './form/fields';
export {
  blankValues,
  isBlank,
  listingValuesSchema,
  toInput,
  valuesOf,
  type ListingValues,
} from './form/values';
export {
  categoryLabel,
  factsOf,
  isWithdrawn,
  priceText,
  SECTION_ICONS,
  usePlaceName,
} from './labels';
export { ListingSummary } from './ListingSummary';
export { OwnerButtons, StatusTag } from './Ownership';
export { listingText } from './texts';

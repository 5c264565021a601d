import {
  attrsFor,
  LISTING_CATEGORIES,
  type AttrName,
  type ListingSection,
} from '@citylife/contract/listingAttrs';
import type { Listing } from '@citylife/contract/listings';
import { formatMoney, groupThousands } from '@citylife/contract/money';
import { toMillis } from '@citylife/contract/time';
import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import type { Option } from '../../components/Chips';
import { useNeighbourhoodNames } from '../town';
import { listingText as t, valueText } from './texts';

export const SECTION_ICONS = {
  secondhand: faTag,
  job: faBriefcase,
  realestate: faBuilding,
  vehicle: faCar,
};

const USUAL_ROOMS = ['1+0', '1+1', '2+1', '3+1', '3+2', '4+1', '4+2', '5+1', '5+2', '6+1', '6+2'];
export const ROOM_OPTIONS = USUAL_ROOMS.map((rooms) => ({ value: rooms, label: rooms }));

export const optionsOf = (values: readonly Parameters<typeof valueText>[0][]): Option<string>[] =>
  values.map((value) => ({ value, label: valueText(value) }));

export const categoryOptions = (section: ListingSection) => optionsOf(LISTING_CATEGORIES[section]);

/** A category that the app does not know is shown as it was written. */
export const categoryLabel = ({ section, category }: Listing) =>
  categoryOptions(section).find(({ value }) => value === category)?.label ?? category;

const isMonthly = (section: ListingSection, dealType?: string | null) =>
  section === 'realestate' && dealType === 'rent';

export const priceLabel = (section: ListingSection, dealType?: string | null) =>
  t(section === 'job' ? 'pay' : isMonthly(section, dealType) ? 'monthlyRent' : 'price');

export function priceText({ section, price, attrs }: Listing) {
  if (price === null) return t(section === 'job' ? 'noPay' : 'noPrice');
  if (price === 0) return t('free');
  const amount = formatMoney(price);
  return isMonthly(section, attrs.dealType) ? t('perMonth', { price: amount }) : amount;
}

/** The listing's own attributes, worded to stand with or without their labels. */
export function factsOf({ section, category, attrs }: Listing) {
  const { dealType, rooms, m2, make, year, km, condition } = attrs;
  const worded: Record<AttrName, string | undefined> = {
    dealType: dealType && valueText(dealType),
    rooms: rooms?.toString(),
    m2: m2 === undefined ? undefined : `${groupThousands(Math.round(m2))} m²`,
    make,
    year: year?.toString(),
    km: km === undefined ? undefined : `${groupThousands(km)} km`,
    condition: condition && valueText(condition),
  };
  return attrsFor(section, category).flatMap((name) => {
    const value = worded[name];
    return value ? { label: t(name), value } : [];
  });
}

/** What "sold" means for this kind of listing. */
export const outcomeOf = ({ section, attrs }: Listing) =>
  section === 'job' ? 'filled' : attrs.dealType === 'rent' ? 'rented' : 'sold';

/** Only its owner and editors can see such a listing, so its photos need a pass. */
export const isWithdrawn = (listing: Listing) =>
  listing.hiddenReason !== null ||
  listing.status === 'expired' ||
  toMillis(listing.expiresAt) <= Date.now();

export const usePlaceName = (listing: Listing) =>
  useNeighbourhoodNames(listing.neighbourhoodId) || (listing.place ?? '');

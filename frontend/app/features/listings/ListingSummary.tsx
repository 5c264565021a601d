import type { Listing } from '@citylife/contract/listings';
import { Age } from '../../components/Age';
import { Cover } from '../../components/Cover';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  categoryLabel,
  factsOf,
  isWithdrawn,
  priceText,
  SECTION_ICONS,
  usePlaceName,
} from './labels';

/** The inside of a listing's card. */
export function ListingSummary({ listing }: { listing: Listing }) {
  const facts = factsOf(listing).map(({ value }) => value);
  // With several facts to show, the title says well enough what kind of thing it is.
  const outline = facts.length > 1 ? facts : [categoryLabel(listing), ...facts];
  return (
    <Row top>
      <Cover
        photo={listing.photos[0]}
        icon={SECTION_ICONS[listing.section]}
        isPrivate={isWithdrawn(listing)}
      />
      <Column fill gap="none">
        <Text variant="strong" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="strong" colour={listing.price === null ? 'secondary' : 'brandStrong'}>
          {priceText(listing)}
        </Text>
        <Text variant="small" colour="secondary">
          {outline.join(' · ')}
        </Text>
        <Text variant="caption" colour="secondary">
          {usePlaceName(listing)} · <Age of={listing.postedAt} />
        </Text>
      </Column>
    </Row>
  );
}

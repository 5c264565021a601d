import type { Listing } from '@citylife/contract/listings';
import { Card } from '../../../../../components/Card';
import { Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import {
  categoryLabel,
  factsOf,
  listingText as t,
  usePlaceName,
} from '../../../../../features/listings';
import { formatDay } from '../../../../../i18n/dates';

export function Facts({ listing }: { listing: Listing }) {
  const facts = [
    { label: t('category'), value: categoryLabel(listing) },
    ...factsOf(listing),
    { label: t('location'), value: usePlaceName(listing) },
    { label: t('postedOn'), value: formatDay(listing.postedAt) },
  ];
  return (
    <Card>
      {facts.map(({ label, value }) => (
        <Row key={label} wrap spread gap="xs">
          <Text variant="small" colour="secondary">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
    </Card>
  );
}

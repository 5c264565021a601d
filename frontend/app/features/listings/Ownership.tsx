import { LISTING_DAYS, type Listing } from '@citylife/contract/listings';
import { DAY, toMillis } from '@citylife/contract/time';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { common } from '../../i18n/common';
import { goTo } from '../../services/navigation';
import { askToDelete, markSold, renew } from './actions';
import { outcomeOf } from './labels';
import { listingText as t } from './texts';

const RENEWAL_OFFERED_DAYS = 7;

// Kept within bounds, because the phone's clock can be off.
const daysLeft = ({ expiresAt }: Listing) =>
  Math.max(1, Math.min(LISTING_DAYS, Math.ceil((toMillis(expiresAt) - Date.now()) / DAY)));

export function StatusTag({ listing }: { listing: Listing }) {
  if (listing.hiddenReason !== null) return <Tag tint="error" label={t('hidden')} />;
  if (listing.status === 'sold') return <Tag tint="info" label={t(outcomeOf(listing))} />;
  if (listing.status === 'expired') return <Tag tint="notice" label={t('expired')} />;
  return <Tag tint="success" label={t('daysLeft', { count: daysLeft(listing) })} />;
}

/** What its owner can do with a listing as it stands. */
export function OwnerButtons({ listing, onDeleted }: { listing: Listing; onDeleted?(): void }) {
  const { id, title, status } = listing;
  const action = (label: string, onPress: () => unknown, look?: 'outlined') => (
    <Button
      compact
      grow
      look={look}
      label={label}
      spoken={`${label}: ${title}`}
      onPress={onPress}
    />
  );
  const isActive = status === 'active';
  return (
    <Row wrap>
      {listing.hiddenReason === null && (
        <>
          {(!isActive || daysLeft(listing) <= RENEWAL_OFFERED_DAYS) &&
            action(t(status === 'sold' ? 'relist' : 'renew'), () => renew(listing))}
          {action(common('edit'), () => goTo('EditListing', { id }), 'outlined')}
          {isActive && action(t(`mark_${outcomeOf(listing)}`), () => markSold(listing), 'outlined')}
        </>
      )}
      <IconButton
        icon={faTrash}
        size={18}
        colour="error"
        label={`${common('delete')}: ${title}`}
        onPress={() => askToDelete(listing, onDeleted)}
      />
    </Row>
  );
}

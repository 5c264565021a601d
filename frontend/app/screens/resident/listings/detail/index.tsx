import { listingPath, listingRoutes } from '@citylife/contract/listings';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { IconButton } from '../../../../components/Button';
import { LinkedText } from '../../../../components/LinkedText';
import { PhotoGrid } from '../../../../components/PhotoGrid';
import { Column } from '../../../../components/Stack';
import { Note } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { Author, HiddenNote, safetyActions } from '../../../../features/account';
import {
  isWithdrawn,
  listingText as t,
  OwnerButtons,
  priceText,
  StatusTag,
} from '../../../../features/listings';
import { useRoute } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';
import { common } from '../../../../i18n/common';
import { Page, PendingScreen, Screen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { showActions } from '../../../../services/prompts';
import { shareLink } from '../../../../services/share';
import { ContactButtons } from './components/ContactButtons';
import { Facts } from './components/Facts';

export default function ListingScreen({ route }: ScreenProps<'Listing'>) {
  const { id } = route.params;
  const me = useMe();
  const { data: listing, ...loading } = useRoute(listingRoutes.detail, { params: { id } });
  if (!listing) return <PendingScreen title={t('listing')} of={loading} />;

  const isMine = listing.ownerId === me?.id;
  const isOnOffer = listing.status === 'active' && listing.hiddenReason === null;
  const actions = (
    <>
      {!isWithdrawn(listing) && (
        <IconButton
          icon={faShareNodes}
          label={common('share')}
          onPress={() => shareLink(listing.title, listingPath(id))}
        />
      )}
      {!isMine && (
        <IconButton
          icon={faEllipsis}
          label={common('more')}
          onPress={() => showActions(safetyActions('listing', id, listing.owner))}
        />
      )}
    </>
  );
  const footer = isMine ? (
    <OwnerButtons listing={listing} onDeleted={goBack} />
  ) : (
    isOnOffer && <ContactButtons id={id} />
  );
  return (
    <Screen title={t('listing')} actions={actions} footer={footer}>
      <Page onRefresh={loading.reload}>
        <HiddenNote reason={listing.hiddenReason} />
        {listing.status === 'expired' && listing.hiddenReason === null && isMine && (
          <Note icon={faClock} label={t('expiredNote')} />
        )}
        <PhotoGrid photos={listing.photos} isPrivate={isWithdrawn(listing)} />
        <Column gap="xs">
          {(isMine || !isOnOffer) && <StatusTag listing={listing} />}
          <Text variant="heading" role="heading" aria-level={2}>
            {listing.title}
          </Text>
          <Text variant="headline" colour={listing.price === null ? 'secondary' : 'brandStrong'}>
            {priceText(listing)}
          </Text>
        </Column>
        <Facts listing={listing} />
        {listing.description ? <LinkedText>{listing.description}</LinkedText> : null}
        <Author user={listing.owner}>{t('advertiser')}</Author>
        {!isMine && isOnOffer && listing.section !== 'job' && (
          <Text variant="caption" colour="secondary">
            {t('caution')}
          </Text>
        )}
      </Page>
    </Screen>
  );
}

import { listingRoutes, type Listing } from '@citylife/contract/listings';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { IconButton } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { PagedList } from '../../../../components/PagedList';
import { Touchable } from '../../../../components/Touchable';
import {
  ListingSummary,
  listingText as t,
  OwnerButtons,
  startListing,
  StatusTag,
} from '../../../../features/listings';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

const renderCard = (listing: Listing) => (
  <Card>
    <StatusTag listing={listing} />
    <Touchable role="link" onPress={() => goTo('Listing', { id: listing.id })}>
      <ListingSummary listing={listing} />
    </Touchable>
    <OwnerButtons key={listing.id} listing={listing} />
  </Card>
);

export default function MyListingsScreen() {
  const add = { label: t('add'), onPress: () => startListing() };
  return (
    <Screen title={t('mine')} actions={<IconButton icon={faPlus} {...add} />}>
      <PagedList
        list={useRouteList(listingRoutes.mine)}
        renderItem={renderCard}
        empty={{ icon: faTag, title: t('noneOfMine'), hint: t('noneOfMineHint'), action: add }}
      />
    </Screen>
  );
}

import { ListingBrowser, listingText as t } from '../../../../features/listings';
import { Screen } from '../../../../layout/Screen';

export default function VehiclesScreen() {
  return (
    <Screen title={t('vehicle')}>
      <ListingBrowser section="vehicle" />
    </Screen>
  );
}

import { ListingBrowser, listingText as t } from '../../../../features/listings';
import { Screen } from '../../../../layout/Screen';

export default function RealEstateScreen() {
  return (
    <Screen title={t('realestate')}>
      <ListingBrowser section="realestate" />
    </Screen>
  );
}

import { faRectangleList } from '@fortawesome/free-solid-svg-icons/faRectangleList';
import { IconButton } from '../../../../components/Button';
import { Chips } from '../../../../components/Chips';
import { ListingBrowser, listingText as t, SECTION_ICONS } from '../../../../features/listings';
import { ShopBrowser, shopText } from '../../../../features/merchantPages';
import { requireAccount } from '../../../../hooks/requireAccount';
import { Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

const TABS = ['secondhand', 'job', 'merchants'] as const;

interface Props {
  route: { params?: { tab?: string } };
  navigation: { setParams(params: { tab: string }): void };
}

// The tab lives in the route, so that Home's tiles, links and the chips all set the same thing.
export default function MarketplaceScreen({ route, navigation }: Props) {
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'secondhand';
  const tabs = TABS.map((value) => ({
    value,
    label: value === 'merchants' ? shopText('merchants') : t(value),
  }));
  const mine = (
    <IconButton
      icon={faRectangleList}
      label={t('mine')}
      onPress={async () => (await requireAccount()) && goTo('MyListings')}
    />
  );
  const otherSections = (
    <>
      <IconButton
        icon={SECTION_ICONS.realestate}
        label={t('realestate')}
        onPress={() => goTo('RealEstate')}
      />
      <IconButton
        icon={SECTION_ICONS.vehicle}
        label={t('vehicle')}
        onPress={() => goTo('Vehicles')}
      />
    </>
  );
  return (
    <Screen title={t('listings')} left={mine} actions={otherSections}>
      <Chips
        layout="bar"
        label={t('section')}
        options={tabs}
        value={tab}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
      {tab === 'merchants' ? <ShopBrowser /> : <ListingBrowser key={tab} section={tab} />}
    </Screen>
  );
}

import { orderRoutes } from '@citylife/contract/orders';
import { restaurantRoutes, type RestaurantQuery } from '@citylife/contract/restaurants';
import { faArrowDownAZ } from '@fortawesome/free-solid-svg-icons/faArrowDownAZ';
import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../../components/Button';
import { Chip, Chips } from '../../../../components/Chips';
import { PagedList } from '../../../../components/PagedList';
import { Row } from '../../../../components/Stack';
import { foodText as t, OrderCard, useCart } from '../../../../features/food';
import { useFreshOnOrders } from '../../../../features/orderAlerts';
import { requireAccount } from '../../../../hooks/requireAccount';
import { useRouteList } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';
import { Screen } from '../../../../layout/Screen';
import { refreshRoutes } from '../../../../services/api';
import { goTo } from '../../../../services/navigation';
import { store } from '../../../../store';
import { RestaurantCard } from './components/RestaurantCard';

// The tab stays mounted for hours, while restaurants open and close.
const refreshList = () => void store.dispatch(refreshRoutes([restaurantRoutes.list]));

function ActiveOrders() {
  const { items } = useRouteList(orderRoutes.mine, { query: { show: 'active' } });
  useFreshOnOrders(orderRoutes.mine);
  return items?.map((order) => (
    <OrderCard
      key={order.id}
      order={order}
      title={order.restaurantName}
      onPress={() => goTo('Order', { id: order.id })}
    />
  ));
}

export default function RestaurantsScreen() {
  const [sort, setSort] = useState<RestaurantQuery['sort']>('rating');
  const [wantsFavourites, setWantsFavourites] = useState(false);
  const onlyFavourites = useMe() !== null && wantsFavourites;
  const list = useRouteList(restaurantRoutes.list, {
    query: { sort, favourites: onlyFavourites ? 'true' : undefined },
  });
  const dishCount = useCart().cart?.lines.reduce((count, { qty }) => count + qty, 0);
  useFocusEffect(refreshList);

  const toggleFavourites = async () =>
    (await requireAccount()) && setWantsFavourites(!onlyFavourites);
  const empty = onlyFavourites
    ? {
        icon: faHeart,
        title: t('noFavourites'),
        hint: t('noFavouritesHint'),
        action: { label: t('browse'), onPress: toggleFavourites },
      }
    : {
        icon: faUtensils,
        title: t('noRestaurants'),
        hint: t('noRestaurantsHint'),
        action: { label: t('join'), onPress: () => goTo('Merchant') },
      };
  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <IconButton icon={faReceipt} label={t('orders')} onPress={() => goTo('Orders')} />
          <IconButton
            icon={faBasketShopping}
            label={t('cart')}
            badge={dishCount}
            onPress={() => goTo('Cart')}
          />
        </>
      }
    >
      <PagedList
        list={list}
        empty={empty}
        renderItem={(restaurant) => <RestaurantCard restaurant={restaurant} />}
        header={
          <>
            <ActiveOrders />
            <Row wrap spread gap="none">
              <Chips<typeof sort>
                label={t('sortBy')}
                value={sort}
                onChange={setSort}
                options={[
                  { value: 'rating', label: t('byRating'), icon: faStar },
                  { value: 'name', label: t('byName'), icon: faArrowDownAZ },
                ]}
              />
              <Chip
                role="checkbox"
                aria-checked={onlyFavourites}
                selected={onlyFavourites}
                icon={faHeart}
                label={t('favourites')}
                onPress={toggleFavourites}
              />
            </Row>
          </>
        }
      />
    </Screen>
  );
}

import { formatMoney } from '@citylife/contract/money';
import { priceLines } from '@citylife/contract/orders';
import {
  isListed,
  menuRoutes,
  restaurantRoutes,
  type MenuItem,
  type Restaurant,
} from '@citylife/contract/restaurants';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { View } from 'react-native';
import { Button, IconButton } from '../../../../components/Button';
import { CallLink } from '../../../../components/CallLink';
import { PhotoGrid } from '../../../../components/PhotoGrid';
import { Row } from '../../../../components/Stack';
import { Note, Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { HiddenNote, safetyActions } from '../../../../features/account';
import {
  DishRow,
  FavouriteButton,
  foodText as t,
  MenuList,
  Quantity,
  RestaurantFacts,
  useCart,
} from '../../../../features/food';
import { reviewText } from '../../../../features/reviews';
import { useRoute } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';
import { common } from '../../../../i18n/common';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import { goTo, type ScreenProps } from '../../../../services/navigation';
import { showActions } from '../../../../services/prompts';

function Introduction({ restaurant }: { restaurant: Restaurant }) {
  const { id, photos, about } = restaurant;
  return (
    <>
      <HiddenNote reason={restaurant.hiddenReason} />
      <PhotoGrid photos={photos} isPrivate={!isListed(restaurant)} />
      <Text variant="headline" role="heading" aria-level={2}>
        {restaurant.name}
      </Text>
      <RestaurantFacts restaurant={restaurant} />
      {about ? <Text>{about}</Text> : null}
      <Row wrap spread gap="none">
        <Button
          compact
          look="plain"
          icon={faStar}
          label={reviewText('title')}
          onPress={() => goTo('Reviews', { id })}
        />
        <CallLink phone={restaurant.phone} />
      </Row>
      {!restaurant.isOpen && <Note icon={faClock} label={t('closedNow')} />}
    </>
  );
}

function Dish({ restaurant, dish }: { restaurant: Restaurant; dish: MenuItem }) {
  const { linesAt, setLine } = useCart();
  const { id, name, price, available } = dish;
  // A line that is in the cart keeps its price until the customer agrees to a new one there.
  const line = linesAt(restaurant).find(({ menuItemId }) => menuItemId === id);
  return (
    <DishRow name={name} price={price} isDimmed={!available}>
      {available ? (
        <Quantity
          line={line ?? { menuItemId: id, name, price, qty: 0 }}
          onChange={(changed) => setLine(restaurant, changed)}
        />
      ) : (
        <View>
          <Tag label={t('soldOut')} />
        </View>
      )}
    </DishRow>
  );
}

export default function MenuScreen({ route: { params } }: ScreenProps<'Restaurant'>) {
  const loaded = useRoute(restaurantRoutes.one, { params });
  const menu = useRoute(menuRoutes.list, { params });
  const { linesAt } = useCart();
  const myId = useMe()?.id;
  const restaurant = loaded.data;
  if (!restaurant) return <PendingScreen title={t('menu')} of={loaded} />;

  const { subtotal } = priceLines(linesAt(restaurant), 0);
  // With no user id, only the restaurant is reported: its owner is not shown anywhere to block.
  const business = { id: null, displayName: restaurant.name, officialTitle: null };
  const offerReport = () => showActions(safetyActions('restaurant', restaurant.id, business));
  return (
    <Screen
      title={t('menu')}
      actions={
        <>
          <FavouriteButton restaurant={restaurant} />
          {restaurant.ownerId !== myId && (
            <IconButton icon={faEllipsis} label={common('more')} onPress={offerReport} />
          )}
        </>
      }
      footer={
        subtotal > 0 && (
          <Button
            label={t('viewCart', { amount: formatMoney(subtotal) })}
            onPress={() => goTo('Cart')}
          />
        )
      }
    >
      <MenuList
        menu={{ ...menu, reload: () => Promise.all([menu.reload(), loaded.reload()]) }}
        header={<Introduction restaurant={restaurant} />}
        empty={{ icon: faUtensils, title: t('emptyMenu') }}
        renderDish={(dish) => <Dish restaurant={restaurant} dish={dish} />}
      />
    </Screen>
  );
}

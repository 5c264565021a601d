import { formatMoney } from '@citylife/contract/money';
import { restaurantRoutes, type Restaurant } from '@citylife/contract/restaurants';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { attempt } from '../../hooks/writes';
import { Rating } from '../reviews';
import { useNeighbourhoodNames } from '../town';
import { foodText as t } from './texts';

export function RestaurantFacts({ restaurant }: { restaurant: Restaurant }) {
  const { isOpen, minOrder, deliveryFee } = restaurant;
  const facts = [
    useNeighbourhoodNames(restaurant.neighbourhoodId),
    minOrder > 0 && t('minimum', { amount: formatMoney(minOrder) }),
    deliveryFee > 0 ? t('fee', { amount: formatMoney(deliveryFee) }) : t('freeDelivery'),
  ];
  return (
    <>
      <Row wrap>
        <Tag tint={isOpen ? 'success' : 'neutral'} label={t(isOpen ? 'open' : 'closed')} />
        <Rating average={restaurant.ratingAvg} count={restaurant.ratingCount} />
      </Row>
      <Row wrap gap="none">
        {facts.filter(Boolean).map((fact, index, all) => (
          <Text key={index} variant="small" colour="secondary">
            {fact}
            {index < all.length - 1 && ' · '}
          </Text>
        ))}
      </Row>
    </>
  );
}

export function FavouriteButton({
  restaurant: { id, name, isFavourite },
}: {
  restaurant: Restaurant;
}) {
  const toggle = () =>
    attempt(restaurantRoutes.favourite, { params: { id }, body: { isFavourite: !isFavourite } }, [
      restaurantRoutes.list,
      restaurantRoutes.one,
    ]);
  return (
    <IconButton
      icon={faHeart}
      colour={isFavourite ? 'brand' : 'fieldBorder'}
      label={t(isFavourite ? 'unfavour' : 'favour', { name })}
      onPress={toggle}
    />
  );
}

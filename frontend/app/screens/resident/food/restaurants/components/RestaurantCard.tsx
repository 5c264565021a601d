import type { Restaurant } from '@citylife/contract/restaurants';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { View } from 'react-native';
import { Card } from '../../../../../components/Card';
import { Icon } from '../../../../../components/Icon';
import { Thumbnail } from '../../../../../components/Picture';
import { Column } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { FavouriteButton, RestaurantFacts } from '../../../../../features/food';
import { goTo } from '../../../../../services/navigation';
import { styles } from '../styles';

export function RestaurantCard({ restaurant }: { restaurant: Restaurant }) {
  const [photo] = restaurant.photos;
  return (
    <View>
      <Card onPress={() => goTo('Restaurant', { id: restaurant.id })} style={styles.card}>
        {photo ? (
          <Thumbnail photo={photo} />
        ) : (
          <View style={styles.noPhoto}>
            <Icon icon={faUtensils} size={30} colour="brand" />
          </View>
        )}
        <Column fill gap="xs">
          <Text variant="title" style={styles.name}>
            {restaurant.name}
          </Text>
          <RestaurantFacts restaurant={restaurant} />
        </Column>
      </Card>
      <View style={styles.heart}>
        <FavouriteButton restaurant={restaurant} />
      </View>
    </View>
  );
}

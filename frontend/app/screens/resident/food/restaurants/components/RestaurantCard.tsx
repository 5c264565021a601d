import type { Restaurant } from '@citylife/contract/restaurants';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../../../components/Card';
import { Cover } from '../../../../../components/Cover';
import { Column } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { FavouriteButton, RestaurantFacts } from '../../../../../features/food';
import { goTo } from '../../../../../services/navigation';
import { styles } from '../styles';

/** With larger text than fits beside the picture, the words go under it. */
const WORDS_WIDTH = 140;

export function RestaurantCard({ restaurant }: { restaurant: Restaurant }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <Card onPress={() => goTo('Restaurant', { id: restaurant.id })} style={styles.card}>
        <Cover photo={restaurant.photos[0]} icon={faUtensils} />
        <Column gap="xs" style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}>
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

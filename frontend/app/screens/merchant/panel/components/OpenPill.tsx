import { restaurantRoutes, type Restaurant } from '@citylife/contract/restaurants';
import { View } from 'react-native';
import { tints } from '../../../../../constants/theme';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { foodText } from '../../../../features/food';
import { merchantText as t, RESTAURANT_READS } from '../../../../features/merchant';
import { attempt } from '../../../../hooks/writes';
import { styles } from '../styles';

export const toggleOpen = ({ id, isOpen }: Restaurant) =>
  attempt(restaurantRoutes.change, { params: { id }, body: { isOpen: !isOpen } }, RESTAURANT_READS);

export function OpenPill({ restaurant }: { restaurant: Restaurant }) {
  const { isOpen } = restaurant;
  const { ground, text } = tints[isOpen ? 'success' : 'neutral'];
  return (
    <Touchable
      role="switch"
      aria-label={t('takingOrders')}
      aria-checked={isOpen}
      onPress={() => void toggleOpen(restaurant)}
      style={styles.pillTarget}
    >
      <View style={[styles.pill, { backgroundColor: ground }]}>
        <View style={[styles.dot, { backgroundColor: text }]} />
        <Text variant="label" maxFontSizeMultiplier={1.2} style={{ color: text }}>
          {foodText(isOpen ? 'open' : 'closed')}
        </Text>
      </View>
    </Touchable>
  );
}

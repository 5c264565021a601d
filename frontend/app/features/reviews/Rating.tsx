import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { StyleSheet, View } from 'react-native';
import { StarRatingDisplay } from 'react-native-star-rating-widget';
import { colours } from '../../../constants/theme';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { reviewText as t } from './texts';

/** "★ 4,6 (12)", for a card or a heading. */
export function Rating({ average, count }: { average: number; count: number }) {
  if (count === 0) {
    return (
      <Text variant="small" colour="secondary">
        {t('unrated')}
      </Text>
    );
  }
  const shown = (Math.round(average * 10) / 10).toFixed(1).replace('.', ',');
  return (
    <Row gap="xs" accessible role="img" aria-label={t('rating', { average: shown, total: count })}>
      <Icon icon={faStar} size={15} colour="brand" />
      <Text variant="label">{shown}</Text>
      <Text variant="small" colour="secondary">
        ({count})
      </Text>
    </Row>
  );
}

/** The stars that one person gave. */
export const Stars = ({ stars }: { stars: number }) => (
  <View accessible role="img" aria-label={t('stars', { stars })}>
    <View aria-hidden>
      <StarRatingDisplay
        rating={stars}
        starSize={18}
        color={colours.brand}
        starStyle={styles.star}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({ star: { marginHorizontal: 0 } });

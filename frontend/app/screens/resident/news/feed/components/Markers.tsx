import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { View } from 'react-native';
import { Icon } from '../../../../../components/Icon';
import { Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { Touchable } from '../../../../../components/Touchable';
import { newsText as t } from '../../../../../features/news';
import { styles } from '../styles';

/** It floats over the list, so its coming and going moves nothing. */
export function NewItemsPill({ count, onPress }: { count: number; onPress(): void }) {
  if (count === 0) return null;
  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.pillTarget}>
      <Row gap="xs" style={styles.pill}>
        <Icon icon={faArrowUp} size={13} colour="onFill" />
        <Text variant="label" colour="onFill">
          {t('newItems', { count })}
        </Text>
      </Row>
    </Touchable>
  );
}

export const UpToDateLine = () => (
  <Row gap="xs" style={styles.upToDate}>
    <View style={styles.rule} />
    <Icon icon={faCircleCheck} size={14} colour="success" />
    <Text variant="caption" colour="secondary" style={styles.ruleText}>
      {t('upToDate')}
    </Text>
    <View style={styles.rule} />
  </Row>
);

import { isBreaking } from '@citylife/contract/news';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { newsText, openItem, useCard } from '../../../../features/news';
import { useNow } from '../../../../hooks/useNow';
import { styles } from '../styles';

export function BreakingBanner({ id }: { id: string }) {
  const card = useCard(id);
  const now = useNow();
  if (!card || !isBreaking(card, now)) return null;
  return (
    <Touchable onPress={() => openItem(id)} style={styles.breaking}>
      <Icon icon={faBolt} size={18} colour="onFill" />
      <Text variant="small" colour="onFill" numberOfLines={2} fill>
        <Text variant="label" colour="onFill">
          {newsText('breaking')}
        </Text>{' '}
        {card.title}
      </Text>
      <Icon icon={faChevronRight} size={14} colour="onFill" />
    </Touchable>
  );
}

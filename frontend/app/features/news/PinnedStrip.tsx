import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colours, space, tints } from '../../../constants/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { nameOf, OfficialBadge } from '../account';
import { openItem } from './itemActions';
import { noticeTime, TOPIC_ICONS } from './ItemParts';
import { newsText as t } from './texts';
import { useCard } from './useFeed';

const SHOWN_AT_FIRST = 2;

function Pin({ id }: { id: string }) {
  const card = useCard(id);
  if (!card?.notice) return null;
  const { topic } = card.notice;
  const title = card.author.officialTitle;
  const time = noticeTime(card);
  return (
    <Card onPress={() => openItem(id)} style={styles.pin}>
      <Row spread>
        <Tag tint="notice" icon={TOPIC_ICONS[topic]} label={t(`topic.${topic}`)} />
        <Icon icon={faThumbtack} size={15} ink={tints.notice.text} />
      </Row>
      <Text variant="strong" numberOfLines={2}>
        {card.title}
      </Text>
      <Row wrap gap="xs">
        {title ? (
          <OfficialBadge title={title} />
        ) : (
          <Text variant="caption" colour="secondary">
            {nameOf(card.author)}
          </Text>
        )}
        {time && (
          <Text variant="caption" colour="secondary">
            {time}
          </Text>
        )}
      </Row>
    </Card>
  );
}

/** Officials' running announcements, above a feed. */
export function PinnedStrip({ ids }: { ids: string[] }) {
  const [isOpen, setIsOpen] = useState(false);
  if (ids.length === 0) return null;
  const shown = isOpen ? ids : ids.slice(0, SHOWN_AT_FIRST);
  return (
    <Column testID="pinned" style={styles.strip}>
      {shown.map((id) => (
        <Pin key={id} id={id} />
      ))}
      {shown.length < ids.length && (
        <Button
          compact
          look="plain"
          label={t('morePinned', { count: ids.length - shown.length })}
          onPress={() => setIsOpen(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: space.xs },
  pin: { gap: 6, paddingVertical: 12, backgroundColor: colours.noticeCard },
});

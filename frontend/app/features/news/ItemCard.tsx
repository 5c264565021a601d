import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../../constants/theme';
import { Age } from '../../components/Age';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PhotoGrid } from '../../components/PhotoGrid';
import { Thumbnail } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { openItem } from './itemActions';
import { Byline, ItemTags, MeTooButton, SaveAndShare } from './ItemParts';
import { PollBlock } from './PollBlock';
import { newsText as t } from './texts';
import { useCard, useMarks } from './useFeed';

/** A feed's card. It takes only an id and reads the store, so an event redraws just this one. */
export const ItemCard = memo(function ItemCard({ id }: { id: string }) {
  const card = useCard(id);
  const myVote = useMarks(id)?.vote;
  if (!card) return null;
  const open = () => openItem(id);
  return (
    <Card hasControls onPress={open} style={styles.card}>
      <Byline card={card} />
      <Touchable role="link" onPress={open}>
        <Text variant="title">{card.title}</Text>
      </Touchable>
      {card.excerpt ? (
        <Text variant="small" colour="secondary" numberOfLines={4}>
          {card.excerpt}
        </Text>
      ) : null}
      <PhotoGrid photos={card.photos} isPrivate={card.status === 'hidden'} />
      {card.poll && (
        <PollBlock key={id} newsId={id} title={card.title} poll={card.poll} myVote={myVote} />
      )}
      <ItemTags card={card} />
      <Row wrap gap="none" style={styles.actions}>
        {card.problem && <MeTooButton card={card} />}
        <Touchable
          aria-label={t('commentCount', { count: card.commentCount })}
          onPress={open}
          style={[styles.comments, card.problem && styles.spaced]}
        >
          <Icon icon={faComment} size={18} colour="secondary" />
          <Text variant="small" colour="secondary">
            {card.commentCount}
          </Text>
        </Touchable>
        <SaveAndShare card={card} />
      </Row>
    </Card>
  );
});

export const renderItemCard = (id: string) => <ItemCard id={id} />;

/** A short card, for Home. */
export const ItemRow = memo(function ItemRow({ id }: { id: string }) {
  const card = useCard(id);
  if (!card) return null;
  const [photo] = card.photos;
  return (
    <Card onPress={() => openItem(id)} style={photo && styles.tight}>
      <Row>
        {photo && <Thumbnail photo={{ ...photo, description: undefined }} />}
        <Column fill gap="xs">
          <Text variant="caption" colour="secondary">
            <Text variant="tag" colour="brandStrong">
              {t(card.kind)}
            </Text>
            {card.poll && ` · ${t('poll')}`} · <Age of={card.createdAt} />
          </Text>
          <Text variant="strong" numberOfLines={3}>
            {card.title}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: space.sm, paddingBottom: 0 },
  tight: { padding: space.sm },
  actions: { marginTop: -space.xs, marginRight: -space.sm },
  comments: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: sizes.target,
    minHeight: sizes.target,
    marginRight: 'auto',
  },
  spaced: { marginLeft: space.md },
});

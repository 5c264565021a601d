import { STORIES_ROOM, storyRoutes, type Story } from '@citylife/contract/stories';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colours, radius, space } from '../../../constants/theme';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { requireAccount } from '../../hooks/requireAccount';
import { useRoom, useServerEvent } from '../../hooks/useLive';
import { useAppState } from '../../hooks/useStore';
import { refreshRoutes } from '../../services/api';
import { goTo } from '../../services/navigation';
import { storyText as t } from './texts';
import { useStories } from './useStories';

const RING = 64;

function Ring({ reel }: { reel: [Story, ...Story[]] }) {
  const isSeen = useAppState(({ preferences }) =>
    reel.every(({ id }) => preferences.seenStoryIds.includes(id)),
  );
  const { authorId, author, photoKey, blurhash, hiddenReason } = reel.at(-1) ?? reel[0];
  return (
    <Touchable
      aria-label={t(isSeen ? 'of' : 'unseenOf', { name: author.displayName })}
      onPress={() => goTo('Stories', { authorId })}
      style={styles.entry}
    >
      <View style={[styles.ring, isSeen && styles.seen]}>
        <Picture
          photo={{ key: photoKey, blurhash }}
          width={RING}
          isPrivate={hiddenReason !== null}
          style={styles.photo}
        />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {author.displayName.split(' ')[0]}
      </Text>
    </Touchable>
  );
}

const addStory = async () => (await requireAccount()) && goTo('AddStory');

export function StoriesRow() {
  const dispatch = useDispatch();
  const { list, reels } = useStories();
  const refresh = () => dispatch(refreshRoutes([storyRoutes.list]));
  useRoom(STORIES_ROOM, refresh);
  useServerEvent('story:new', refresh);
  useServerEvent('story:removed', refresh);
  const add = (
    <Touchable aria-label={t('addStory')} onPress={() => void addStory()} style={styles.entry}>
      <View style={[styles.ring, styles.add]}>
        <Icon icon={faPlus} colour="brand" />
      </View>
      <Text variant="caption">{t('add')}</Text>
    </Touchable>
  );
  return (
    <FlatList
      horizontal
      data={reels}
      keyExtractor={([{ authorId }]) => authorId}
      renderItem={({ item }) => <Ring reel={item} />}
      ListHeaderComponent={add}
      onEndReached={list.loadMore}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.sm },
  entry: { width: RING + space.sm, alignItems: 'center', gap: 3 },
  ring: {
    width: RING,
    height: RING,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colours.brand,
  },
  seen: { borderColor: colours.border },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.fieldBorder,
  },
  photo: { flex: 1, borderRadius: radius.round },
});

import { storyRoutes, type Story } from '@citylife/contract/stories';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Age } from '../../../../components/Age';
import { Avatar } from '../../../../components/Avatar';
import { IconButton } from '../../../../components/Button';
import { Column, Row } from '../../../../components/Stack';
import { Gone } from '../../../../components/States';
import { Text } from '../../../../components/Text';
import { HiddenNote, safetyActions } from '../../../../features/account';
import { storyText as t, useStories } from '../../../../features/stories';
import { useAppState, useMe } from '../../../../hooks/useStore';
import { attempt } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import { storySeen } from '../../../../reducers/preferences';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { confirm, showActions } from '../../../../services/prompts';
import { ProgressBars } from './components/ProgressBars';
import { StoryFrame } from './components/StoryFrame';
import { styles } from './styles';

async function remove({ id }: Story) {
  if (
    !(await confirm({ title: t('deleteTitle'), confirmLabel: common('delete'), destructive: true }))
  )
    return;
  if (await attempt(storyRoutes.remove, { params: { id } }, [storyRoutes.list])) goBack();
}

function Player({
  stories,
  story,
  onShow,
}: {
  stories: Story[];
  story: Story;
  onShow(id: string): void;
}) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isMine = useMe()?.id === story.authorId;
  const [loadedId, setLoadedId] = useState<string>();
  const [isHeld, setIsHeld] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  useEffect(() => void dispatch(storySeen(story.id)), [dispatch, story.id]);

  function step(by: 1 | -1) {
    const next = stories[stories.indexOf(story) + by];
    if (next) onShow(next.id);
    else if (by > 0) goBack();
  }

  function showMenu() {
    setIsPaused(true);
    showActions([
      isMine && {
        label: common('delete'),
        icon: faTrash,
        destructive: true,
        onPress: () => remove(story),
      },
      ...safetyActions('story', story.id, story.author),
    ]);
  }

  const reel = stories.filter(({ authorId }) => authorId === story.authorId);
  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Column gap="xs" style={styles.top}>
        <ProgressBars
          key={story.id}
          count={reel.length}
          current={reel.indexOf(story)}
          isRunning={loadedId === story.id && isFocused && !isHeld && !isPaused}
          onFinished={() => step(1)}
        />
        <Row>
          <Avatar name={story.author.displayName} />
          <Text variant="label" colour="onFill" role="heading" numberOfLines={2} fill>
            {story.author.displayName}{' '}
            <Text variant="caption" colour="border">
              <Age of={story.createdAt} />
            </Text>
          </Text>
          <IconButton icon={faEllipsis} colour="onFill" label={common('more')} onPress={showMenu} />
          <IconButton icon={faXmark} colour="onFill" label={common('close')} onPress={goBack} />
        </Row>
        <HiddenNote reason={story.hiddenReason} />
      </Column>
      <StoryFrame
        story={story}
        onStep={step}
        onHold={setIsHeld}
        onLoaded={() => setLoadedId(story.id)}
      />
      <Row spread style={styles.bottom}>
        <IconButton
          icon={faChevronLeft}
          size={16}
          colour="onFill"
          label={common('previous')}
          onPress={() => step(-1)}
        />
        <IconButton
          icon={isPaused ? faPlay : faPause}
          size={16}
          colour="onFill"
          label={t(isPaused ? 'resume' : 'pause')}
          onPress={() => setIsPaused(!isPaused)}
        />
        <IconButton
          icon={faChevronRight}
          size={16}
          colour="onFill"
          label={common('next')}
          onPress={() => step(1)}
        />
      </Row>
    </SafeAreaView>
  );
}

export default function StoriesScreen({
  route: {
    params: { authorId },
  },
}: ScreenProps<'Stories'>) {
  const { list, reels } = useStories();
  const seenIds = useAppState(({ preferences }) => preferences.seenStoryIds);
  const [shownId, setShownId] = useState<string>();
  const stories = reels.flat();
  const own = stories.filter((story) => story.authorId === authorId);
  const first = own.find(({ id }) => !seenIds.includes(id)) ?? own[0];
  if (shownId === undefined && first) setShownId(first.id);

  const story = stories.find(({ id }) => id === shownId);
  if (story) return <Player stories={stories} story={story} onShow={setShownId} />;
  return list.items ? (
    <Screen title="">
      <Gone />
    </Screen>
  ) : (
    <PendingScreen title="" of={list} />
  );
}

import { STORIES_ROOM, storyRoutes as routes } from '@citylife/contract/stories';
import { DAY } from '@citylife/contract/time';
import {
  allowIf,
  endpoint,
  found,
  newId,
  nextSeq,
  OK,
  type Limit,
  type Module,
  type Platform,
  type Tx,
  type Visibility,
} from '../../platform';
import { attachPhotos, releasePhotos, setPhotosPublic } from '../media';
import {
  deleteStory,
  findStory,
  insertStory,
  listExpiredStories,
  listStories,
  listStoriesOf,
  setStoryHidden,
} from './repository';

const LIFETIME = DAY;
const STORIES: Limit = { name: 'stories', most: 10, per: DAY };

export function createStories({ db, now, limits, realtime }: Platform): Module {
  async function announce(tx: Tx, id: string) {
    const story = await findStory(tx, id, now());
    tx.afterCommit(() =>
      story && story.hiddenReason === null
        ? realtime.emit([STORIES_ROOM], 'story:new', story)
        : realtime.emit([STORIES_ROOM], 'story:removed', { id }),
    );
  }

  async function setVisibility(tx: Tx, id: string, visibility: Visibility) {
    if (visibility.to === 'removed') {
      await deleteStory(tx, id);
      await releasePhotos(tx, id);
    } else {
      await setStoryHidden(tx, id, visibility.to === 'hidden' ? visibility.reason : null);
      await setPhotosPublic(tx, id, visibility.to === 'published');
    }
    await announce(tx, id);
  }

  async function removeAll(tx: Tx, stories: { id: string }[]) {
    for (const { id } of stories) await setVisibility(tx, id, { to: 'removed' });
  }

  return {
    endpoints: [
      endpoint(routes.list, ({ viewer, query }) => listStories(db, viewer, query, now())),

      endpoint(routes.add, async ({ viewer, body: { photoKey }, writeOnce }) => {
        const storyId = await writeOnce(async (tx) => {
          await limits.take(tx, STORIES, viewer.id);
          const [id, createdAt] = [newId(), now()];
          await attachPhotos(tx, {
            recordId: id,
            userId: viewer.id,
            keys: [photoKey],
            field: 'photoKey',
          });
          await insertStory(tx, {
            seq: await nextSeq(tx, 'stories'),
            id,
            authorId: viewer.id,
            neighbourhoodId: viewer.neighbourhoodId,
            photoKey,
            hiddenReason: null,
            createdAt,
            expiresAt: createdAt + LIFETIME,
          });
          await announce(tx, id);
          return id;
        });
        return found(await findStory(db, storyId, now()));
      }),

      endpoint(routes.remove, ({ viewer, params }) =>
        db.write(async (tx) => {
          const story = found(await findStory(tx, params.id, now()));
          allowIf(story.authorId === viewer.id);
          await removeAll(tx, [story]);
          return OK;
        }),
      ),
    ],

    rooms: { stories: async (_viewer, id) => `stories:${id}` === STORIES_ROOM },

    jobs: [async (tx) => removeAll(tx, await listExpiredStories(tx, now()))],

    reportable: [
      {
        targetType: 'story',
        async describe(store, id) {
          const story = await findStory(store, id, now());
          return (
            story && {
              authorId: story.authorId,
              title: '',
              text: '',
              photoKeys: [story.photoKey],
              link: `/stories/${story.authorId}`,
              hidden: story.hiddenReason !== null,
            }
          );
        },
        setVisibility,
      },
    ],

    personalData: {
      export: async (store, userId) => ({ stories: await listStoriesOf(store, userId) }),
      erase: async (tx, userId) => removeAll(tx, await listStoriesOf(tx, userId)),
    },
  };
}

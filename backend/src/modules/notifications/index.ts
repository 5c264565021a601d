import { userRoom } from '@citylife/contract/events';
import { notificationRoutes as routes, type Notification } from '@citylife/contract/notifications';
import { DAY } from '@citylife/contract/time';
import {
  endpoint,
  nextSeq,
  seqBelow,
  toPage,
  type Module,
  type Platform,
  type Store,
  type Tx,
  type Viewer,
} from '../../platform';
import {
  countUnread,
  deleteNotificationsBefore,
  deleteNotificationsOnlyFor,
  deliver,
  listInbox,
  listMutedTopics,
  markRead,
  setMutedTopics,
  type Audience,
} from './repository';

export { rewordNotifications, withdrawNotifications, type Audience } from './repository';

const KEPT_FOR = 60 * DAY;

export interface Message extends Pick<Notification, 'topic' | 'heading' | 'body' | 'link'> {
  /** What it is about, so that it can be withdrawn with that. */
  recordId: string;
  /** A part of that record, such as a comment, that it can also be withdrawn with. */
  partId?: string;
  /** Who caused it. They are not told, nor is anyone who has blocked them. */
  actorId?: string | null;
}

export type Notify = (tx: Tx, audience: Audience, message: Message) => Promise<void>;

export function createNotifications({ db, now, realtime }: Platform) {
  const notify: Notify = async (
    tx,
    audience,
    { heading, partId = null, actorId = null, ...message },
  ) => {
    if (Array.isArray(audience) && audience.length === 0) return;
    const seq = await nextSeq(tx, 'notifications');
    const row = {
      ...message,
      seq,
      heading: JSON.stringify(heading),
      partId,
      actorId,
      createdAt: now(),
    };
    const userIds = await deliver(tx, row, audience);
    if (!userIds[0]) return;
    const [sent] = await listInbox(tx, { userId: userIds[0], below: seq + 1, limit: 1 });
    if (sent) tx.afterCommit(() => realtime.emit(userIds.map(userRoom), 'notification:new', sent));
  };

  const summary = async (store: Store, viewer: Viewer) => ({
    unread: await countUnread(store, viewer),
    mutedTopics: await listMutedTopics(store, viewer.id),
  });

  const module: Module = {
    endpoints: [
      endpoint(routes.list, async ({ viewer, query: { cursor, limit } }) => {
        const rows = await listInbox(db, {
          userId: viewer.id,
          viewer,
          below: seqBelow(cursor),
          limit: limit + 1,
        });
        return toPage(
          rows,
          limit,
          (row) => row,
          (row) => row.seq,
        );
      }),
      endpoint(routes.summary, ({ viewer }) => summary(db, viewer)),
      endpoint(routes.markRead, async ({ viewer, body }) => {
        await db.write((tx) => markRead(tx, viewer.id, body.upTo));
        return summary(db, viewer);
      }),
      endpoint(routes.mute, async ({ viewer, body }) => {
        await db.write((tx) => setMutedTopics(tx, viewer.id, body.mutedTopics));
        return summary(db, viewer);
      }),
    ],
    jobs: [(tx) => deleteNotificationsBefore(tx, now() - KEPT_FOR)],
    personalData: {
      export: async (store, userId) => ({
        notifications: await listInbox(store, {
          userId,
          below: seqBelow(),
          limit: Number.MAX_SAFE_INTEGER,
        }),
        mutedTopics: await listMutedTopics(store, userId),
      }),
      erase: deleteNotificationsOnlyFor,
    },
  };
  return { ...module, notify };
}

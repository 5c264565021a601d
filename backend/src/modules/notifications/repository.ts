import type { Notification, NotificationTopic } from '@citylife/contract/notifications';
import { toIso } from '@citylife/contract/time';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Store, Tables, Tx, Viewer } from '../../platform';
import { noBlockBetween, notBlockedBy, PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';

/** Some users' ids, or a condition on `users`. */
export type Audience = string[] | ((eb: ExpressionBuilder<Tables, 'users'>) => Expression<SqlBool>);

/** Stores a message for all in the audience who want it, and gives their ids. */
export async function deliver({ query }: Tx, row: Tables['notifications'], audience: Audience) {
  await query.insertInto('notifications').values(row).execute();
  const muted = query.selectFrom('mutedTopics').select('userId').where('topic', '=', row.topic);
  const recipients = query
    .selectFrom('users')
    .select(['users.id', sql.lit(row.seq).as('seq'), sql.lit(0).as('isRead')])
    .where((eb) => (Array.isArray(audience) ? eb('users.id', 'in', audience) : audience(eb)))
    .where('users.id', 'not in', muted)
    .where('users.id', '!=', row.actorId ?? '')
    .where(noBlockBetween(sql.ref('users.id'), sql.val(row.actorId ?? '')));
  const delivered = await query
    .insertInto('inbox')
    .columns(['userId', 'seq', 'isRead'])
    .expression(recipients)
    .returning('userId')
    .execute();
  return delivered.map(({ userId }) => userId);
}

const inboxOf = ({ query }: Store, userId: string) =>
  query
    .selectFrom('inbox')
    .innerJoin('notifications', 'notifications.seq', 'inbox.seq')
    .where('inbox.userId', '=', userId);

export async function listInbox(
  store: Store,
  {
    userId,
    viewer = null,
    below,
    limit,
  }: { userId: string; viewer?: Viewer | null; below: number; limit: number },
): Promise<Notification[]> {
  const rows = await inboxOf(store, userId)
    .leftJoin('users', 'users.id', 'notifications.actorId')
    .select([
      'inbox.seq',
      'isRead',
      'topic',
      'heading',
      'body',
      'link',
      'notifications.createdAt',
      ...PUBLIC_USER_COLUMNS,
    ])
    .where('inbox.seq', '<', below)
    .where(notBlockedBy(viewer, 'notifications.actorId'))
    .orderBy('inbox.seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: String(row.seq),
    seq: row.seq,
    topic: row.topic,
    heading: JSON.parse(row.heading) as Notification['heading'],
    body: row.body,
    link: row.link,
    actor: row.publicId ? toPublicUser(row) : null,
    read: row.isRead === 1,
    createdAt: toIso(row.createdAt),
  }));
}

export async function countUnread(store: Store, viewer: Viewer) {
  const { unread } = await inboxOf(store, viewer.id)
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .where('isRead', '=', 0)
    .where(notBlockedBy(viewer, 'notifications.actorId'))
    .executeTakeFirstOrThrow();
  return unread;
}

export const markRead = ({ query }: Tx, userId: string, upTo: number) =>
  query
    .updateTable('inbox')
    .set({ isRead: 1 })
    .where('userId', '=', userId)
    .where('seq', '<=', upTo)
    .where('isRead', '=', 0)
    .execute();

export async function listMutedTopics({ query }: Store, userId: string) {
  const rows = await query
    .selectFrom('mutedTopics')
    .select('topic')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ topic }) => topic);
}

export async function setMutedTopics({ query }: Tx, userId: string, topics: NotificationTopic[]) {
  await query.deleteFrom('mutedTopics').where('userId', '=', userId).execute();
  if (topics.length === 0) return;
  await query
    .insertInto('mutedTopics')
    .values([...new Set(topics)].map((topic) => ({ userId, topic })))
    .execute();
}

/** Takes out of every inbox what was sent about a record, or about a part of one. */
export async function withdrawNotifications({ query }: Tx, id: string, topic?: NotificationTopic) {
  await query
    .deleteFrom('notifications')
    .where((eb) => eb('recordId', '=', id).or('partId', '=', id))
    .$if(topic !== undefined, (all) => all.where('topic', '=', topic ?? null))
    .execute();
}

/** Keeps inboxes from repeating a title that has been corrected. */
export async function rewordNotifications({ query }: Tx, recordId: string, body: string) {
  await query.updateTable('notifications').set({ body }).where('recordId', '=', recordId).execute();
}

export async function deleteNotificationsBefore({ query }: Tx, instant: number) {
  await query.deleteFrom('notifications').where('createdAt', '<', instant).execute();
}

/** Deletes the messages that nobody but this user was sent. */
export async function deleteNotificationsOnlyFor({ query }: Tx, userId: string) {
  await query
    .deleteFrom('notifications')
    .where('seq', 'in', query.selectFrom('inbox').select('seq').where('userId', '=', userId))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('inbox')
            .select('userId')
            .whereRef('inbox.seq', '=', 'notifications.seq')
            .where('userId', '!=', userId),
        ),
      ),
    )
    .execute();
}

import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { id, instant, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const NOTIFICATION_TOPICS = [
  'breaking',
  'announcement',
  'reply',
  'problem_status',
  'poll_result',
  'order',
  'ride',
  'job',
  'account',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export const notificationSchema = z.object({
  id,
  seq: z.int(),
  topic: z.enum(NOTIFICATION_TOPICS),
  /** In both of the app's languages, since the choice is the phone's. */
  heading: z.object({ tr: z.string(), en: z.string() }),
  body: z.string(),
  /** The app path that a tap opens. */
  link: z.string(),
  actor: publicUserSchema.nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notificationSchema>;

const mutedTopics = z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length);
const summarySchema = z.object({ unread: z.int(), mutedTopics });

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'My inbox, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  summary: {
    method: 'GET',
    path: '/notifications/summary',
    summary: 'My unread count, and the topics that I turned off',
    access: 'account',
    response: summarySchema,
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks my inbox as read, up to a `seq`',
    access: 'account',
    body: z.object({ upTo: z.int().min(0) }),
    response: summarySchema,
  },
  mute: {
    method: 'PUT',
    path: '/notifications/muted',
    summary: 'Sets the topics that I turned off',
    access: 'account',
    body: z.object({ mutedTopics }),
    response: summarySchema,
  },
});

declare module './events' {
  interface ServerEvents {
    'notification:new': Notification;
  }
}

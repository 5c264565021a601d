import type { NotificationTopic } from '@citylife/contract/notifications';
import type { Flag } from '../../platform';

declare module '../../platform/database/types' {
  interface Tables {
    /** One row for a message, however many get it. */
    notifications: {
      seq: number;
      topic: NotificationTopic;
      /** JSON. */
      heading: string;
      body: string;
      link: string;
      recordId: string;
      partId: string | null;
      actorId: string | null;
      createdAt: number;
    };
    inbox: { userId: string; seq: number; isRead: Flag };
    mutedTopics: { userId: string; topic: NotificationTopic };
  }
}

import {
  newsPath,
  type NewsCard,
  type NoticeTopic,
  type ProblemStatus,
} from '@citylife/contract/news';
import type { Notification } from '@citylife/contract/notifications';
import { sql } from 'kysely';
import type { Tx } from '../../platform';
import { withdrawNotifications, type Notify } from '../notifications';
import { authorAndMarkers } from './marks.repository';

type Heading = Notification['heading'];

const NOTICE_HEADINGS: Record<NoticeTopic, Heading> = {
  water: { tr: 'Su kesintisi', en: 'Water cut' },
  power: { tr: 'Elektrik kesintisi', en: 'Power cut' },
  road: { tr: 'Yol çalışması', en: 'Roadworks' },
  funeral: { tr: 'Vefat duyurusu', en: 'Funeral notice' },
  event: { tr: 'Etkinlik', en: 'Event' },
  other: { tr: 'Resmî duyuru', en: 'Official announcement' },
};

const STATUS_HEADINGS: Record<ProblemStatus, Heading> = {
  open: { tr: 'Sorun yeniden açıldı', en: 'The problem is open again' },
  in_progress: { tr: 'Sorunla ilgileniliyor', en: 'The problem is being handled' },
  resolved: { tr: 'Sorun çözüldü', en: 'The problem is resolved' },
};

// Only the title is quoted, which an edit rewords and a removal withdraws.
const about = (card: NewsCard) => ({
  recordId: card.id,
  body: card.title,
  link: newsPath(card.id),
});

/** Who hears of what, and in which words. */
export const createAlerts = (notify: Notify) => ({
  async breaking(tx: Tx, card: NewsCard) {
    const { neighbourhoodId } = card;
    await withdrawNotifications(tx, card.id, 'breaking');
    if (!card.breakingUntil) return;
    await notify(
      tx,
      (eb) => (neighbourhoodId ? eb('users.neighbourhoodId', '=', neighbourhoodId) : sql.lit(true)),
      {
        ...about(card),
        topic: 'breaking',
        heading: { tr: 'Son dakika', en: 'Breaking news' },
        actorId: card.authorId,
      },
    );
  },

  async notice(tx: Tx, card: NewsCard) {
    const { notice } = card;
    if (!notice) return;
    await withdrawNotifications(tx, card.id, 'announcement');
    await notify(tx, (eb) => eb('users.neighbourhoodId', 'in', notice.neighbourhoodIds), {
      ...about(card),
      topic: 'announcement',
      heading: NOTICE_HEADINGS[notice.topic],
      actorId: card.authorId,
    });
  },

  statusChanged: (tx: Tx, card: NewsCard, status: ProblemStatus, actorId: string) =>
    notify(tx, authorAndMarkers(card, 'meToo'), {
      ...about(card),
      topic: 'problem_status',
      heading: STATUS_HEADINGS[status],
      actorId,
    }),

  pollClosed: (tx: Tx, card: NewsCard) =>
    notify(tx, authorAndMarkers(card, 'vote'), {
      ...about(card),
      topic: 'poll_result',
      heading: { tr: 'Anket sonuçlandı', en: 'Poll results are in' },
    }),

  async commented(
    tx: Tx,
    card: NewsCard,
    comment: { id: string; authorId: string },
    repliedToId?: string | null,
  ) {
    const message = {
      ...about(card),
      topic: 'reply',
      partId: comment.id,
      actorId: comment.authorId,
    } as const;
    if (repliedToId) {
      await notify(tx, [repliedToId], {
        ...message,
        heading: { tr: 'Yorumunuza yanıt geldi', en: 'A reply to your comment' },
      });
    }
    if (card.authorId && card.authorId !== repliedToId) {
      await notify(tx, [card.authorId], {
        ...message,
        heading: { tr: 'Haberinize yorum geldi', en: 'A comment on your post' },
      });
    }
  },
});

export type Alerts = ReturnType<typeof createAlerts>;

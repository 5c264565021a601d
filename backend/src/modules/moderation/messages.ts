import { townClock } from '@citylife/contract/time';
import type { Message } from '../notifications';

const RULES_PATH = '/legal/rules';

// None names who acted, which would expose a reporter, or quotes content, which must be able to vanish.
const message = (tr: string, en: string, recordId: string, link: string, body = ''): Message => ({
  topic: 'account',
  heading: { tr, en },
  recordId,
  link,
  body,
});

export const messages = {
  hidden: (id: string, link: string) =>
    message(
      'Bir paylaşımınız şikâyetler üzerine gizlendi',
      'Something you posted was hidden after reports',
      id,
      link,
    ),
  awaitsReview: (id: string) =>
    message('Gizlenen bir içerik inceleme bekliyor', 'Hidden content awaits review', id, '/desk'),
  restored: (id: string, link: string, note: string) =>
    message('Paylaşımınız yeniden yayında', 'What you posted is visible again', id, link, note),
  removed: (id: string, note: string) =>
    message(
      'Editör bir paylaşımınızı kaldırdı',
      'An editor removed something you posted',
      id,
      RULES_PATH,
      note,
    ),
  suspended(userId: string, until: number, note: string) {
    const end = townClock(until).format('DD.MM.YYYY HH:mm');
    return message(
      `Hesabınız askıya alındı. Bitiş: ${end}`,
      `Your account is suspended until ${end}`,
      userId,
      RULES_PATH,
      note,
    );
  },
  lifted: (userId: string) =>
    message('Hesabınız yeniden açıldı', 'Your suspension was lifted', userId, '/profile'),
  approved: (id: string, link: string, body: string) =>
    message('Başvurunuz onaylandı', 'Your application was approved', id, link, body),
  declined: (id: string, link: string, body: string) =>
    message('Başvurunuz onaylanmadı', 'Your application was declined', id, link, body),
};

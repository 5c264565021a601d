import { newsPath } from '@citylife/contract/news';
import type { Reportable } from '../../platform';
import { findComment } from './comments/repository';
import { setCommentVisibility } from './comments/service';
import type { NewsContext } from './context';
import { findCard, findText } from './items.repository';
import { setVisibility } from './lifecycle';

export const newsReportable = (context: NewsContext): Reportable[] => [
  {
    targetType: 'news',
    async describe(store, id) {
      const card = await findCard(store, id);
      if (!card) return undefined;
      const options = card.poll?.options.map(({ text }) => `• ${text}`) ?? [];
      const text = [(await findText(store, card.seq))?.body, ...options].filter(Boolean).join('\n');
      const { authorId, title, photoKeys } = card;
      return {
        authorId,
        title,
        text,
        photoKeys,
        link: newsPath(id),
        hidden: card.status === 'hidden',
      };
    },
    setVisibility: (tx, id, visibility) => setVisibility(context, tx, id, visibility),
  },
  {
    targetType: 'comment',
    async describe(store, id) {
      const comment = await findComment(store, id);
      if (!comment) return undefined;
      const { authorId, text, newsId, hiddenReason } = comment;
      return {
        authorId,
        title: '',
        text,
        photoKeys: [],
        link: newsPath(newsId),
        hidden: hiddenReason !== null,
      };
    },
    setVisibility: (tx, id, visibility) => setCommentVisibility(context, tx, id, visibility),
  },
];

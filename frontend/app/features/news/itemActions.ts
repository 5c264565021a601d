import {
  keepsHistory,
  newsPath,
  newsRefusals,
  type NewsCard,
  type NewsItem,
} from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { isPollOpen } from '@citylife/contract/polls';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCommentSlash } from '@fortawesome/free-solid-svg-icons/faCommentSlash';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { requireAccount } from '../../hooks/requireAccount';
import { selectMe } from '../../hooks/useStore';
import { attempt } from '../../hooks/writes';
import { common } from '../../i18n/common';
import { newsActions } from '../../reducers/news';
import { tick } from '../../services/haptics';
import { call } from '../../services/http';
import { goTo } from '../../services/navigation';
import { confirm, showActions } from '../../services/prompts';
import { shareLink } from '../../services/share';
import { toast, toastFailure } from '../../services/toast';
import { store } from '../../store';
import { asFailure } from '../../utils/failure';
import { safetyActions } from '../account';
import { newsText as t } from './texts';
import { storeItems } from './useFeed';

const keep = (item?: NewsItem) => item && storeItems(item);

export const openItem = (id: string) => goTo('NewsDetail', { id });

export const shareItem = (card: NewsCard) => shareLink(card.title, newsPath(card.id));

export const setSaved = async (id: string, saved: boolean) =>
  keep(
    await attempt(saved ? newsRoutes.save : newsRoutes.unsave, { params: { id } }, [
      newsRoutes.saved,
    ]),
  );

export const setMeToo = async (id: string, backs: boolean) =>
  keep(await attempt(backs ? newsRoutes.meToo : newsRoutes.undoMeToo, { params: { id } }));

export async function vote(id: string, optionId: string) {
  if (!(await requireAccount())) return;
  try {
    keep(await call(newsRoutes.vote, { params: { id }, body: { optionId } }));
    tick();
  } catch (failure) {
    toastFailure(failure);
    // The refusal means that this phone's copy is behind: the poll closed, or the vote was cast.
    keep(await call(newsRoutes.detail, { params: { id } }).catch(() => undefined));
    if (asFailure(failure).code === newsRefusals.poll_closed.code)
      store.dispatch(newsActions.pollEnded(id));
  }
}

async function closePoll(id: string) {
  if (
    await confirm({
      title: `${t('closePoll')}?`,
      message: t('closePollMessage'),
      confirmLabel: t('closePoll'),
    })
  ) {
    keep(await attempt(newsRoutes.closePoll, { params: { id } }));
  }
}

async function remove({ id, revision }: NewsCard, onDeleted?: () => void) {
  if (
    !(await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      destructive: true,
    }))
  )
    return;
  if (!(await attempt(newsRoutes.remove, { params: { id } }, [newsRoutes.mine]))) return;
  store.dispatch(newsActions.removalHeard({ id, revision: revision + 1 }));
  toast(t('deleted'));
  onDeleted?.();
}

/** The sheet of what this reader may do with an item. */
export function showItemActions(card: NewsCard, onDeleted?: () => void) {
  const { id, poll, commentsClosedBy } = card;
  const me = selectMe(store.getState());
  const [isAuthor, isEditor] = [me?.id === card.authorId, me?.roles.includes('editor') ?? false];
  const isPublished = card.status === 'published';
  showActions([
    isPublished &&
      (card.kind === 'press' ? isEditor : isAuthor) && {
        label: common('edit'),
        icon: faPen,
        onPress: () => goTo('EditNews', { id }),
      },
    keepsHistory(card) &&
      card.editedAt !== undefined && {
        label: t('history'),
        icon: faClockRotateLeft,
        onPress: () => goTo('NewsHistory', { id }),
      },
    isPublished &&
      isAuthor &&
      poll &&
      isPollOpen(poll, Date.now()) && {
        label: t('closePoll'),
        icon: faFlagCheckered,
        onPress: () => closePoll(id),
      },
    isPublished &&
      (isEditor || (isAuthor && commentsClosedBy !== 'editor')) && {
        label: t(commentsClosedBy ? 'openComments' : 'closeComments'),
        icon: faCommentSlash,
        onPress: async () =>
          keep(
            await attempt(newsRoutes.edit, {
              params: { id },
              body: { commentsClosed: !commentsClosedBy },
            }),
          ),
      },
    ...safetyActions('news', id, card.author),
    (isAuthor || isEditor) && {
      label: common('delete'),
      icon: faTrash,
      destructive: true,
      onPress: () => remove(card, onDeleted),
    },
  ]);
}

import { accountRoutes, type PublicUser } from '@citylife/contract/accounts';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { requireAccount } from '../../hooks/requireAccount';
import { attempt } from '../../hooks/writes';
import { meLoaded } from '../../reducers/session';
import { refreshEverything } from '../../services/api';
import { goTo } from '../../services/navigation';
import { confirm, type SheetAction } from '../../services/prompts';
import { toast } from '../../services/toast';
import { store } from '../../store';
import { accountText as t } from './texts';

const report = async (targetType: string, targetId: string) =>
  (await requireAccount()) && goTo('Report', { targetType, targetId });

async function block(id: string, name: string) {
  if (
    !(await confirm({
      title: t('blockTitle', { name }),
      message: t('blockMessage'),
      confirmLabel: t('blockConfirm'),
      destructive: true,
    }))
  )
    return;
  const me = await attempt(accountRoutes.block, { params: { id } });
  if (!me) return;
  store.dispatch(meLoaded(me));
  store.dispatch(refreshEverything());
  toast(t('blocked'));
}

const isMe = (user: PublicUser) => user.id === store.getState().session.me?.id;

/** Report and block, for the action sheet of a person. */
export function userSafetyActions(user: PublicUser): SheetAction[] {
  const { id, displayName } = user;
  if (!id || isMe(user)) return [];
  return [
    { label: t('reportUser'), icon: faUserSlash, onPress: () => report('user', id) },
    { label: t('block'), icon: faBan, destructive: true, onPress: () => block(id, displayName) },
  ];
}

/** Report and block, for the action sheet of anything that someone else wrote. */
export const safetyActions = (
  targetType: string,
  targetId: string,
  author: PublicUser,
): SheetAction[] =>
  isMe(author)
    ? []
    : [
        { label: t('report'), icon: faFlag, onPress: () => report(targetType, targetId) },
        ...userSafetyActions(author),
      ];

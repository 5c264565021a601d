import { accountRoutes } from '@citylife/contract/accounts';
import { useEffect } from 'react';
import { useServerEvent } from '../../hooks/useLive';
import { useRoute } from '../../hooks/useRoute';
import { common } from '../../i18n/common';
import { meLoaded, signedOut } from '../../reducers/session';
import { call } from '../../services/http';
import { confirm } from '../../services/prompts';
import { store } from '../../store';
import { accountText as t } from './texts';

/** Keeps the stored account in step with the server's: roles, an office, blocks, a suspension. */
export function useFreshAccount() {
  const { data: me, reload } = useRoute(accountRoutes.me, {}, { keep: 'never' });
  useServerEvent('me:update', reload);
  useEffect(() => void (me && store.dispatch(meLoaded(me))), [me]);
}

/** Asks, then revokes the token and clears everything personal. Gives whether it signed out. */
export async function signOut() {
  if (
    !(await confirm({
      title: t('signOutTitle'),
      message: t('signOutMessage'),
      confirmLabel: common('signOut'),
    }))
  )
    return false;
  // The phone forgets the token even if the server cannot be told.
  call(accountRoutes.signOut).catch(() => undefined);
  store.dispatch(signedOut({ byChoice: true }));
  return true;
}

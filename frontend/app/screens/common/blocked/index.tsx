import { accountRoutes, type PublicUser } from '@citylife/contract/accounts';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PagedList } from '../../../components/PagedList';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRouteList } from '../../../hooks/useRoute';
import { attempt } from '../../../hooks/writes';
import { defineTexts } from '../../../i18n';
import { Screen } from '../../../layout/Screen';
import { meLoaded } from '../../../reducers/session';
import { refreshEverything } from '../../../services/api';
import { toast } from '../../../services/toast';
import { store } from '../../../store';

const t = defineTexts('blockedUsers', {
  title: ['Engellediklerim', 'Blocked users'],
  empty: ['Kimseyi engellemediniz', 'You have blocked nobody'],
  emptyHint: [
    'Birini, paylaşımındaki üç noktaya dokunarak engelleyebilirsiniz. Paylaşımlarını görmezsiniz; size yanıt yazamaz.',
    'Block someone from the three dots on what they post. You will not see their posts, and they cannot reply to you.',
  ],
  unblock: ['Engeli kaldır', 'Unblock'],
  unblockNamed: ['Engeli kaldır: {{name}}', 'Unblock {{name}}'],
  unblocked: ['Engel kaldırıldı', 'Unblocked'],
});

type BlockedUser = PublicUser & { id: string };

async function unblock(id: string) {
  const me = await attempt(accountRoutes.unblock, { params: { id } });
  if (!me) return;
  store.dispatch(meLoaded(me));
  store.dispatch(refreshEverything());
  toast(t('unblocked'));
}

const renderUser = ({ id, displayName }: BlockedUser) => (
  <Card>
    <Row wrap spread>
      <Row>
        <Avatar name={displayName} />
        <Text variant="strong">{displayName}</Text>
      </Row>
      <Button
        compact
        look="outlined"
        label={t('unblock')}
        spoken={t('unblockNamed', { name: displayName })}
        onPress={() => unblock(id)}
      />
    </Row>
  </Card>
);

export default function BlockedScreen() {
  const blocked = useRouteList(accountRoutes.blocks);
  const items = blocked.items?.filter((user): user is BlockedUser => user.id !== null);
  return (
    <Screen title={t('title')}>
      <PagedList
        list={{ ...blocked, items }}
        renderItem={renderUser}
        empty={{ icon: faBan, title: t('empty'), hint: t('emptyHint') }}
      />
    </Screen>
  );
}

import { merchantPageRoutes } from '@citylife/contract/merchantPages';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Button, IconButton } from '../../../../components/Button';
import { EmptyState } from '../../../../components/States';
import { Note } from '../../../../components/Tag';
import { SHOP_READS, ShopProfile, shopText as t } from '../../../../features/merchantPages';
import { useServerEvent } from '../../../../hooks/useLive';
import { useRoute } from '../../../../hooks/useRoute';
import { attempt } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { Page, PendingScreen, Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';
import { toast } from '../../../../services/toast';

const openForm = () => goTo('EditShop');

async function askToDelete(id: string) {
  const isSure = await confirm({
    title: `${t('delete')}?`,
    message: t('deleteMessage'),
    confirmLabel: common('delete'),
    destructive: true,
  });
  if (isSure && (await attempt(merchantPageRoutes.remove, { params: { id } }, SHOP_READS)))
    toast(t('deleted'));
}

export default function MyShopScreen() {
  const { data, ...loading } = useRoute(merchantPageRoutes.mine);
  // An editor's decision arrives as a notification about the account.
  useServerEvent('notification:new', ({ topic }) => topic === 'account' && loading.reload());
  if (!data) return <PendingScreen title={t('mine')} of={loading} />;
  const { page } = data;
  if (!page) {
    return (
      <Screen title={t('mine')}>
        <Page>
          <EmptyState
            icon={faStore}
            title={t('noneOfMine')}
            hint={t('invitation')}
            action={{ label: t('create'), onPress: openForm }}
          />
        </Page>
      </Screen>
    );
  }
  const isShown = page.hiddenReason === null;
  return (
    <Screen
      title={t('mine')}
      actions={
        <IconButton
          icon={faTrash}
          size={18}
          label={t('delete')}
          onPress={() => askToDelete(page.id)}
        />
      }
      footer={isShown && <Button label={common('edit')} onPress={openForm} />}
    >
      <Page onRefresh={loading.reload}>
        {isShown && page.verification === 'pending' && <Note icon={faClock} label={t('pending')} />}
        {isShown && page.verification === 'rejected' && (
          <Note tint="error" icon={faCircleExclamation} label={t('rejected')} />
        )}
        <ShopProfile page={page} />
      </Page>
    </Screen>
  );
}

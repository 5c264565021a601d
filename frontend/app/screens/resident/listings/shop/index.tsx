import { merchantPageRoutes } from '@citylife/contract/merchantPages';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Button, IconButton } from '../../../../components/Button';
import { Author, safetyActions } from '../../../../features/account';
import { ShopProfile, shopText as t } from '../../../../features/merchantPages';
import { useRoute } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';
import { common } from '../../../../i18n/common';
import { Page, PendingScreen, Screen } from '../../../../layout/Screen';
import { dial } from '../../../../services/links';
import { goTo, type ScreenProps } from '../../../../services/navigation';
import { showActions } from '../../../../services/prompts';

export default function ShopScreen({ route }: ScreenProps<'Shop'>) {
  const { id } = route.params;
  const me = useMe();
  const { data: page, ...loading } = useRoute(merchantPageRoutes.detail, { params: { id } });
  if (!page) return <PendingScreen title={t('page')} of={loading} />;
  const action =
    page.ownerId === me?.id ? (
      <IconButton icon={faPen} label={common('edit')} onPress={() => goTo('EditShop')} />
    ) : (
      <IconButton
        icon={faEllipsis}
        label={common('more')}
        onPress={() => showActions(safetyActions('merchant_page', id, page.owner))}
      />
    );
  const call = <Button icon={faPhone} label={t('call')} onPress={() => dial(page.phone)} />;
  return (
    <Screen title={t('page')} actions={action} footer={call}>
      <Page onRefresh={loading.reload}>
        <ShopProfile page={page} />
        <Author user={page.owner}>{t('owner')}</Author>
      </Page>
    </Screen>
  );
}

import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { MenuRow } from '../../../../components/Rows';
import { Column } from '../../../../components/Stack';
import { EmptyState } from '../../../../components/States';
import { merchantText as t } from '../../../../features/merchant';
import { Page, Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

interface Props {
  status: 'pending' | 'rejected';
  onRefresh(): Promise<unknown>;
}

export function Awaiting({ status, onRefresh }: Props) {
  return (
    <Screen title={t('title')}>
      <Page onRefresh={onRefresh}>
        <EmptyState
          icon={status === 'pending' ? faHourglassHalf : faCircleXmark}
          title={t(status)}
          hint={t(`${status}Hint`)}
        />
        <Column gap="none">
          <MenuRow icon={faStore} label={t('editPage')} onPress={() => goTo('RestaurantEditor')} />
          <MenuRow icon={faUtensils} label={t('editMenu')} onPress={() => goTo('MenuEditor')} />
        </Column>
      </Page>
    </Screen>
  );
}

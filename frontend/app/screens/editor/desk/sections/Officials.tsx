import { officialRoutes, type Official } from '@citylife/contract/officials';
import { faLandmark } from '@fortawesome/free-solid-svg-icons/faLandmark';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Button } from '../../../../components/Button';
import { CallLink } from '../../../../components/CallLink';
import { Card } from '../../../../components/Card';
import { Fab } from '../../../../components/Fab';
import { PagedList } from '../../../../components/PagedList';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { OfficeSummary, officialText } from '../../../../features/officials';
import { useRouteList } from '../../../../hooks/useRoute';
import { common } from '../../../../i18n/common';
import { goTo } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';
import { toastFailure } from '../../../../services/toast';
import { act } from '../deeds';
import { t } from '../texts';
import type { SectionProps } from './props';

async function dismiss({ id, displayName }: Official) {
  const agreed = await confirm({
    title: t('dismissTitle', { name: displayName }),
    message: t('dismissMessage'),
    confirmLabel: t('dismiss'),
    destructive: true,
  });
  if (!agreed) return;
  await act(officialRoutes.dismiss, { params: { id } }, t('dismissed')).catch(toastFailure);
}

const renderOfficial = (official: Official) => (
  <Card>
    <Text variant="title">{official.displayName}</Text>
    <OfficeSummary office={official} />
    <CallLink phone={official.phone} />
    <Row wrap>
      <Button
        compact
        grow
        look="outlined"
        label={common('edit')}
        onPress={() => goTo('AppointOfficial', { id: official.id })}
      />
      <Button compact grow look="outlined" label={t('dismiss')} onPress={() => dismiss(official)} />
    </Row>
  </Card>
);

export const Officials = ({ header }: SectionProps) => (
  <>
    <PagedList
      list={useRouteList(officialRoutes.list)}
      header={header}
      renderItem={renderOfficial}
      empty={{ icon: faLandmark, title: t('noOfficials'), hint: t('noOfficialsHint') }}
    />
    <Fab icon={faPlus} label={officialText('appoint')} onPress={() => goTo('AppointOfficial')} />
  </>
);

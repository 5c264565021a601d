import { reportRoutes, type Suspension } from '@citylife/contract/reports';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { PagedList } from '../../../../components/PagedList';
import { Author } from '../../../../features/account';
import { useRouteList } from '../../../../hooks/useRoute';
import { formatDayTime } from '../../../../i18n/dates';
import { toastFailure } from '../../../../services/toast';
import { act } from '../deeds';
import { t } from '../texts';
import type { SectionProps } from './props';

const lift = (id: string) =>
  act(reportRoutes.lift, { params: { id } }, t('lifted')).catch(toastFailure);

const renderSuspension = ({ id, user, until }: Suspension) => (
  <Card>
    <Author user={user}>{t('until', { end: formatDayTime(until) })}</Author>
    <Button compact look="outlined" label={t('lift')} onPress={() => lift(id)} />
  </Card>
);

export const Suspensions = ({ header }: SectionProps) => (
  <PagedList
    list={useRouteList(reportRoutes.suspensions)}
    header={header}
    renderItem={renderSuspension}
    empty={{ icon: faUserSlash, title: t('noSuspensions'), hint: t('noSuspensionsHint') }}
  />
);

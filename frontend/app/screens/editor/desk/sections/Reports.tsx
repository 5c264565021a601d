import { reportRoutes } from '@citylife/contract/reports';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { PagedList } from '../../../../components/PagedList';
import { useRouteList } from '../../../../hooks/useRoute';
import { CaseCard } from '../components/CaseCard';
import { t } from '../texts';
import type { SectionProps } from './props';

export const Reports = ({ header, ask }: SectionProps) => (
  <PagedList
    list={useRouteList(reportRoutes.queue)}
    header={header}
    // Keyed, so that a recycled row does not carry over an open gallery or a busy button.
    renderItem={(reported) => <CaseCard key={reported.id} reported={reported} ask={ask} />}
    empty={{ icon: faFlag, title: t('noReports'), hint: t('noReportsHint') }}
  />
);

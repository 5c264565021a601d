import { tradeRoutes, type TradeJob } from '@citylife/contract/trades';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { Button, IconButton } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Row } from '../../../../components/Stack';
import { Author, nameOf, userSafetyActions } from '../../../../features/account';
import { tradeText as t, TRADE_VIEWS } from '../../../../features/trades';
import { attempt } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { formatDayTime } from '../../../../i18n/dates';
import { confirm, showActions } from '../../../../services/prompts';
import { toast } from '../../../../services/toast';

export function JobCard({ job: { id, customer, status, createdAt } }: { job: TradeJob }) {
  const close = (as: 'completed' | 'dismissed') =>
    attempt(tradeRoutes.closeJob, { params: { id }, body: { status: as } }, TRADE_VIEWS);
  const complete = async () => (await close('completed')) && toast(t('jobCompleted'));
  const question = {
    title: t('dismissTitle'),
    message: t('dismissMessage'),
    confirmLabel: common('close'),
    destructive: true,
  };
  const dismiss = async () => (await confirm(question)) && close('dismissed');
  const showOptions = () => showActions(userSafetyActions(customer));
  return (
    <Card>
      <Author
        user={customer}
        action={
          customer.id !== null && (
            <IconButton icon={faEllipsis} size={18} label={common('more')} onPress={showOptions} />
          )
        }
      >
        {formatDayTime(createdAt)}
      </Author>
      {status === 'open' && (
        <Row wrap>
          <Button
            compact
            grow
            look="outlined"
            label={t('dismiss')}
            spoken={`${t('dismiss')}: ${nameOf(customer)}`}
            onPress={dismiss}
          />
          <Button
            compact
            grow
            label={t('complete')}
            spoken={`${t('complete')}: ${nameOf(customer)}`}
            onPress={complete}
          />
        </Row>
      )}
    </Card>
  );
}

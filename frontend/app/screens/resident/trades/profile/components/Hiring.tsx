import { tradeRoutes, type TradespersonDetail } from '@citylife/contract/trades';
import { Button } from '../../../../../components/Button';
import { Card } from '../../../../../components/Card';
import { Text } from '../../../../../components/Text';
import { tradeText as t, TRADE_VIEWS } from '../../../../../features/trades';
import { useCreate } from '../../../../../hooks/writes';
import { goTo } from '../../../../../services/navigation';
import { confirm } from '../../../../../services/prompts';

/** “I hired them”, and the review that it allows. */
export function Hiring({ person: { id, name, myJob, myReview } }: { person: TradespersonDetail }) {
  const job = useCreate(tradeRoutes.hire, TRADE_VIEWS);
  const question = {
    title: t('hireTitle', { name }),
    message: t('hireMessage'),
    confirmLabel: t('yes'),
  };
  const hire = async () => (await confirm(question)) && job.attempt({ params: { id } });
  return (
    <Card>
      <Text variant="small">{myJob ? t(`${myJob.status}Job`) : t('hireHint')}</Text>
      {myJob ? (
        <Button
          compact
          look="outlined"
          label={myReview ? t('editReview') : t('writeReview')}
          onPress={() => goTo('ReviewTradesperson', { id })}
        />
      ) : (
        <Button compact look="outlined" label={t('hired')} onPress={hire} />
      )}
      {myJob && myJob.status !== 'open' && (
        <Button compact look="plain" label={t('hiredAgain')} onPress={hire} />
      )}
    </Card>
  );
}

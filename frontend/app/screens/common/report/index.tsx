import {
  MAX_REPORT_LENGTH,
  REPORT_REASONS,
  reportInputSchema,
  reportRoutes,
  REPORTS_TO_HIDE,
  USER_TARGET,
} from '@citylife/contract/reports';
import { ChipsField, TextField } from '../../../components/form';
import { Text } from '../../../components/Text';
import { accountText } from '../../../features/account';
import { reportText as t } from '../../../features/reports';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useCreate } from '../../../hooks/writes';
import { reasonText } from '../../../i18n/reportReasons';
import { FormScreen } from '../../../layout/FormScreen';
import { goBack, type ScreenProps } from '../../../services/navigation';
import { toast } from '../../../services/toast';

const schema = reportInputSchema.pick({ reason: true, note: true });

export default function ReportScreen({ route: { params: target } }: ScreenProps<'Report'>) {
  const isUser = target.targetType === USER_TARGET;
  const report = useCreate(reportRoutes.report);
  const form = useSchemaForm(schema, { reason: '', note: '' });
  const send = form.submit(async (body) => {
    await report.write({ body: { ...target, ...body } });
    toast(t('sent'));
    goBack();
  });
  return (
    <FormScreen
      title={accountText(isUser ? 'reportUser' : 'report')}
      form={form}
      submit={{ label: t('send'), onPress: send }}
    >
      <ChipsField
        form={form}
        name="reason"
        label={t('reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: reasonText(value) }))}
      />
      <TextField
        form={form}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        limit={MAX_REPORT_LENGTH}
        multiline
      />
      <Text variant="small" colour="secondary">
        {isUser ? t('onUser') : t('onContent', { limit: REPORTS_TO_HIDE })} {t('emergency')}
      </Text>
    </FormScreen>
  );
}

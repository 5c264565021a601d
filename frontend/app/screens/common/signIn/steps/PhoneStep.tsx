import { accountRoutes, codeRequestSchema } from '@citylife/contract/accounts';
import { SECOND } from '@citylife/contract/time';
import { TextField } from '../../../../components/form';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { common } from '../../../../i18n/common';
import { FormScreen, StepHeading } from '../../../../layout/FormScreen';
import { call } from '../../../../services/http';
import { SIGN_IN_STEPS, styles } from '../styles';
import { t } from '../texts';

export interface SentCode {
  phone: string;
  resendAt: number;
}

export async function requestCode(phone: string): Promise<SentCode> {
  const { resendInSeconds } = await call(accountRoutes.requestCode, { body: { phone } });
  return { phone, resendAt: Date.now() + resendInSeconds * SECOND };
}

export function PhoneStep({
  earlier,
  onSent,
}: {
  earlier: SentCode | undefined;
  onSent(sent: SentCode): void;
}) {
  const form = useSchemaForm(codeRequestSchema, { phone: earlier?.phone ?? '' });
  // Coming back with the same number goes on to the code that is already on its way.
  const send = form.submit(async ({ phone }) =>
    onSent(
      earlier?.phone === phone && earlier.resendAt > Date.now()
        ? earlier
        : await requestCode(phone),
    ),
  );
  return (
    <FormScreen
      keepsDraft
      title={common('signIn')}
      form={form}
      submit={{ label: t('sendCode'), onPress: send }}
    >
      <StepHeading step={0} steps={SIGN_IN_STEPS} title={t('phoneTitle')} hint={t('phoneHint')} />
      <TextField
        form={form}
        name="phone"
        label={t('phone')}
        placeholder="+90 5XX XXX XX XX"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={send}
        style={styles.phone}
      />
    </FormScreen>
  );
}

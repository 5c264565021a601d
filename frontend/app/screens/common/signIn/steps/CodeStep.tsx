import { accountRoutes, codeSchema } from '@citylife/contract/accounts';
import { formatPhone } from '@citylife/contract/phone';
import { SECOND } from '@citylife/contract/time';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { TextField } from '../../../../components/form';
import { Note } from '../../../../components/Tag';
import { useTown } from '../../../../features/town';
import { useNow } from '../../../../hooks/useNow';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { common } from '../../../../i18n/common';
import { FormScreen, StepHeading } from '../../../../layout/FormScreen';
import { signedIn } from '../../../../reducers/session';
import { call } from '../../../../services/http';
import { toastFailure } from '../../../../services/toast';
import { SIGN_IN_STEPS, styles } from '../styles';
import { t } from '../texts';
import { requestCode, type SentCode } from './PhoneStep';

interface Props {
  sent: SentCode;
  onResent(sent: SentCode): void;
  onBack(): void;
}

function ResendButton({ sent, onResent }: Omit<Props, 'onBack'>) {
  const seconds = Math.ceil((sent.resendAt - useNow(SECOND)) / SECOND);
  const resend = () => requestCode(sent.phone).then(onResent, toastFailure);
  return (
    <Button
      compact
      look="plain"
      disabled={seconds > 0}
      label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
      onPress={resend}
    />
  );
}

export function CodeStep({ sent, onResent, onBack }: Props) {
  const dispatch = useDispatch();
  const isLocal = useTown()?.isLocal;
  const form = useSchemaForm(codeSchema, { code: '' });
  const verify = form.submit(async ({ code }) => {
    const { token, user } = await call(accountRoutes.verifyCode, {
      body: { phone: sent.phone, code },
    });
    dispatch(signedIn({ token, me: user }));
  });

  // A whole code, typed or filled in from the SMS, needs no further tap.
  const code = useWatch({ control: form.control, name: 'code' });
  const verifyIfWhole = useEffectEvent(() => codeSchema.safeParse({ code }).success && verify());
  useEffect(() => void verifyIfWhole(), [code]);

  return (
    <FormScreen
      keepsDraft
      title={common('signIn')}
      onBack={onBack}
      form={form}
      submit={{ label: t('verify'), onPress: verify }}
    >
      <StepHeading
        step={1}
        steps={SIGN_IN_STEPS}
        title={t('codeTitle')}
        hint={t('codeHint', { phone: formatPhone(sent.phone) })}
      />
      <TextField
        form={form}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        style={styles.code}
      />
      {isLocal && <Note tint="info" label={t('localCode')} />}
      <ResendButton sent={sent} onResent={onResent} />
    </FormScreen>
  );
}

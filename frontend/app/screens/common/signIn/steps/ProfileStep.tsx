import { accountRoutes, profileSchema } from '@citylife/contract/accounts';
import { useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { TextField, ToggleField } from '../../../../components/form';
import { Row } from '../../../../components/Stack';
import { accountText } from '../../../../features/account';
import { NeighbourhoodField } from '../../../../features/town';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { common } from '../../../../i18n/common';
import { FormScreen, StepHeading } from '../../../../layout/FormScreen';
import { meLoaded } from '../../../../reducers/session';
import { call } from '../../../../services/http';
import { openPath } from '../../../../services/navigation';
import { SIGN_IN_STEPS } from '../styles';
import { t } from '../texts';

export function ProfileStep() {
  const dispatch = useDispatch();
  const form = useSchemaForm(profileSchema, {
    displayName: '',
    neighbourhoodId: '',
    acceptsTerms: false,
  });
  const save = form.submit(async (body) =>
    dispatch(meLoaded(await call(accountRoutes.updateMe, { body }))),
  );
  return (
    <FormScreen
      keepsDraft
      title={common('signIn')}
      form={form}
      submit={{ label: t('start'), onPress: save }}
    >
      <StepHeading step={2} steps={SIGN_IN_STEPS} title={t('profileTitle')} />
      <TextField
        form={form}
        name="displayName"
        label={accountText('displayName')}
        hint={accountText('displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <NeighbourhoodField form={form} name="neighbourhoodId" hint={t('profileHint')} />
      <ToggleField as="box" form={form} name="acceptsTerms" label={t('acceptTerms')} />
      <Row wrap gap="md">
        {(['terms', 'rules', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            compact
            look="plain"
            label={t(page)}
            onPress={() => openPath(`/legal/${page}`)}
          />
        ))}
      </Row>
    </FormScreen>
  );
}

import { accountRoutes, profileSchema } from '@citylife/contract/accounts';
import { useDispatch } from 'react-redux';
import { TextField } from '../../../components/form';
import { accountText } from '../../../features/account';
import { NeighbourhoodField } from '../../../features/town';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useMe } from '../../../hooks/useStore';
import { common } from '../../../i18n/common';
import { FormScreen } from '../../../layout/FormScreen';
import { meLoaded } from '../../../reducers/session';
import { call } from '../../../services/http';
import { goBack } from '../../../services/navigation';
import { toast } from '../../../services/toast';

const schema = profileSchema.omit({ acceptsTerms: true });

export default function EditProfileScreen() {
  const dispatch = useDispatch();
  const me = useMe();
  const form = useSchemaForm(schema, {
    displayName: me?.displayName,
    neighbourhoodId: me?.neighbourhoodId ?? '',
  });
  const save = form.submit(async (body) => {
    dispatch(meLoaded(await call(accountRoutes.updateMe, { body })));
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen
      title={accountText('editProfile')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      <TextField
        form={form}
        name="displayName"
        label={accountText('displayName')}
        hint={accountText('displayNameHint')}
        autoCapitalize="words"
      />
      <NeighbourhoodField form={form} name="neighbourhoodId" />
    </FormScreen>
  );
}

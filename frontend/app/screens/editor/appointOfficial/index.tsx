import { deskRoutes } from '@citylife/contract/desk';
import {
  appointmentSchema,
  officialRoutes as routes,
  type Official,
} from '@citylife/contract/officials';
import { TextField } from '../../../components/form';
import { Text } from '../../../components/Text';
import { OfficeFields, officialText as t } from '../../../features/officials';
import { useRoute } from '../../../hooks/useRoute';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { write } from '../../../hooks/writes';
import { common } from '../../../i18n/common';
import { FormScreen } from '../../../layout/FormScreen';
import { PendingScreen } from '../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../services/navigation';
import { toast } from '../../../services/toast';

function AppointmentForm({ official }: { official?: Official }) {
  const form = useSchemaForm(
    appointmentSchema,
    official ?? { phone: '', title: '', neighbourhoodIds: [] },
  );
  const save = form.submit(async (body) => {
    const { displayName } = await write(routes.appointByPhone, { body }, [
      routes.list,
      deskRoutes.waiting,
    ]);
    toast(official ? common('saved') : t('appointed', { name: displayName }));
    goBack();
  });
  return (
    <FormScreen
      title={t(official ? 'editOffice' : 'appoint')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      {official ? (
        <Text variant="title">{official.displayName}</Text>
      ) : (
        <TextField
          form={form}
          name="phone"
          label={t('phone')}
          hint={t('phoneHint')}
          inputMode="tel"
          autoComplete="off"
        />
      )}
      <OfficeFields form={form} />
    </FormScreen>
  );
}

export default function AppointOfficialScreen({ route }: ScreenProps<'AppointOfficial'>) {
  const id = route.params?.id;
  const officials = useRoute(routes.list, {}, { skip: !id });
  if (id && !officials.data) return <PendingScreen title={t('editOffice')} of={officials} />;
  return <AppointmentForm official={officials.data?.items.find((one) => one.id === id)} />;
}

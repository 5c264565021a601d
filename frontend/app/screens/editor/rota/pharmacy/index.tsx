import { formatPhone } from '@citylife/contract/phone';
import { pharmacyInputSchema, rotaRoutes, type Pharmacy } from '@citylife/contract/rota';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../../components/Button';
import { TextField } from '../../../../components/form';
import { Gone } from '../../../../components/States';
import {
  PositionFields,
  typedPosition,
  withPosition,
  type TypedPosition,
} from '../../../../features/places';
import { ROTA_LISTS, rotaText as t } from '../../../../features/rota';
import { NeighbourhoodField, useNeighbourhoods } from '../../../../features/town';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { attempt, useCreate, write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';
import { toast } from '../../../../services/toast';

type Values = Pick<Pharmacy, 'name' | 'neighbourhoodId' | 'address' | 'phone'> & TypedPosition;

const valuesOf = (pharmacy?: Pharmacy): Values => ({
  name: pharmacy?.name ?? '',
  neighbourhoodId: pharmacy?.neighbourhoodId ?? '',
  address: pharmacy?.address ?? '',
  phone: formatPhone(pharmacy?.phone ?? ''),
  ...typedPosition(pharmacy),
});

async function remove({ id, name }: Pharmacy) {
  const isSure = await confirm({
    title: t('removePharmacyQuestion', { name }),
    message: t('removePharmacyMessage'),
    confirmLabel: common('delete'),
    destructive: true,
  });
  if (isSure && (await attempt(rotaRoutes.removePharmacy, { params: { id } }, ROTA_LISTS)))
    goBack();
}

function PharmacyForm({ pharmacy, date }: { pharmacy?: Pharmacy; date?: string }) {
  const addPharmacy = useCreate(rotaRoutes.addPharmacy, ROTA_LISTS);
  const addDuty = useCreate(rotaRoutes.addDuty, ROTA_LISTS);
  const form = useSchemaForm<typeof pharmacyInputSchema, Values>(
    pharmacyInputSchema,
    valuesOf(pharmacy),
    withPosition,
  );
  const neighbourhoodId = useWatch({ control: form.control, name: 'neighbourhoodId' });
  const { lat, lng } = useNeighbourhoods().find(({ id }) => id === neighbourhoodId) ?? {};

  const save = form.submit(async (body) => {
    const saved = await (pharmacy
      ? write(rotaRoutes.updatePharmacy, { params: { id: pharmacy.id }, body }, ROTA_LISTS)
      : addPharmacy.write({ body }));
    // The pharmacy is saved either way, so a failure here is a toast and not the form's.
    if (!date || (await addDuty.attempt({ body: { date, pharmacyId: saved.id } }))) {
      toast(common('saved'));
    }
    goBack();
  });
  return (
    <FormScreen
      title={t(pharmacy ? 'pharmacy' : 'newPharmacy')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      <TextField form={form} name="name" label={t('name')} autoCapitalize="words" />
      <NeighbourhoodField form={form} name="neighbourhoodId" />
      <TextField form={form} name="address" label={t('address')} autoCapitalize="words" />
      <TextField form={form} name="phone" label={t('phone')} inputMode="tel" />
      <PositionFields
        form={form}
        pinLabel={pharmacy?.name ?? t('newPharmacy')}
        centre={lat && lng ? { lat, lng } : undefined}
      />
      {pharmacy && (
        <Button
          compact
          look="plain"
          icon={faTrash}
          label={t('removePharmacy')}
          onPress={() => remove(pharmacy)}
        />
      )}
    </FormScreen>
  );
}

export default function EditPharmacyScreen({ route: { params } }: ScreenProps<'EditPharmacy'>) {
  const loaded = useRoute(rotaRoutes.pharmacies, {}, { skip: !params?.id });
  if (!params?.id) return <PharmacyForm date={params?.date} />;
  if (!loaded.data) return <PendingScreen title={t('pharmacy')} of={loaded} />;
  const pharmacy = loaded.data.items.find(({ id }) => id === params.id);
  return pharmacy ? (
    // A cached copy may come first, and the form must not start from that.
    <PharmacyForm key={JSON.stringify(pharmacy)} pharmacy={pharmacy} />
  ) : (
    <Screen title={t('pharmacy')}>
      <Gone />
    </Screen>
  );
}

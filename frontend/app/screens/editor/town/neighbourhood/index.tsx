import { townRoutes, type Neighbourhood } from '@citylife/contract/town';
import { neighbourhoodInputSchema, townSetupRoutes } from '@citylife/contract/townSetup';
import { TextField } from '../../../../components/form';
import { Gone } from '../../../../components/States';
import {
  PositionFields,
  typedPosition,
  withPosition,
  type TypedPosition,
} from '../../../../features/places';
import { townSetupText as t } from '../../../../features/townSetup';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useCreate, write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen, Screen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

const REFRESHES = [townRoutes.neighbourhoods];

function NeighbourhoodForm({ neighbourhood }: { neighbourhood?: Neighbourhood }) {
  const add = useCreate(townSetupRoutes.addNeighbourhood, REFRESHES);
  const form = useSchemaForm<typeof neighbourhoodInputSchema, { name: string } & TypedPosition>(
    neighbourhoodInputSchema,
    { name: neighbourhood?.name ?? '', ...typedPosition(neighbourhood) },
    withPosition,
  );
  const save = form.submit(async (body) => {
    const params = neighbourhood && { id: neighbourhood.id };
    await (params
      ? write(townSetupRoutes.updateNeighbourhood, { params, body }, REFRESHES)
      : add.write({ body }));
    toast(common('saved'));
    goBack();
  });
  const title = neighbourhood?.name ?? t('newNeighbourhood');
  return (
    <FormScreen title={title} form={form} submit={{ label: common('save'), onPress: save }}>
      <TextField form={form} name="name" label={t('neighbourhoodName')} autoCapitalize="words" />
      <PositionFields form={form} pinLabel={title} />
    </FormScreen>
  );
}

export default function EditNeighbourhoodScreen({
  route: { params },
}: ScreenProps<'EditNeighbourhood'>) {
  const loaded = useRoute(townRoutes.neighbourhoods, {}, { keep: 'always' });
  if (!params?.id) return <NeighbourhoodForm />;
  if (!loaded.data) return <PendingScreen title={common('neighbourhood')} of={loaded} />;
  const neighbourhood = loaded.data.items.find(({ id }) => id === params.id);
  return neighbourhood ? (
    // A kept copy may come first, and the form must not start from that.
    <NeighbourhoodForm key={JSON.stringify(neighbourhood)} neighbourhood={neighbourhood} />
  ) : (
    <Screen title={common('neighbourhood')}>
      <Gone />
    </Screen>
  );
}

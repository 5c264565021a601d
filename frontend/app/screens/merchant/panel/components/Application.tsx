import { restaurantInputSchema, restaurantRoutes } from '@citylife/contract/restaurants';
import { merchantText as t, restaurantSteps } from '../../../../features/merchant';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useMe } from '../../../../hooks/useStore';
import { useCreate } from '../../../../hooks/writes';
import { StepFormScreen } from '../../../../layout/FormScreen';

export function Application() {
  const application = useCreate(restaurantRoutes.apply, [restaurantRoutes.mine]);
  const form = useSchemaForm(restaurantInputSchema, {
    name: '',
    neighbourhoodId: useMe()?.neighbourhoodId ?? '',
    phone: '',
    about: '',
    photoKeys: [],
  });
  const apply = form.submit((body) => application.write({ body }));
  return (
    <StepFormScreen
      title={t('title')}
      form={form}
      steps={restaurantSteps(form)}
      submit={{ label: t('apply'), onPress: apply }}
    />
  );
}

import type { Duty } from '@citylife/contract/duty';
import { dutyInputSchema, ROTA_LIMITS, rotaRoutes } from '@citylife/contract/rota';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Button } from '../../../../components/Button';
import { SelectField, TextField } from '../../../../components/form';
import { ClockField } from '../../../../components/form/ClockField';
import { ROTA_LISTS, rotaText as t } from '../../../../features/rota';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { attempt, write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';
import { toast } from '../../../../services/toast';

function DutyForm({
  duty: { id, name, date, pharmacyId, opensAt, closesAt, note },
}: {
  duty: Duty;
}) {
  const params = { id };
  const pharmacies = useRoute(rotaRoutes.pharmacies).data?.items ?? [{ id: pharmacyId, name }];
  const form = useSchemaForm(dutyInputSchema, { date, pharmacyId, opensAt, closesAt, note });
  const save = form.submit(async (body) => {
    await write(rotaRoutes.updateDuty, { params, body }, [...ROTA_LISTS, rotaRoutes.duty]);
    toast(common('saved'));
    goBack();
  });

  async function remove() {
    const title = t('removeDutyQuestion', { name });
    if (!(await confirm({ title, confirmLabel: common('remove'), destructive: true }))) return;
    if (await attempt(rotaRoutes.removeDuty, { params }, ROTA_LISTS)) goBack();
  }
  return (
    <FormScreen title={t('duty')} form={form} submit={{ label: common('save'), onPress: save }}>
      <SelectField
        form={form}
        name="pharmacyId"
        label={t('pharmacy')}
        options={pharmacies.map((pharmacy) => ({ value: pharmacy.id, label: pharmacy.name }))}
      />
      <ClockField form={form} name="date" mode="date" label={common('date')} />
      <ClockField form={form} name="opensAt" mode="time" label={t('opensAt')} />
      <ClockField
        form={form}
        name="closesAt"
        mode="time"
        label={t('closesAt')}
        hint={t('closesHint')}
      />
      <TextField
        form={form}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        limit={ROTA_LIMITS.note}
      />
      <Button compact look="plain" icon={faTrash} label={t('removeDuty')} onPress={remove} />
    </FormScreen>
  );
}

export default function EditDutyScreen({ route: { params } }: ScreenProps<'EditDuty'>) {
  const loaded = useRoute(rotaRoutes.duty, { params });
  if (!loaded.data) return <PendingScreen title={t('duty')} of={loaded} />;
  // A cached copy may come first, and the form must not start from that.
  return <DutyForm key={JSON.stringify(loaded.data)} duty={loaded.data} />;
}

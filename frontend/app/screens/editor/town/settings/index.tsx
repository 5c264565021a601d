import { formatPhone } from '@citylife/contract/phone';
import { townRoutes, townSchema, type Town } from '@citylife/contract/town';
import { townSettingsSchema, townSetupRoutes } from '@citylife/contract/townSetup';
import { dutyRoutes } from '@citylife/contract/duty';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { Card } from '../../../../components/Card';
import { TextField } from '../../../../components/form';
import { ClockField } from '../../../../components/form/ClockField';
import { MenuRow, SectionTitle } from '../../../../components/Rows';
import { Text } from '../../../../components/Text';
import { useNeighbourhoods } from '../../../../features/town';
import { townSetupText as t } from '../../../../features/townSetup';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen } from '../../../../layout/Screen';
import { goBack, goTo } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

function SettingsForm({ town }: { town: Town }) {
  const count = useNeighbourhoods().length;
  const form = useSchemaForm(townSettingsSchema, {
    ...townSchema.parse(town),
    contactPhone: formatPhone(town.contactPhone),
  });
  const save = form.submit(async (body) => {
    await write(townSetupRoutes.updateTown, { body }, [townRoutes.town, dutyRoutes.week]);
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen title={t('title')} form={form} submit={{ label: common('save'), onPress: save }}>
      <Card>
        <MenuRow
          icon={faLocationDot}
          label={t('neighbourhoods')}
          detail={t('neighbourhoodCount', { count })}
          onPress={() => goTo('Neighbourhoods')}
        />
      </Card>
      <TextField form={form} name="name" label={t('name')} autoCapitalize="words" />
      <TextField
        form={form}
        name="cityName"
        label={t('cityName')}
        hint={t('cityHint')}
        autoCapitalize="words"
      />

      <SectionTitle title={t('contact')} />
      <Text variant="small" colour="secondary">
        {t('contactHint')}
      </Text>
      <TextField form={form} name="operatorName" label={t('operatorName')} autoCapitalize="words" />
      <TextField
        form={form}
        name="contactEmail"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField form={form} name="contactPhone" label={t('phone')} inputMode="tel" />
      <TextField form={form} name="contactAddress" label={t('address')} />

      <SectionTitle title={t('dutyHours')} />
      <ClockField
        form={form}
        name="dutyOpensAt"
        mode="time"
        label={t('dutyOpensAt')}
        hint={t('dutyOpensHint')}
      />
      <ClockField
        form={form}
        name="dutyClosesAt"
        mode="time"
        label={t('dutyClosesAt')}
        hint={t('dutyClosesHint')}
      />
    </FormScreen>
  );
}

export default function TownSettingsScreen() {
  const loaded = useRoute(townRoutes.town, {}, { keep: 'always' });
  if (!loaded.data) return <PendingScreen title={t('title')} of={loaded} />;
  // A kept copy may come first, and the form must not start from that.
  return <SettingsForm key={JSON.stringify(loaded.data)} town={loaded.data} />;
}

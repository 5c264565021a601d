import type { Office } from '@citylife/contract/accounts';
import {
  MAX_OFFICE_NOTE,
  officeApplicationInputSchema,
  officialRoutes as routes,
  type OfficeApplication,
} from '@citylife/contract/officials';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form';
import { Note } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { OfficeFields, OfficeSummary, officialText as t } from '../../../features/officials';
import { useServerEvent } from '../../../hooks/useLive';
import { useRoute } from '../../../hooks/useRoute';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useMe } from '../../../hooks/useStore';
import { attempt, write } from '../../../hooks/writes';
import { common } from '../../../i18n/common';
import { FormScreen } from '../../../layout/FormScreen';
import { Page, PendingScreen, Screen } from '../../../layout/Screen';
import { goTo } from '../../../services/navigation';
import { confirm } from '../../../services/prompts';

async function withdraw() {
  const question = { title: `${t('withdraw')}?`, confirmLabel: common('continue') };
  if (await confirm(question)) await attempt(routes.withdraw, {}, [routes.myApplication]);
}

function ApplicationForm({ declined }: { declined: OfficeApplication | null }) {
  const home = useMe()?.neighbourhoodId;
  const form = useSchemaForm(officeApplicationInputSchema, {
    title: declined?.title ?? '',
    neighbourhoodIds: declined?.neighbourhoodIds ?? (home ? [home] : []),
    note: declined?.note ?? '',
  });
  const apply = form.submit((body) => write(routes.apply, { body }, [routes.myApplication]));
  return (
    <FormScreen title={t('myOffice')} form={form} submit={{ label: t('apply'), onPress: apply }}>
      {declined ? <Note label={t('declined')} /> : <Text colour="secondary">{t('purpose')}</Text>}
      <OfficeFields form={form} />
      <TextField
        form={form}
        name="note"
        label={t('proof')}
        hint={t('proofHint')}
        limit={MAX_OFFICE_NOTE}
        multiline
      />
    </FormScreen>
  );
}

function Standing(props: { office: Office; note: ReactNode; children: ReactNode }) {
  return (
    <Screen title={t('myOffice')}>
      <Page>
        {props.note}
        <Card>
          <OfficeSummary office={props.office} />
        </Card>
        <Text colour="secondary">{t('purpose')}</Text>
        {props.children}
      </Page>
    </Screen>
  );
}

export default function MyOfficeScreen() {
  const office = useMe()?.office;
  const mine = useRoute(routes.myApplication);
  useServerEvent('notification:new', mine.reload);
  if (office) {
    return (
      <Standing office={office} note={<Note tint="success" label={t('inOffice')} />}>
        <Button label={t('announce')} onPress={() => goTo('Compose')} />
      </Standing>
    );
  }
  if (!mine.data) return <PendingScreen title={t('myOffice')} of={mine} />;
  const { application } = mine.data;
  if (application?.status !== 'pending') return <ApplicationForm declined={application} />;
  return (
    <Standing office={application} note={<Note tint="info" label={t('pending')} />}>
      <Button look="outlined" label={t('withdraw')} onPress={withdraw} />
    </Standing>
  );
}

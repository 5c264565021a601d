import type { Office } from '@citylife/contract/accounts';
import type { Path } from 'react-hook-form';
import { TextField } from '../../components/form';
import { Text } from '../../components/Text';
import type { Form } from '../../hooks/useSchemaForm';
import { OfficialBadge } from '../account';
import { NeighbourhoodField, useNeighbourhoodNames } from '../town';
import { officialText as t } from './texts';

export function OfficeFields<Values extends Office>({ form }: { form: Form<Values> }) {
  return (
    <>
      <TextField
        form={form}
        name={'title' as Path<Values>}
        label={t('title')}
        hint={t('titleHint')}
        autoCapitalize="words"
      />
      <NeighbourhoodField
        form={form}
        name={'neighbourhoodIds' as Path<Values>}
        label={t('neighbourhoods')}
        multiple
      />
    </>
  );
}

export function OfficeSummary({ office }: { office: Office }) {
  return (
    <>
      <OfficialBadge title={office.title} />
      <Text variant="small" colour="secondary">
        {useNeighbourhoodNames(...office.neighbourhoodIds)}
      </Text>
    </>
  );
}

import { rotaRefusals, rotaRoutes, type ClosingTimes } from '@citylife/contract/rota';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { ClockInput, Field } from '../../../../components/form';
import { Note } from '../../../../components/Tag';
import { placeText } from '../../../../features/places';
import { ROTA_LISTS, rotaText as t } from '../../../../features/rota';
import { ImportScreen } from '../../../../features/tableImport';
import { write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { call } from '../../../../services/http';

function ClosingQuestion({
  suggested,
  onConfirm,
}: {
  suggested: string;
  onConfirm(closesAt: string): unknown;
}) {
  const [time, setTime] = useState(suggested);
  return (
    <>
      <Note label={t('closingQuestion')} />
      <Field label={t('closesAt')}>
        <ClockInput mode="time" label={t('closesAt')} value={time} onChange={setTime} />
      </Field>
      <Button
        compact
        label={t('confirmClosing')}
        disabled={!time}
        onPress={() => onConfirm(time)}
      />
    </>
  );
}

export default function RotaImportScreen() {
  return (
    <ImportScreen<ClosingTimes[number]>
      title={t('import')}
      advice={t('importAdvice')}
      placeholder={t('importExample')}
      columns={{
        date: common('date'),
        name: t('pharmacy'),
        neighbourhood: common('neighbourhood'),
        address: t('address'),
        phone: t('phone'),
        lat: placeText('lat'),
        lng: placeText('lng'),
        opensAt: t('opensAt'),
        closesAt: t('closesAt'),
        hours: t('hours'),
        note: t('note'),
      }}
      preview={(source, closingTimes) =>
        call(rotaRoutes.previewRota, { body: { source, closingTimes } })
      }
      save={(source, closingTimes) =>
        write(rotaRoutes.importRota, { body: { source, closingTimes } }, ROTA_LISTS)
      }
      renderQuestion={(row, { code, values }, answer) =>
        code === rotaRefusals.closing_unconfirmed.code ? (
          <ClosingQuestion
            suggested={String(values?.time)}
            onConfirm={(closesAt) => answer({ row, closesAt })}
          />
        ) : undefined
      }
    />
  );
}

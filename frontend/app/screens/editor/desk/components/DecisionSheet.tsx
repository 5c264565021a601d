import { MAX_EDITOR_NOTE, suspensionInputSchema } from '@citylife/contract/reports';
import type { z } from 'zod';
import { ChipsField, SubmitButton, TextField } from '../../../../components/form';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { common } from '../../../../i18n/common';
import { reportText } from '../../../../features/reports';
import { t } from '../texts';

const USUAL_DAYS = [1, 3, 7, 30, 365];

export interface Decision {
  title: string;
  message: string;
  confirmLabel: string;
  asksDays?: boolean;
  send(answers: z.output<typeof suspensionInputSchema>): Promise<unknown>;
}

/** Confirms a decision against someone, with the editor's note to them. */
export function DecisionSheet({ decision, onClose }: { decision: Decision; onClose(): void }) {
  const form = useSchemaForm(suspensionInputSchema, { days: 7, note: '' });
  const send = form.submit((answers) => decision.send(answers).then(onClose));
  return (
    <Sheet
      title={decision.title}
      onClose={onClose}
      footer={
        <SubmitButton
          destructive
          label={decision.confirmLabel}
          onPress={send}
          problem={form.problem}
        />
      }
    >
      <Text colour="secondary">{decision.message}</Text>
      {decision.asksDays && (
        <ChipsField
          form={form}
          name="days"
          label={t('duration')}
          options={USUAL_DAYS.map((count) => ({ value: count, label: common('days', { count }) }))}
        />
      )}
      <TextField
        form={form}
        name="note"
        label={reportText('note')}
        hint={t('noteHint')}
        limit={MAX_EDITOR_NOTE}
      />
    </Sheet>
  );
}

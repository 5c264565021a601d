import { line } from '@citylife/contract/fields';
import { MAX_REASON_LENGTH, orderRoutes, type Order } from '@citylife/contract/orders';
import { z } from 'zod';
import { SubmitButton, TextField } from '../../components/form';
import { Sheet } from '../../components/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { write } from '../../hooks/writes';
import { foodText, ORDER_READS } from '../food';
import { Suggestions } from './Suggestions';
import { merchantText as t } from './texts';

const USUAL_REASONS = ['reasonSoldOut', 'reasonBusy', 'reasonFar', 'reasonClosing'] as const;
const schema = z.object({ reason: line(1, MAX_REASON_LENGTH) });

export function CancelSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const form = useSchemaForm(schema, { reason: '' });
  const cancel = form.submit(async ({ reason }) => {
    const body = { status: 'cancelled', reason } as const;
    await write(orderRoutes.move, { params: { id: order.id }, body }, ORDER_READS);
    onClose();
  });
  return (
    <Sheet
      title={t('cancelTitle', { number: order.number })}
      onClose={onClose}
      footer={
        <SubmitButton
          destructive
          label={foodText('cancelOrder')}
          problem={form.problem}
          onPress={cancel}
        />
      }
    >
      <Suggestions
        form={form}
        name="reason"
        label={t('reason')}
        texts={USUAL_REASONS.map((key) => t(key))}
      />
      <TextField
        form={form}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        limit={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}

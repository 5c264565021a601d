import { formatMoney } from '@citylife/contract/money';
import { deliverySchema, orderRoutes, PAY_METHODS } from '@citylife/contract/orders';
import { formatPhone } from '@citylife/contract/phone';
import { menuRoutes, restaurantRoutes } from '@citylife/contract/restaurants';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { useEffect } from 'react';
import { z } from 'zod';
import { Card } from '../../../../components/Card';
import { ChipsField, TextField } from '../../../../components/form';
import { Note } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { Bill, foodText as t, PricedCart, useCart, type Priced } from '../../../../features/food';
import { useDraft } from '../../../../hooks/useDraft';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useMe } from '../../../../hooks/useStore';
import { write } from '../../../../hooks/writes';
import { FormScreen } from '../../../../layout/FormScreen';
import { goTo } from '../../../../services/navigation';

const typedSchema = deliverySchema.extend({ address: z.string(), note: z.string().optional() });

// A refusal means that the menu or the restaurant has changed, so both are read again.
const REFRESHES = [orderRoutes.mine, menuRoutes.list, restaurantRoutes.one];

function CheckoutForm({ cart, sums, blockedBy, changeNotice }: Priced) {
  const { clear } = useCart();
  const phone = formatPhone(useMe()?.phone ?? '');
  const [remembered, remember] = useDraft('delivery', typedSchema);
  const form = useSchemaForm(
    deliverySchema,
    remembered ?? { address: '', note: '', payMethod: 'cash' },
  );
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => remember(values) }),
    [subscribe, remember],
  );

  const place = form.submit(async (delivery) => {
    const body = {
      ...delivery,
      restaurantId: cart.restaurant.id,
      lines: cart.lines.map(({ menuItemId, qty }) => ({ menuItemId, qty })),
      total: sums.total,
    };
    const { idempotencyKey } = cart;
    const { id } = await write(orderRoutes.place, { body, idempotencyKey }, REFRESHES);
    // The address is for next time too. The note was for this order.
    form.setValue('note', '');
    // Through the tab, so that Back from tracking skips the spent cart.
    goTo('Tabs', { screen: 'Food' });
    goTo('Order', { id });
    clear();
  });

  return (
    <FormScreen
      title={t('checkout')}
      form={form}
      keepsDraft
      submit={{ label: t('place', { amount: formatMoney(sums.total) }), blockedBy, onPress: place }}
    >
      {changeNotice}
      <TextField
        form={form}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        autoComplete="street-address"
        multiline
      />
      <Note tint="info" icon={faEye} label={t('shared', { phone })} />
      <TextField form={form} name="note" label={t('noteField')} />
      <ChipsField
        form={form}
        name="payMethod"
        label={t('payment')}
        options={PAY_METHODS.map((value) => ({ value, label: t(value) }))}
      />
      <Card>
        <Text variant="title">{cart.restaurant.name}</Text>
        <Bill lines={cart.lines} {...sums} />
      </Card>
    </FormScreen>
  );
}

export default function CheckoutScreen() {
  return <PricedCart title={t('checkout')}>{(priced) => <CheckoutForm {...priced} />}</PricedCart>;
}

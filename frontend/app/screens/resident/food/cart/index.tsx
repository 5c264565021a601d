import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { Button, IconButton } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { SubmitButton } from '../../../../components/form';
import { SectionTitle } from '../../../../components/Rows';
import { Column } from '../../../../components/Stack';
import {
  Bill,
  DishRow,
  foodText as t,
  PricedCart,
  Quantity,
  useCart,
  type Priced,
} from '../../../../features/food';
import { requireAccount } from '../../../../hooks/requireAccount';
import { Page, Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';

const checkOut = async () => (await requireAccount()) && goTo('Checkout');

function FilledCart({ cart: { restaurant, lines }, sums, blockedBy, changeNotice }: Priced) {
  const { setLine, clear } = useCart();
  const empty = async () =>
    (await confirm({
      title: t('clearCartTitle'),
      confirmLabel: t('clearCart'),
      destructive: true,
    })) && clear();
  return (
    <Screen
      title={t('cart')}
      actions={<IconButton icon={faTrash} size={20} label={t('clearCart')} onPress={empty} />}
      footer={<SubmitButton label={t('toCheckout')} blockedBy={blockedBy} onPress={checkOut} />}
    >
      <Page>
        {changeNotice}
        <Column>
          <SectionTitle title={restaurant.name} />
          {lines.map((line) => (
            <DishRow key={line.menuItemId} name={line.name} price={line.price * line.qty}>
              <Quantity line={line} onChange={(changed) => setLine(restaurant, changed)} />
            </DishRow>
          ))}
          <Button
            compact
            look="plain"
            icon={faPlus}
            label={t('addMore')}
            onPress={() => goTo('Restaurant', { id: restaurant.id })}
          />
        </Column>
        <Card>
          <Bill {...sums} />
        </Card>
      </Page>
    </Screen>
  );
}

export default function CartScreen() {
  return <PricedCart title={t('cart')}>{(priced) => <FilledCart {...priced} />}</PricedCart>;
}

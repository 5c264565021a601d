import type { Order } from '@citylife/contract/orders';
import { useState } from 'react';
import { foodText, OrderTimeline, useOrder } from '../../../features/food';
import { CancelSheet, Ticket } from '../../../features/merchant';
import { Page, PendingScreen, Screen } from '../../../layout/Screen';
import type { ScreenProps } from '../../../services/navigation';

export default function MerchantOrderScreen({ route }: ScreenProps<'MerchantOrder'>) {
  const loaded = useOrder(route.params.id);
  const [cancelling, setCancelling] = useState<Order>();
  if (!loaded.data) return <PendingScreen title={foodText('order')} of={loaded} />;
  return (
    <Screen title={foodText('order')}>
      <Page onRefresh={loaded.reload}>
        <Ticket order={loaded.data} onCancel={setCancelling} />
        <OrderTimeline order={loaded.data} />
      </Page>
      {cancelling && <CancelSheet order={cancelling} onClose={() => setCancelling(undefined)} />}
    </Screen>
  );
}

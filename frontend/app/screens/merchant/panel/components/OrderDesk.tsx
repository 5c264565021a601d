import { ORDER_STAGES, orderRoutes, type Order, type OrderStage } from '@citylife/contract/orders';
import type { Restaurant } from '@citylife/contract/restaurants';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { useEffect, useState } from 'react';
import { Button } from '../../../../components/Button';
import { Chips } from '../../../../components/Chips';
import { PagedList } from '../../../../components/PagedList';
import { Row } from '../../../../components/Stack';
import type { EmptyStateProps } from '../../../../components/States';
import { HiddenNote, signOut } from '../../../../features/account';
import { foodText, OrderCard } from '../../../../features/food';
import { CancelSheet, merchantText as t, Ticket, ticketTitle } from '../../../../features/merchant';
import { alertText, useFreshOnOrders, useOrderCounts } from '../../../../features/orderAlerts';
import { useRouteList } from '../../../../hooks/useRoute';
import { common } from '../../../../i18n/common';
import { Screen } from '../../../../layout/Screen';
import { useAlarmNeedsTap } from '../../../../services/alarm';
import { keepScreenAwake } from '../../../../services/keepAwake';
import { goHome, goTo } from '../../../../services/navigation';
import { OpenPill, toggleOpen } from './OpenPill';

const leave = async () => (await signOut()) && goHome();

const Links = () => (
  <Row wrap spread>
    <Button
      compact
      look="plain"
      icon={faUtensils}
      label={foodText('menu')}
      onPress={() => goTo('MenuEditor')}
    />
    <Button
      compact
      look="plain"
      icon={faStore}
      label={t('page')}
      onPress={() => goTo('RestaurantEditor')}
    />
    <Button
      compact
      look="plain"
      icon={faRightFromBracket}
      label={common('signOut')}
      onPress={leave}
    />
  </Row>
);

/** New orders have a list of their own, oldest first, so that an arrival moves no button under a thumb. */
export function OrderDesk({ restaurant }: { restaurant: Restaurant }) {
  const [stage, setStage] = useState<OrderStage>('waiting');
  const [cancelling, setCancelling] = useState<Order>();
  const list = useRouteList(orderRoutes.received, {
    params: { id: restaurant.id },
    query: { stage },
  });
  const counts = { waiting: 0, underway: 0, past: 0, ...useOrderCounts() };
  const needsTap = useAlarmNeedsTap();
  useFreshOnOrders(orderRoutes.received);
  useEffect(() => keepScreenAwake(), []);

  function emptyState(): EmptyStateProps {
    const title = t(`no_${stage}`);
    if (stage !== 'waiting') return { icon: faReceipt, title };
    if (!restaurant.isOpen) {
      const action = { label: t('openUp'), onPress: () => toggleOpen(restaurant) };
      return { icon: faClock, title, hint: t('closedHint'), action };
    }
    const action = { label: t('showUnderway'), onPress: () => setStage('underway') };
    return { icon: faBell, title, hint: t('waitingHint'), ...(counts.underway > 0 && { action }) };
  }

  function footer() {
    // Any tap allows the sound, so this button has nothing more to do.
    if (needsTap)
      return <Button icon={faVolumeHigh} label={t('turnSoundOn')} onPress={() => undefined} />;
    if (stage === 'waiting' || counts.waiting === 0) return null;
    const label = alertText('waiting', { count: counts.waiting });
    return <Button icon={faBell} label={label} onPress={() => setStage('waiting')} />;
  }

  const renderOrder = (order: Order) =>
    stage === 'past' ? (
      <OrderCard
        order={order}
        title={ticketTitle(order)}
        onPress={() => goTo('MerchantOrder', { id: order.id })}
      />
    ) : (
      <Ticket order={order} onCancel={setCancelling} />
    );

  return (
    <Screen
      title={restaurant.name}
      actions={<OpenPill restaurant={restaurant} />}
      footer={footer()}
    >
      <Chips
        layout="bar"
        label={foodText('order')}
        value={stage}
        onChange={setStage}
        options={ORDER_STAGES.map((value) => ({
          value,
          label: counts[value] > 0 ? `${t(value)} (${counts[value]})` : t(value),
        }))}
      />
      <PagedList
        key={stage}
        list={list}
        renderItem={renderOrder}
        empty={emptyState()}
        header={
          <>
            <Links />
            <HiddenNote reason={restaurant.hiddenReason} />
          </>
        }
      />
      {cancelling && <CancelSheet order={cancelling} onClose={() => setCancelling(undefined)} />}
    </Screen>
  );
}

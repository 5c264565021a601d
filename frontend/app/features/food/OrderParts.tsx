import { formatMoney } from '@citylife/contract/money';
import {
  ANSWER_WITHIN,
  ORDER_STEPS,
  type Order,
  type OrderStatus,
} from '@citylife/contract/orders';
import { MINUTE, townTime } from '@citylife/contract/time';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, type Tint } from '../../../constants/theme';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/Stack';
import { Note, Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { formatDayTime } from '../../i18n/dates';
import { causeText, foodText as t, statusText } from './texts';

export const ANSWER_MINUTES = { minutes: ANSWER_WITHIN / MINUTE };

const STATUS_TINTS: Record<OrderStatus, Tint> = {
  placed: 'notice',
  accepted: 'info',
  preparing: 'info',
  on_the_way: 'info',
  delivered: 'success',
  cancelled: 'error',
};

export const StatusTag = ({ status }: { status: OrderStatus }) => (
  <Tag tint={STATUS_TINTS[status]} label={statusText(status)} />
);

function Amount({ label, kurus, isTotal }: { label: string; kurus: number; isTotal?: boolean }) {
  return (
    <Row top>
      <Text fill variant={isTotal ? 'strong' : 'body'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'strong' : 'body'} colour={isTotal ? 'brandStrong' : 'text'}>
        {formatMoney(kurus)}
      </Text>
    </Row>
  );
}

type Sums = Pick<Order, 'subtotal' | 'deliveryFee' | 'total'>;

/** The table of dishes, or without `lines` their subtotal, then the fee and the total. */
export function Bill({
  lines,
  subtotal,
  deliveryFee,
  total,
}: Sums & Partial<Pick<Order, 'lines'>>) {
  return (
    <Column gap="xs">
      {lines?.map(({ menuItemId, name, price, qty }) => (
        <Amount key={menuItemId} label={`${qty} × ${name}`} kurus={price * qty} />
      )) ?? <Amount label={t('subtotal')} kurus={subtotal} />}
      <Amount label={t('deliveryFee')} kurus={deliveryFee} />
      <View style={styles.rule} />
      <Amount label={t('total')} kurus={total} isTotal />
    </Column>
  );
}

export function DeliveryFacts({ order: { address, note, payMethod } }: { order: Order }) {
  return (
    <>
      {note ? <Note label={t('note', { note })} /> : null}
      {address ? <Fact icon={faLocationDot} text={address} /> : null}
      <Fact icon={faWallet} text={t(payMethod)} />
    </>
  );
}

export function OrderTimeline({ order }: { order: Order }) {
  const { status, steps, cancelCause, cancelReason: reason } = order;
  const ahead = status === 'cancelled' ? [] : ORDER_STEPS.slice(steps.length);
  const why = [
    cancelCause && causeText(cancelCause, ANSWER_MINUTES),
    reason && t('reason', { reason }),
  ];
  return (
    <Card>
      <Timeline
        steps={[
          ...steps.map((step, index) => ({
            title: statusText(step.status),
            detail: index === 0 ? formatDayTime(step.at) : townTime(step.at),
          })),
          ...ahead.map((step) => ({ title: statusText(step), isAhead: true })),
        ]}
      />
      {cancelCause && <Note tint="error" icon={faBan} label={why.filter(Boolean).join(' ')} />}
    </Card>
  );
}

interface CardProps {
  order: Order;
  title: string;
  onPress(): void;
  children?: ReactNode;
}

export function OrderCard({ order, title, onPress, children }: CardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row wrap spread gap="xs">
        <Text variant="title">{title}</Text>
        <View>
          <StatusTag status={order.status} />
        </View>
      </Row>
      <Text variant="small" numberOfLines={2}>
        {order.lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ')}
      </Text>
      <Row wrap spread gap="xs">
        <Text variant="small" colour="secondary">
          {formatDayTime(order.createdAt)}
        </Text>
        <Text variant="strong" colour="brandStrong">
          {formatMoney(order.total)}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colours.border },
  card: { gap: 6 },
});

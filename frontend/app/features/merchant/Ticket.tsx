import { ANSWER_WITHIN, canCancel, nextStep, type Order } from '@citylife/contract/orders';
import { toMillis, townTime } from '@citylife/contract/time';
import { StyleSheet, View } from 'react-native';
import { colours } from '../../../constants/theme';
import { Age } from '../../components/Age';
import { Button } from '../../components/Button';
import { CallLink } from '../../components/CallLink';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { accountText } from '../account';
import { Bill, DeliveryFacts, moveOrder, StatusTag } from '../food';
import { merchantText as t } from './texts';

export const ticketTitle = ({ number, customerName }: Order) =>
  `#${number} · ${customerName ?? accountText('deletedUser')}`;

/** All that the kitchen and the courier need of an order, and its next step. */
export function Ticket({ order, onCancel }: { order: Order; onCancel(order: Order): void }) {
  const { id, status, createdAt } = order;
  const [next, isNew] = [nextStep(status), status === 'placed'];
  return (
    <Card style={isNew && styles.fresh} testID={`ticket-${order.number}`}>
      <Column gap="none">
        <Row wrap spread gap="xs">
          <Text variant="title" role="heading" aria-level={2}>
            {ticketTitle(order)}
          </Text>
          <View>{!isNew && <StatusTag status={status} />}</View>
        </Row>
        <Text variant="small" colour="secondary">
          <Age of={createdAt} />
          {isNew && ` · ${t('answerBy', { time: townTime(toMillis(createdAt) + ANSWER_WITHIN) })}`}
        </Text>
      </Column>
      <Bill {...order} />
      <DeliveryFacts order={order} />
      {order.customerPhone && <CallLink phone={order.customerPhone} />}
      {next && next !== 'placed' && (
        // Keyed, so that a recycled row does not keep another order's busy button.
        <Row wrap key={id}>
          {canCancel('restaurant', status) && (
            <Button compact look="outlined" label={t('cancel')} onPress={() => onCancel(order)} />
          )}
          <Button compact grow label={t(`to_${next}`)} onPress={() => moveOrder(id, next)} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fresh: { backgroundColor: colours.noticeCard } });

import { formatMoney } from '@citylife/contract/money';
import { rideRoutes, type Ride } from '@citylife/contract/rides';
import { useState } from 'react';
import { Chips } from '../../../../../components/Chips';
import { SubmitButton } from '../../../../../components/form';
import { Column, Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { RIDE_VIEWS, rideText as t, seatOptions } from '../../../../../features/rides';
import { useCreate } from '../../../../../hooks/writes';
import { toast } from '../../../../../services/toast';

export function Reserve({ ride }: { ride: Ride }) {
  const [wanted, setWanted] = useState(1);
  const seats = Math.min(wanted, ride.seatsLeft);
  const booking = useCreate(rideRoutes.reserve, RIDE_VIEWS);
  async function reserve() {
    if (await booking.attempt({ params: { id: ride.id }, body: { seats } })) {
      toast(t('requestSent'));
    }
  }
  return (
    <Column gap="xs">
      <Row wrap spread gap="xs">
        <Column gap="none">
          <Text variant="label">{t('howMany')}</Text>
          <Text variant="small" colour="secondary">
            {t('yourShare', { share: formatMoney(ride.fuelShare * seats) })}
          </Text>
        </Column>
        <Chips
          label={t('howMany')}
          options={seatOptions(ride.seatsLeft)}
          value={seats}
          onChange={setWanted}
        />
      </Row>
      <SubmitButton label={t('reserve')} onPress={reserve} />
    </Column>
  );
}

import { formatMoney } from '@citylife/contract/money';
import type { Ride } from '@citylife/contract/rides';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDayTime } from '../../i18n/dates';
import { goTo } from '../../services/navigation';
import { useJourney } from './rides';
import { rideText as t } from './texts';

/** `children` are its tags. */
export function RideCard({ ride, children }: { ride: Ride; children: ReactNode }) {
  const journey = useJourney(ride.direction);
  return (
    <Card onPress={() => goTo('Ride', { id: ride.id })}>
      <Row wrap spread gap="xs">
        <Text variant="title">{formatDayTime(ride.departAt)}</Text>
        <Text variant="strong" colour="brandStrong">
          {t('perSeat', { share: formatMoney(ride.fuelShare) })}
        </Text>
      </Row>
      <Column gap="xs">
        <Fact icon={faCarSide} text={journey} />
        <Fact icon={faLocationDot} text={ride.meetingPoint} lines={2} />
        <Fact icon={faUser} text={ride.driver.displayName} />
      </Column>
      <Row wrap gap="xs">
        {children}
      </Row>
    </Card>
  );
}

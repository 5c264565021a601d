import { formatMoney } from '@citylife/contract/money';
import { isStanding, rideRoutes, type RideDetail } from '@citylife/contract/rides';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { IconButton } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { LinkedText } from '../../../../components/LinkedText';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Author, HiddenNote, safetyActions } from '../../../../features/account';
import { RideTag, rideText as t, useJourney, useLiveRides } from '../../../../features/rides';
import { useRoute } from '../../../../hooks/useRoute';
import { useMe } from '../../../../hooks/useStore';
import { common } from '../../../../i18n/common';
import { formatDayTime } from '../../../../i18n/dates';
import { Page, PendingScreen, Screen } from '../../../../layout/Screen';
import type { ScreenProps } from '../../../../services/navigation';
import { showActions } from '../../../../services/prompts';
import { MyBooking, Requests } from './components/Bookings';
import { Reserve } from './components/Reserve';

function Summary({ ride }: { ride: RideDetail }) {
  const journey = useJourney(ride.direction);
  return (
    <>
      <Column gap="xs">
        <Text variant="headline" role="heading" aria-level={2}>
          {formatDayTime(ride.departAt)}
        </Text>
        <Text variant="strong">{journey}</Text>
        <RideTag ride={ride} />
      </Column>
      <Card>
        <Column gap="none">
          <Text variant="heading" colour="brandStrong">
            {t('perSeat', { share: formatMoney(ride.fuelShare) })}
          </Text>
          <Text variant="small" colour="secondary">
            {t('split', { cost: formatMoney(ride.fuelCost), people: ride.seatsTotal + 1 })}
          </Text>
        </Column>
        <Column gap="none">
          <Text variant="label">{t('meetingPoint')}</Text>
          <Text selectable>{ride.meetingPoint}</Text>
        </Column>
      </Card>
      <Author user={ride.driver}>{t('driver')}</Author>
      {ride.note ? <LinkedText>{ride.note}</LinkedText> : null}
    </>
  );
}

export default function RideScreen({ route: { params } }: ScreenProps<'Ride'>) {
  const me = useMe();
  const loaded = useRoute(rideRoutes.detail, { params });
  useLiveRides();
  const ride = loaded.data;
  if (!ride) return <PendingScreen title={t('ride')} of={loaded} />;

  const isDriver = ride.driverId === me?.id;
  const mine = ride.bookings.find(({ passengerId }) => passengerId === me?.id);
  const canReserve = !isDriver && ride.status === 'open' && !(mine && isStanding(mine.status));
  const showOptions = () => showActions(safetyActions('ride', ride.id, ride.driver));
  return (
    <Screen
      title={t('ride')}
      actions={
        !isDriver && <IconButton icon={faEllipsis} label={common('more')} onPress={showOptions} />
      }
      footer={canReserve && <Reserve ride={ride} />}
    >
      <Page onRefresh={loaded.reload}>
        <HiddenNote reason={ride.hiddenReason} />
        <Summary ride={ride} />
        {isDriver && <Requests ride={ride} />}
        {mine && <MyBooking ride={ride} booking={mine} />}
        {canReserve && (
          <Text variant="small" colour="secondary">
            {t('phonesShared')}
          </Text>
        )}
      </Page>
    </Screen>
  );
}

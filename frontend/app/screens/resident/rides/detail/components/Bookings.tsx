import { formatMoney } from '@citylife/contract/money';
import { formatPhone } from '@citylife/contract/phone';
import {
  isAhead,
  isStanding,
  rideRoutes,
  type Booking,
  type BookingStatus,
  type Ride,
  type RideDetail,
} from '@citylife/contract/rides';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Button, IconButton } from '../../../../../components/Button';
import { Card } from '../../../../../components/Card';
import { SectionTitle } from '../../../../../components/Rows';
import { Row } from '../../../../../components/Stack';
import { Text } from '../../../../../components/Text';
import { Author, userSafetyActions } from '../../../../../features/account';
import { BookingTag, RIDE_VIEWS, rideText as t } from '../../../../../features/rides';
import { attempt } from '../../../../../hooks/writes';
import { common } from '../../../../../i18n/common';
import { dial } from '../../../../../services/links';
import { confirm, showActions } from '../../../../../services/prompts';

interface Props {
  ride: Ride;
  booking: Booking;
}

const move = ({ id }: Booking, status: Exclude<BookingStatus, 'requested'>) =>
  attempt(rideRoutes.moveBooking, { params: { id }, body: { status } }, RIDE_VIEWS);

const confirmCancel = (title: string, message: string) =>
  confirm({ title, message, confirmLabel: t('confirmCancel'), destructive: true });

const seatsAndShare = ({ ride, booking: { seats } }: Props) =>
  `${t('seatCount', { count: seats })} · ${formatMoney(ride.fuelShare * seats)}`;

/** What either side can do with a booking that stands: call the other, or cancel. */
function CallOrCancel({ ride, booking, name }: Props & { name: string }) {
  const { phone } = booking;
  const cancel = async () =>
    (await confirmCancel(t('cancelBookingTitle'), t('otherSideIsTold', { name }))) &&
    move(booking, 'cancelled');
  return (
    <>
      {phone ? (
        <Button
          compact
          icon={faPhone}
          label={formatPhone(phone)}
          spoken={t('call', { who: `${name}, ${formatPhone(phone)}` })}
          onPress={() => dial(phone)}
        />
      ) : null}
      {isAhead(ride.status) && isStanding(booking.status) && (
        <Button compact look="plain" label={t('cancelBooking')} onPress={cancel} />
      )}
    </>
  );
}

export const MyBooking = (props: Props) => (
  <Card>
    <SectionTitle title={t('myBooking')} />
    <Row wrap spread>
      <Text>{seatsAndShare(props)}</Text>
      <BookingTag {...props} />
    </Row>
    {props.booking.status === 'requested' && isAhead(props.ride.status) && (
      <Text variant="small" colour="secondary">
        {t('phonesShared')}
      </Text>
    )}
    <CallOrCancel {...props} name={props.ride.driver.displayName} />
  </Card>
);

function Answers({ ride, booking }: Props) {
  const name = booking.passenger.displayName;
  const fits = booking.seats <= ride.seatsLeft;
  return (
    <>
      {!fits && (
        <Text variant="small" colour="secondary">
          {t('noRoom')}
        </Text>
      )}
      <Row wrap>
        <Button
          compact
          grow
          look="outlined"
          label={t('decline')}
          spoken={`${t('decline')}: ${name}`}
          onPress={() => move(booking, 'declined')}
        />
        <Button
          compact
          grow
          disabled={!fits}
          label={t('accept')}
          spoken={`${t('accept')}: ${name}`}
          onPress={() => move(booking, 'accepted')}
        />
      </Row>
    </>
  );
}

function Request(props: Props) {
  const { passenger, status } = props.booking;
  const showOptions = () => showActions(userSafetyActions(passenger));
  return (
    <Card>
      <Author
        user={passenger}
        action={
          <IconButton icon={faEllipsis} size={18} label={common('more')} onPress={showOptions} />
        }
      >
        {seatsAndShare(props)}
      </Author>
      <BookingTag {...props} />
      {status === 'accepted' ? (
        <CallOrCancel {...props} name={passenger.displayName} />
      ) : (
        isAhead(props.ride.status) && <Answers {...props} />
      )}
    </Card>
  );
}

/** The driver's side of a ride. */
export function Requests({ ride }: { ride: RideDetail }) {
  const cancel = async () =>
    (await confirmCancel(t('cancelRideTitle'), t('cancelRideMessage'))) &&
    attempt(
      rideRoutes.cancel,
      { params: { id: ride.id }, body: { status: 'cancelled' } },
      RIDE_VIEWS,
    );
  if (ride.status === 'cancelled') return null;
  return (
    <>
      <SectionTitle title={t('requests')} />
      {ride.bookings.length === 0 && <Text colour="secondary">{t('noRequests')}</Text>}
      {ride.bookings.map((booking) => (
        <Request key={booking.id} ride={ride} booking={booking} />
      ))}
      {isAhead(ride.status) && (
        <Button compact look="outlined" label={t('cancelRide')} onPress={cancel} />
      )}
    </>
  );
}

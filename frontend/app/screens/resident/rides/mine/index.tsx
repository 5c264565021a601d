import { rideRoutes } from '@citylife/contract/rides';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useState } from 'react';
import { Chips } from '../../../../components/Chips';
import { Fab } from '../../../../components/Fab';
import { PagedList } from '../../../../components/PagedList';
import { Tag } from '../../../../components/Tag';
import {
  BookingTag,
  RideCard,
  RideTag,
  rideText as t,
  startOffering,
  useLiveRides,
} from '../../../../features/rides';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';
import { goTo, type ScreenProps } from '../../../../services/navigation';

const Bookings = () => (
  <PagedList
    list={useRouteList(rideRoutes.myBookings)}
    renderItem={({ ride, ...booking }) => (
      <RideCard ride={ride}>
        <BookingTag booking={booking} ride={ride} />
        <Tag label={t('seatCount', { count: booking.seats })} />
        {ride.status === 'departed' && <RideTag ride={ride} />}
      </RideCard>
    )}
    empty={{
      icon: faTicket,
      title: t('noBookings'),
      hint: t('noBookingsHint'),
      action: { label: t('findRide'), onPress: () => goTo('Rides') },
    }}
  />
);

function Offers() {
  const list = useRouteList(rideRoutes.myRides);
  return (
    <>
      <PagedList
        list={list}
        renderItem={(ride) => (
          <RideCard ride={ride}>
            <RideTag ride={ride} />
            {ride.waitingRequests > 0 && (
              <Tag tint="alert" label={t('waiting', { count: ride.waitingRequests })} />
            )}
            {ride.hiddenReason !== null && <Tag tint="notice" label={t('hidden')} />}
          </RideCard>
        )}
        empty={{
          icon: faCarSide,
          title: t('noOffers'),
          hint: t('noOffersHint'),
          action: { label: t('offer'), onPress: startOffering },
        }}
      />
      {list.items?.length !== 0 && <Fab icon={faPlus} label={t('offer')} onPress={startOffering} />}
    </>
  );
}

export default function MyRidesScreen({ route }: ScreenProps<'MyRides'>) {
  const [showsOffers, setShowsOffers] = useState(route.params?.show === 'offers');
  useLiveRides();
  const tabs = [
    { value: false, label: t('myBookings') },
    { value: true, label: t('myOffers') },
  ];
  return (
    <Screen title={t('mine')}>
      <Chips
        layout="bar"
        label={t('mine')}
        options={tabs}
        value={showsOffers}
        onChange={setShowsOffers}
      />
      {showsOffers ? <Offers /> : <Bookings />}
    </Screen>
  );
}

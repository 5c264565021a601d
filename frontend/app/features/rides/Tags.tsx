import {
  isAhead,
  type Booking,
  type BookingStatus,
  type Ride,
  type RideStatus,
} from '@citylife/contract/rides';
import type { Tint } from '../../../constants/theme';
import { Tag } from '../../components/Tag';
import { rideText as t } from './texts';

const TINTS: Record<RideStatus | BookingStatus | 'unanswered', Tint> = {
  open: 'success',
  full: 'neutral',
  departed: 'neutral',
  cancelled: 'error',
  requested: 'notice',
  unanswered: 'neutral',
  accepted: 'success',
  declined: 'error',
};

export const RideTag = ({ ride: { status, seatsLeft } }: { ride: Ride }) => (
  <Tag tint={TINTS[status]} label={t(status, { count: seatsLeft })} />
);

export function BookingTag({ booking, ride }: { booking: Booking; ride: Ride }) {
  const status =
    booking.status === 'requested' && !isAhead(ride.status) ? 'unanswered' : booking.status;
  return <Tag tint={TINTS[status]} label={t(status)} />;
}

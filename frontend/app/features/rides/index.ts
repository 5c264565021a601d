// For the refusals' Turkish, which is needed even where no text is asked for.
import './texts';

export { RideCard } from './RideCard';
export {
  RIDE_VIEWS,
  seatOptions,
  startOffering,
  useDirectionOptions,
  useJourney,
  useLiveRides,
} from './rides';
export { BookingTag, RideTag } from './Tags';
export { rideText } from './texts';

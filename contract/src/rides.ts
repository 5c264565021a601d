import { z } from 'zod';
import { publicUserSchema } from './accounts';
import {
  calendarDate,
  id,
  idParams,
  instant,
  kurus,
  line,
  pageOf,
  pageQuery,
  prose,
} from './fields';
import { defineRefusals } from './refusals';
import { defineRoutes } from './route';

export const DIRECTIONS = ['to_city', 'to_town'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const RIDE_STATUSES = ['open', 'full', 'departed', 'cancelled'] as const;
export type RideStatus = (typeof RIDE_STATUSES)[number];

export const BOOKING_STATUSES = ['requested', 'accepted', 'declined', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const RIDE_LIMITS = {
  seats: 4,
  meetingPoint: 120,
  note: 500,
  daysAhead: 365,
  waitingRequests: 20,
};

export const rideRefusals = defineRefusals({
  departure_past: [400, 'Choose a time that is still to come'],
  departure_too_far: [400, 'Choose a time within {{limit}} days'],
  own_ride: [403, 'You cannot book your own ride'],
  cannot_ride_together: [403, 'You cannot share a ride with this person'],
  ride_departed: [409, 'This ride has departed'],
  ride_cancelled: [409, 'This ride was cancelled'],
  ride_full: [409, 'This ride is full'],
  not_enough_seats: [409, 'Not enough seats: {{left}} left'],
  already_booked: [409, 'You already have a booking on this ride'],
  ride_requests_waiting: [409, 'The driver has too many requests to answer. Try again later'],
  booking_settled: [409, 'This booking has already been answered or cancelled'],
});

export const ridePath = (rideId: string) => `/rides/${rideId}`;

/** What one seat pays, in kuruş. The driver pays a share too. */
export const fuelShareOf = (fuelCost: number, seatsTotal: number) =>
  Math.round(fuelCost / (seatsTotal + 1));

/** "Örnekova → Büyükkent". */
export const journeyOf = (direction: Direction, town: string, city: string) =>
  direction === 'to_city' ? `${town} → ${city}` : `${city} → ${town}`;

/** Whether it is still to depart, so that its bookings can change. */
export const isAhead = (status: RideStatus) => status === 'open' || status === 'full';

/** Whether it holds seats, or asks for them. */
export const isStanding = (status: BookingStatus) =>
  status === 'requested' || status === 'accepted';

export type RideSide = 'driver' | 'passenger';

/** For each side, the statuses that it may set, and from which. */
export const BOOKING_MOVES: Record<RideSide, Partial<Record<BookingStatus, BookingStatus[]>>> = {
  driver: {
    accepted: ['requested'],
    declined: ['requested'],
    cancelled: ['requested', 'accepted'],
  },
  passenger: { cancelled: ['requested', 'accepted'] },
};

export const rideSchema = z.object({
  id,
  driverId: id,
  driver: publicUserSchema,
  direction: z.enum(DIRECTIONS),
  departAt: instant,
  seatsTotal: z.int(),
  seatsTaken: z.int(),
  seatsLeft: z.int(),
  fuelCost: kurus,
  fuelShare: kurus,
  meetingPoint: z.string(),
  note: z.string(),
  status: z.enum(RIDE_STATUSES),
  /** Set only for its driver, while it is hidden from the search. */
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type Ride = z.infer<typeof rideSchema>;

export const bookingSchema = z.object({
  id,
  rideId: id,
  passengerId: id,
  passenger: publicUserSchema,
  seats: z.int(),
  status: z.enum(BOOKING_STATUSES),
  /** The other side's number, only while the booking is accepted. */
  phone: z.string().nullable(),
  createdAt: instant,
});
export type Booking = z.infer<typeof bookingSchema>;

const rideDetailSchema = rideSchema.extend({
  /** For its driver, those that are requested or accepted. For a passenger, their own latest. */
  bookings: z.array(bookingSchema),
});
export type RideDetail = z.infer<typeof rideDetailSchema>;

const seats = z.int().min(1).max(RIDE_LIMITS.seats);

export const rideInputSchema = z.object({
  direction: z.enum(DIRECTIONS),
  departAt: instant,
  seatsTotal: seats,
  fuelCost: kurus,
  meetingPoint: line(1, RIDE_LIMITS.meetingPoint),
  note: prose(0, RIDE_LIMITS.note).nullish(),
});
export type RideInput = z.output<typeof rideInputSchema>;

const rideSearchSchema = pageQuery.extend({
  direction: z.enum(DIRECTIONS).optional(),
  date: calendarDate.optional(),
});
export type RideSearch = z.output<typeof rideSearchSchema>;

export const rideRoutes = defineRoutes({
  search: {
    method: 'GET',
    path: '/rides',
    summary: 'Rides that are still to depart, soonest first. `date` is a day in the town’s time',
    access: 'guest',
    query: rideSearchSchema,
    response: pageOf(rideSchema),
  },
  offer: {
    method: 'POST',
    path: '/rides',
    summary: 'Offers the empty seats of my car',
    access: 'resident',
    body: rideInputSchema,
    response: rideSchema,
    creates: true,
  },
  detail: {
    method: 'GET',
    path: '/rides/:id',
    summary: 'A ride, with those of its bookings that are mine to see',
    access: 'guest',
    params: idParams,
    response: rideDetailSchema,
  },
  cancel: {
    method: 'PATCH',
    path: '/rides/:id',
    summary: 'Cancels my ride, and its bookings with it',
    access: 'account',
    params: idParams,
    body: z.object({ status: z.literal('cancelled') }),
    response: rideSchema,
  },
  reserve: {
    method: 'POST',
    path: '/rides/:id/bookings',
    summary: 'Asks the driver for seats',
    access: 'resident',
    params: idParams,
    body: z.object({ seats }),
    response: bookingSchema,
    creates: true,
  },
  moveBooking: {
    method: 'PATCH',
    path: '/bookings/:id',
    summary: 'The driver accepts or declines a request. Either side cancels',
    access: 'account',
    params: idParams,
    body: z.object({ status: z.enum(BOOKING_STATUSES).exclude(['requested']) }),
    response: bookingSchema,
  },
  myBookings: {
    method: 'GET',
    path: '/me/bookings',
    summary: 'My bookings with their rides, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(bookingSchema.extend({ ride: rideSchema })),
  },
  myRides: {
    method: 'GET',
    path: '/me/rides',
    summary: 'The rides that I offer, latest departure first, with how many requests wait',
    access: 'account',
    query: pageQuery,
    response: pageOf(rideSchema.extend({ waitingRequests: z.int() })),
  },
});

import type { BookingStatus, Direction } from '@citylife/contract/rides';
import type { Flag } from '../../platform';

/** It has no status: that follows from the seats and the clock, so it is never out of date. */
export interface RideRow {
  seq: number;
  id: string;
  driverId: string;
  direction: Direction;
  departAt: number;
  seatsTotal: number;
  seatsTaken: number;
  fuelCost: number;
  meetingPoint: string;
  note: string;
  isCancelled: Flag;
  hiddenReason: string | null;
  createdAt: number;
}

export interface BookingRow {
  seq: number;
  id: string;
  rideId: string;
  passengerId: string;
  seats: number;
  status: BookingStatus;
  createdAt: number;
}

declare module '../../platform/database/types' {
  interface Tables {
    rides: RideRow;
    bookings: BookingRow;
  }
}

import type { Store } from '../platform';
import { runSchema } from './schema';

export const rides = (store: Store) =>
  runSchema(
    store,
    `
    create table rides (
      seq INT primary key,
      id TEXT not null unique,
      "driverId" TEXT not null references users (id),
      direction TEXT not null,
      "departAt" INT not null,
      "seatsTotal" INT not null,
      "seatsTaken" INT not null,
      "fuelCost" INT not null,
      "meetingPoint" TEXT not null,
      note TEXT not null,
      "isCancelled" INT not null,
      "hiddenReason" TEXT,
      "createdAt" INT not null,
      check ("seatsTaken" between 0 and "seatsTotal")
    );
    create index "ridesByDeparture" on rides ("departAt", seq);
    create index "ridesByDriver" on rides ("driverId", "departAt", seq);

    create table bookings (
      seq INT primary key,
      id TEXT not null unique,
      "rideId" TEXT not null references rides (id) on delete cascade,
      "passengerId" TEXT not null references users (id),
      seats INT not null,
      status TEXT not null,
      "createdAt" INT not null
    );
    create index "bookingsByRide" on bookings ("rideId", seq);
    create index "bookingsByPassenger" on bookings ("passengerId", seq);
    `,
  );

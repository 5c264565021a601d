import type { Store } from '../platform';
import { runSchema } from './schema';

export const pharmacies = (store: Store) =>
  runSchema(
    store,
    `
    create table pharmacies (
      id TEXT primary key,
      name TEXT not null,
      "neighbourhoodId" TEXT not null references neighbourhoods (id),
      address TEXT not null,
      phone TEXT not null,
      lat REAL not null,
      lng REAL not null
    );

    create table duties (
      id TEXT primary key,
      date TEXT not null,
      "pharmacyId" TEXT not null references pharmacies (id) on delete cascade,
      "opensAt" TEXT not null,
      "closesAt" TEXT not null,
      note TEXT not null,
      unique (date, "pharmacyId")
    );
    create index "dutiesByPharmacy" on duties ("pharmacyId", date);
    `,
  );

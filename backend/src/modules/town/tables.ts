import type { Neighbourhood } from '@citylife/contract/town';

declare module '../../platform/database/types' {
  interface Tables {
    neighbourhoods: Neighbourhood;
  }
}

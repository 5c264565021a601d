import type { Store } from '../platform';
import { runSchema } from './schema';

export const pharmacies = (store: Store) => runSchema(store, ``);

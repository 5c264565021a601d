import type { Store } from '../platform';
import { runSchema } from './schema';

export const rides = (store: Store) => runSchema(store, ``);

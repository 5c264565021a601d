import type { Store } from '../platform';
import { runSchema } from './schema';

export const listings = (store: Store) => runSchema(store, ``);

import type { Store } from '../platform';
import { runSchema } from './schema';

export const trades = (store: Store) => runSchema(store, ``);

import type { Store } from '../platform';
import { runSchema } from './schema';

export const food = (store: Store) => runSchema(store, ``);

import type { Store } from '../platform';
import { runSchema } from './schema';

export const reviews = (store: Store) => runSchema(store, ``);

import type { Store } from '../platform';
import { runSchema } from './schema';

export const moderation = (store: Store) => runSchema(store, ``);

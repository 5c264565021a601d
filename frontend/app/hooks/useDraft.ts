import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { draftSaved } from '../reducers/drafts';
import { store } from '../store';
import { useAppState } from './useStore';

/**
 * A value that survives a restart. Only the user who saved it gets it back, unless its `owner` is
 * the device, as for a guest's cart. Signing out by choice clears both. Save undefined to drop it.
 */
export function useDraft<Schema extends z.ZodType>(
  name: string,
  schema: Schema,
  owner: 'user' | 'device' = 'user',
) {
  const key = useAppState(({ session }) => `${owner === 'user' ? session.me?.id : owner} ${name}`);
  const stored = useAppState(({ drafts }) => drafts.byKey[key]);
  const draft = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  const save = useCallback(
    // A copy, because the store freezes what it is given and forms change theirs in place.
    (value: z.input<Schema> | undefined) =>
      void store.dispatch(draftSaved({ key, value: value && JSON.parse(JSON.stringify(value)) })),
    [key],
  );
  return [draft, save] as const;
}

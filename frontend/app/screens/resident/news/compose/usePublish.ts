import { newsInputSchema, type NewsInput } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import {
  blankValues,
  isBlank,
  speaksOfficially,
  storeItems,
  toRequest,
  useNewsDraft,
  type ComposerValues,
} from '../../../../features/news';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useMe } from '../../../../hooks/useStore';
import { write } from '../../../../hooks/writes';
import { replaceWith } from '../../../../services/navigation';
import { asFailure } from '../../../../utils/failure';

async function publish(input: NewsInput, idempotencyKey: string) {
  const item = await write(newsRoutes.publish, { body: input, idempotencyKey }, [newsRoutes.mine]);
  const { title, body, photoKeys, photoDescriptions } = input;
  if (item.title === title && item.body === body && item.photoKeys.join() === photoKeys?.join())
    return item;
  // An earlier try got through after all, and the draft has changed since.
  return write(newsRoutes.edit, {
    params: { id: item.id },
    body: { title, body, photoKeys, photoDescriptions },
  });
}

/** The composer's form, which is saved as a draft at every change. */
export function usePublish() {
  const me = useMe();
  const [draft, saveDraft] = useNewsDraft();
  const [idempotencyKey, setIdempotencyKey] = useState(() => draft?.idempotencyKey ?? nanoid());
  const blank = blankValues(me?.neighbourhoodId ?? null);
  const form = useSchemaForm(newsInputSchema, draft?.values ?? blank, (values: ComposerValues) =>
    toRequest(values, speaksOfficially(values, me)),
  );

  const { subscribe } = form;
  const isPublished = useRef(false);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          saveDraft(
            isPublished.current || isBlank(values) ? undefined : { values, idempotencyKey },
          ),
      }),
    [subscribe, saveDraft, idempotencyKey],
  );

  const submit = form.submit(async (input) => {
    const item = await publish(input, idempotencyKey).catch((failure: unknown) => {
      // What an earlier try posted has been deleted since, so the next try is a new post.
      if (asFailure(failure).status === 404) setIdempotencyKey(nanoid());
      throw failure;
    });
    isPublished.current = true;
    storeItems(item);
    saveDraft(undefined);
    replaceWith('NewsDetail', { id: item.id });
  });

  function discard() {
    form.reset(blank);
    setIdempotencyKey(nanoid());
    saveDraft(undefined);
  }

  return { form, submit, discard, hasDraft: draft !== undefined };
}

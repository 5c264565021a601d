import type { ListingSection } from '@citylife/contract/listingAttrs';
import { listingInputSchema, listingRoutes } from '@citylife/contract/listings';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import {
  blankValues,
  isBlank,
  LISTING_READS,
  listingText as t,
  listingValuesSchema,
  toInput,
} from '../../../../features/listings';
import { useDraft } from '../../../../hooks/useDraft';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useMe } from '../../../../hooks/useStore';
import { write } from '../../../../hooks/writes';
import { replaceWith } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';
import { asFailure } from '../../../../utils/failure';

const draftSchema = z.object({
  values: listingValuesSchema,
  idempotencyKey: z.string(),
  /** An unanswered try may have been saved, with what the draft held at the time. */
  wasSent: z.boolean(),
});

/** The form for a new listing, which is saved as a draft at every change. */
export function useNewListing(section: ListingSection, onDiscarded: () => void) {
  const [draft, saveDraft] = useDraft('listing', draftSchema);
  const [resumed] = useState(draft);
  const attempt = useRef({
    idempotencyKey: resumed?.idempotencyKey ?? nanoid(),
    wasSent: resumed?.wasSent ?? false,
  });
  const isOver = useRef(false);
  const blank = blankValues(section, useMe()?.neighbourhoodId ?? null);
  const form = useSchemaForm(listingInputSchema, resumed?.values ?? blank, toInput);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          saveDraft(isOver.current || isBlank(values) ? undefined : { values, ...attempt.current }),
      }),
    [subscribe, saveDraft],
  );

  function dropDraft() {
    isOver.current = true;
    saveDraft(undefined);
  }

  const submit = form.submit(async (body) => {
    const { idempotencyKey, wasSent } = attempt.current;
    attempt.current.wasSent = true;
    saveDraft({ values: form.getValues(), ...attempt.current });
    // A listing cannot change its section, so each section's try has a key of its own.
    const request = { body, idempotencyKey: `${idempotencyKey}-${body.section}` };
    const { id } = await write(listingRoutes.add, request, LISTING_READS).catch(
      (failure: unknown) => {
        // What an earlier try posted has been deleted since, so the next try is a new listing.
        if (asFailure(failure).status === 404)
          attempt.current = { idempotencyKey: nanoid(), wasSent: false };
        throw failure;
      },
    );
    if (wasSent) await write(listingRoutes.edit, { params: { id }, body }, LISTING_READS);
    dropDraft();
    toast(t('published'));
    replaceWith('Listing', { id });
  });

  function discard() {
    dropDraft();
    onDiscarded();
  }

  return { form, submit, discard, hasDraft: draft !== undefined, isResumed: resumed !== undefined };
}

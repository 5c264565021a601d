import { check } from '@citylife/contract/refusals';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { common } from '../i18n/common';
import { refusalText } from '../i18n/refusals';
import { asFailure } from '../utils/failure';

/** A form as its fields see it. */
export interface Form<Values extends FieldValues> extends Omit<
  UseFormReturn<Values, unknown, unknown>,
  'handleSubmit'
> {
  /** Makes a submit wait for work that a field is doing, such as an upload. */
  waitFor(work: Promise<unknown>): void;
  /** Resolves once that work has ended. */
  settle(): Promise<unknown>;
  /** What went wrong that belongs beside the submit button. */
  problem: string | undefined;
  /** True while leaving would lose something typed. */
  hasUnsavedChanges(): boolean;
}

/**
 * A form that is checked by the same contract schema as the server checks. `toInput` turns its
 * values into the schema's input where the two differ; keep the fields' names, for their errors.
 */
export function useSchemaForm<
  Schema extends z.ZodType,
  Values extends FieldValues = z.input<Schema> & FieldValues,
>(
  schema: Schema,
  defaultValues: DefaultValues<NoInfer<Values>>,
  toInput: (values: Values) => unknown = (values) => values,
) {
  const [failure, setFailure] = useState<string>();
  const pending = useRef<Promise<unknown>[]>([]);
  const isSaving = useRef(false);
  const form = useForm<Values, unknown, unknown>({
    defaultValues,
    resolver(values) {
      const { value, refusals } = check(schema, toInput(values));
      if (!refusals) return { values: value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const refusal of refusals) {
        const field = refusal.field ?? 'root';
        if (!get(errors, field))
          set(errors, field, { type: refusal.code, message: refusalText(refusal) });
      }
      return { values: {}, errors };
    },
  });
  const { errors, isDirty } = form.formState;

  const settle = () => Promise.allSettled(pending.current.splice(0));

  /** The handler for the submit button. A `Failure` that `save` throws is shown by its field. */
  const submit = (save: (body: z.output<Schema>) => Promise<unknown>) => async () => {
    setFailure(undefined);
    await settle();
    await form.handleSubmit(async (body) => {
      isSaving.current = true;
      try {
        await save(body as z.output<Schema>);
        form.reset(undefined, { keepValues: true });
      } catch (thrown) {
        const refusal = asFailure(thrown);
        const [field, message] = [refusal.field as Path<Values> | null, refusalText(refusal)];
        if (field && form.getValues(field) !== undefined)
          form.setError(field, { message }, { shouldFocus: true });
        else setFailure(message);
      } finally {
        isSaving.current = false;
      }
    })();
  };

  const extras: Pick<Form<Values>, 'waitFor' | 'settle' | 'problem' | 'hasUnsavedChanges'> = {
    waitFor: (work) => void pending.current.push(work),
    settle,
    problem:
      failure ??
      errors.root?.message ??
      (Object.keys(errors).length > 0 ? common('checkFields') : undefined),
    hasUnsavedChanges: () => isDirty && !isSaving.current,
  };
  return { ...form, ...extras, submit };
}

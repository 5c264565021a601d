import { z } from 'zod';

/** A reason to say no. `code` is stable and the app translates it; `{{name}}` takes a value. */
export interface RefusalKind<Code extends string = string> {
  code: Code;
  status: number;
  message: string;
}

export type RefusalValues = Record<string, string | number>;

export const refusalSchema = z.object({
  error: z.string(),
  code: z.string(),
  field: z.string().nullable(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export function defineRefusals<Code extends string>(
  table: Record<Code, [status: number, message: string]>,
) {
  const entries = Object.entries<[number, string]>(table).map(([code, [status, message]]) => [
    code,
    { code, status, message },
  ]);
  return Object.fromEntries(entries) as { [C in Code]: RefusalKind<C> };
}

export const commonRefusals = defineRefusals({
  required: [400, 'This is required'],
  invalid: [400, 'This value is not valid'],
  too_short: [400, 'Use at least {{limit}} characters'],
  too_long: [400, 'Use at most {{limit}} characters'],
  too_few: [400, 'Add at least {{limit}}'],
  too_many: [400, 'Add at most {{limit}}'],
  too_low: [400, 'Must be at least {{limit}}'],
  too_high: [400, 'Must be at most {{limit}}'],
  repeated: [400, 'Each must be different'],
  too_many_links: [400, 'Use at most {{limit}} links'],
  bad_link: [400, 'Enter a web address, such as https://example.org'],
  bad_mobile: [400, 'Only Turkish mobile numbers'],
  bad_phone: [400, 'Enter a Turkish phone number, such as 0312 123 45 67'],
  bad_money: [400, 'Write the amount like 1.250,50'],
  bad_request: [400, 'The request could not be read'],
  unknown_neighbourhood: [400, 'Choose a neighbourhood from the list'],
  sign_in_required: [401, 'Sign in to continue'],
  profile_required: [403, 'Finish your profile first'],
  suspended: [403, 'Your account is suspended until {{until}}'],
  forbidden: [403, 'You are not allowed to do this'],
  not_found: [404, 'No longer available'],
  too_large: [413, 'This is too large'],
  unsupported_type: [415, 'This kind of content is not accepted'],
  rate_limited: [429, 'Too many tries. Wait {{seconds}} seconds'],
  server_error: [500, 'Something went wrong on the server. Try again'],
  storage_unavailable: [503, 'The server cannot reach its storage. Try again shortly'],
});

export function refusalOf(
  kind: RefusalKind,
  field: string | null = null,
  values?: RefusalValues,
): Refusal {
  const error = kind.message.replace(/{{(\w+)}}/g, (_, name: string) => String(values?.[name]));
  return { error, code: kind.code, field, ...(values && { values }) };
}

/** Makes a zod `refine` fail with one of our refusals. */
export const failsWith = (
  kind: RefusalKind,
  more?: { path?: string[]; values?: RefusalValues },
) => ({
  path: more?.path,
  params: { kind, values: more?.values },
});

const BOUNDS = {
  string: [commonRefusals.too_short, commonRefusals.too_long],
  array: [commonRefusals.too_few, commonRefusals.too_many],
  number: [commonRefusals.too_low, commonRefusals.too_high],
} as const;

const boundsFor = (origin: string) =>
  BOUNDS[origin === 'string' || origin === 'array' ? origin : 'number'];

/** Words a zod issue, so that a form and the server name a fault alike. */
export function refusalForIssue(issue: z.core.$ZodIssue): Refusal {
  const field = issue.path.join('.') || null;
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' && issue.minimum === 1
        ? refusalOf(commonRefusals.required, field)
        : refusalOf(boundsFor(issue.origin)[0], field, { limit: Number(issue.minimum) });
    case 'too_big':
      return refusalOf(boundsFor(issue.origin)[1], field, { limit: Number(issue.maximum) });
    case 'custom': {
      const params = issue.params as ReturnType<typeof failsWith>['params'] | undefined;
      return refusalOf(params?.kind ?? commonRefusals.invalid, field, params?.values);
    }
    default:
      return refusalOf(
        issue.input == null ? commonRefusals.required : commonRefusals.invalid,
        field,
      );
  }
}

/** Parses a value, or gives one refusal for each fault. */
export function check<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const result = schema.safeParse(value, { reportInput: true });
  return result.success
    ? { value: result.data, refusals: undefined }
    : { value: undefined, refusals: result.error.issues.map(refusalForIssue) };
}

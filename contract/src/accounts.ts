import { z } from 'zod';
import { done, id, idParams, instant, line, mobileNumber, pageOf } from './fields';
import { defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';

export const ROLES = ['resident', 'merchant', 'tradesperson', 'editor'] as const;
export type Role = (typeof ROLES)[number];

export const CODE_LENGTH = 6;
export const MAX_BLOCKS = 500;
export const DELETED_USER_NAME = 'Deleted user';

export const accountRefusals = defineRefusals({
  wrong_code: [400, 'The code is wrong or has expired'],
  bad_code: [400, 'Enter the 6-digit code'],
  bad_name: [400, 'Use letters, with no emoji or symbols'],
  terms_required: [400, 'Accept the terms to continue'],
  cannot_block_self: [400, 'You cannot block yourself'],
  sms_failed: [503, 'The code could not be sent. Try again shortly'],
});

/** All that others may know of an account. A deleted account has a null id. */
export const publicUserSchema = z.object({
  id: id.nullable(),
  displayName: z.string(),
  officialTitle: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

export const officeSchema = z.object({ title: z.string(), neighbourhoodIds: z.array(id) });
export type Office = z.infer<typeof officeSchema>;

export const meSchema = z.object({
  id,
  phone: z.string(),
  displayName: z.string(),
  neighbourhoodId: id.nullable(),
  roles: z.array(z.enum(ROLES)),
  /** Set when an editor has made this user an official. */
  office: officeSchema.nullable(),
  hasProfile: z.boolean(),
  suspendedUntil: instant.nullable(),
  blockedUserIds: z.array(id),
  createdAt: instant,
});
export type Me = z.infer<typeof meSchema>;

// No symbols or emoji, so that a name cannot carry a look-alike of the officials' badge.
const displayName = line(2, 40).refine(
  (name) => /^[\p{L} -~’]*$/u.test(name) && /\p{L}/u.test(name),
  failsWith(accountRefusals.bad_name),
);

export const profileSchema = z.object({
  displayName,
  neighbourhoodId: id,
  acceptsTerms: z.boolean().refine(Boolean, failsWith(accountRefusals.terms_required)),
});

export const codeRequestSchema = z.object({ phone: mobileNumber });

export const codeSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .refine((code) => /^\d{6}$/.test(code), failsWith(accountRefusals.bad_code)),
});

export const accountRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Sends a sign-in code by SMS',
    access: 'guest',
    body: codeRequestSchema,
    response: z.object({ phone: z.string(), resendInSeconds: z.int() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Trades a code for a token; `isNew` means that the profile is still to be filled in',
    access: 'guest',
    body: codeRequestSchema.extend(codeSchema.shape),
    response: z.object({ token: z.string(), user: meSchema, isNew: z.boolean() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revokes this token, or with `everywhere` all of the account’s',
    access: 'account',
    query: z.object({ everywhere: z.stringbool().optional() }),
    response: done,
  },
  me: { method: 'GET', path: '/me', summary: 'My account', access: 'account', response: meSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Fills in or changes my profile',
    access: 'account',
    body: profileSchema.partial(),
    response: meSchema,
  },
  blocks: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'Whom I have blocked, on one page',
    access: 'account',
    response: pageOf(publicUserSchema),
  },
  block: {
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: 'Blocks a user',
    access: 'account',
    params: idParams,
    response: meSchema,
  },
  unblock: {
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Unblocks a user',
    access: 'account',
    params: idParams,
    response: meSchema,
  },
});

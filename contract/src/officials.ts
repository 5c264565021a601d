import { z } from 'zod';
import { officeSchema, publicUserSchema } from './accounts';
import { id, idParams, instant, isDistinct, line, mobileNumber, pageOf, prose } from './fields';
import { commonRefusals, defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';

export const MAX_OFFICE_NEIGHBOURHOODS = 200;
export const MAX_OFFICIALS = 500;
export const MAX_OFFICE_NOTE = 300;

export const officialRefusals = defineRefusals({
  no_such_account: [400, 'Nobody has signed up with this number yet'],
});

export const officeInputSchema = z.object({
  title: line(3, 60),
  neighbourhoodIds: z
    .array(id)
    .min(1)
    .max(MAX_OFFICE_NEIGHBOURHOODS)
    .refine(isDistinct, failsWith(commonRefusals.repeated)),
});

export const appointmentSchema = officeInputSchema.extend({ phone: mobileNumber });

export const officeApplicationInputSchema = officeInputSchema.extend({
  /** How an editor can check the claim. */
  note: prose(0, MAX_OFFICE_NOTE).default(''),
});

const officialSchema = officeSchema.extend({ id, displayName: z.string(), phone: z.string() });
export type Official = z.infer<typeof officialSchema>;

const officeApplicationSchema = officeSchema.extend({
  id,
  note: z.string(),
  status: z.enum(['pending', 'declined']),
  createdAt: instant,
});
export type OfficeApplication = z.infer<typeof officeApplicationSchema>;

const onMyApplication = {
  path: '/me/office-application',
  response: z.object({ application: officeApplicationSchema.nullable() }),
} as const;

export const officialRoutes = defineRoutes({
  myApplication: {
    ...onMyApplication,
    method: 'GET',
    summary: 'My application to be an official, until it is approved',
    access: 'account',
  },
  apply: {
    ...onMyApplication,
    method: 'PUT',
    summary: 'Applies to be an official, in place of my earlier application',
    access: 'resident',
    body: officeApplicationInputSchema,
  },
  withdraw: {
    ...onMyApplication,
    method: 'DELETE',
    summary: 'Withdraws my application',
    access: 'account',
  },
  list: {
    method: 'GET',
    path: '/officials',
    summary: 'Every official, by title, on one page',
    access: 'editor',
    response: pageOf(officialSchema),
  },
  appointByPhone: {
    method: 'POST',
    path: '/officials',
    summary: 'Makes the user with this phone number an official',
    access: 'editor',
    body: appointmentSchema,
    response: publicUserSchema,
  },
  appoint: {
    method: 'PUT',
    path: '/officials/:id',
    summary: 'Makes a user an official, with a title and neighbourhoods',
    access: 'editor',
    params: idParams,
    body: officeInputSchema,
    response: publicUserSchema,
  },
  dismiss: {
    method: 'DELETE',
    path: '/officials/:id',
    summary: 'Ends a user’s office',
    access: 'editor',
    params: idParams,
    response: publicUserSchema,
  },
});

import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { id, idParams, isDistinct, line } from './fields';
import { commonRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';

export const MAX_OFFICE_NEIGHBOURHOODS = 200;

export const officeInputSchema = z.object({
  title: line(3, 60),
  neighbourhoodIds: z
    .array(id)
    .min(1)
    .max(MAX_OFFICE_NEIGHBOURHOODS)
    .refine(isDistinct, failsWith(commonRefusals.repeated)),
});

export const officialRoutes = defineRoutes({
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

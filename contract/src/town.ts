import { z } from 'zod';
import { done, id, pageOf } from './fields';
import { defineRoutes } from './route';

/** HH:mm on the town's clocks. */
export const clockTime = z.iso.time({ precision: -1 });

export const neighbourhoodSchema = z.object({
  id,
  name: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Neighbourhood = z.infer<typeof neighbourhoodSchema>;

export const townSchema = z.object({
  name: z.string(),
  /** The big city that rides go to. */
  cityName: z.string(),
  /** Who runs the server, and how to reach them. */
  operatorName: z.string(),
  contactEmail: z.string(),
  contactPhone: z.string(),
  contactAddress: z.string(),
  /** The usual hours of a pharmacy duty, HH:mm. A duty day begins at `dutyOpensAt`. */
  dutyOpensAt: z.string(),
  dutyClosesAt: z.string(),
});
export type Town = z.infer<typeof townSchema>;

export const townRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server can read its database',
    access: 'guest',
    response: done,
  },
  town: {
    method: 'GET',
    path: '/town',
    summary: 'The town’s settings, and whether the server is in local mode',
    access: 'guest',
    response: townSchema.extend({ isLocal: z.boolean() }),
  },
  neighbourhoods: {
    method: 'GET',
    path: '/neighbourhoods',
    summary: 'Every neighbourhood, in Turkish alphabetical order, on one page',
    access: 'guest',
    response: pageOf(neighbourhoodSchema),
  },
});

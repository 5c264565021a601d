import { z } from 'zod';
import { idParams, line } from './fields';
import { parsePhone } from './phone';
import { HALF_POSITION, isWholePosition, latitude, longitude } from './places';
import { commonRefusals, defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';
import { importReportSchema, tableSourceSchema } from './tableImport';
import { clockTime, neighbourhoodSchema, townSchema } from './town';

/** Every phone keeps the whole list. */
export const MAX_NEIGHBOURHOODS = 500;

export const townSetupRefusals = defineRefusals({
  bad_email: [400, 'Enter an e-mail address, such as name@example.org'],
  neighbourhood_exists: [409, 'There is already a neighbourhood called {{name}}'],
  too_many_neighbourhoods: [400, 'A town can have at most {{limit}} neighbourhoods'],
  not_a_neighbourhood: [400, 'This does not look like a neighbourhood’s name'],
});

export const townSettingsSchema = z.object({
  name: line(2, 40),
  cityName: line(2, 40),
  operatorName: line(0, 120),
  contactEmail: line(0, 120).refine(
    (text) => text === '' || z.regexes.email.test(text),
    failsWith(townSetupRefusals.bad_email),
  ),
  contactPhone: line(0, 40)
    .refine((text) => text === '' || parsePhone(text), failsWith(commonRefusals.bad_phone))
    .overwrite((text) => parsePhone(text) ?? text),
  contactAddress: line(0, 200),
  dutyOpensAt: clockTime,
  dutyClosesAt: clockTime,
});

export const neighbourhoodName = line(2, 60).refine(
  (name) => name.length < 2 || /^(?=.*\p{L})[\p{L}\p{N} .'’()/-]+$/u.test(name),
  failsWith(townSetupRefusals.not_a_neighbourhood),
);

const neighbourhoodFields = z.object({
  name: neighbourhoodName,
  lat: latitude.nullable().optional(),
  lng: longitude.nullable().optional(),
});

export const neighbourhoodInputSchema = neighbourhoodFields.refine(isWholePosition, HALF_POSITION);

const listBody = z.object({ source: tableSourceSchema });

export const townSetupRoutes = defineRoutes({
  updateTown: {
    method: 'PATCH',
    path: '/town',
    summary: 'Changes the town’s settings',
    access: 'editor',
    body: townSettingsSchema.partial(),
    response: townSchema,
  },
  addNeighbourhood: {
    method: 'POST',
    path: '/neighbourhoods',
    summary: 'Adds a neighbourhood',
    access: 'editor',
    body: neighbourhoodInputSchema,
    response: neighbourhoodSchema,
    creates: true,
  },
  updateNeighbourhood: {
    method: 'PATCH',
    path: '/neighbourhoods/:id',
    summary: 'Renames or places a neighbourhood',
    access: 'editor',
    params: idParams,
    body: neighbourhoodFields.partial().refine(isWholePosition, HALF_POSITION),
    response: neighbourhoodSchema,
  },
  previewNeighbourhoods: {
    method: 'POST',
    path: '/neighbourhoods/preview',
    summary: 'Says what importing a list of neighbourhoods would do, row by row',
    access: 'editor',
    body: listBody,
    response: importReportSchema,
  },
  importNeighbourhoods: {
    method: 'POST',
    path: '/neighbourhoods/import',
    summary: 'Adds and updates neighbourhoods by name. Saves nothing if any row is wrong',
    access: 'editor',
    body: listBody,
    response: importReportSchema,
  },
});

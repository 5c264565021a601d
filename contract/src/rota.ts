import { z } from 'zod';
import { dutySchema } from './duty';
import { calendarDate, done, id, idParams, line, pageOf, phoneNumber } from './fields';
import { HALF_POSITION, isWholePosition, latitude, longitude } from './places';
import { defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';
import { IMPORT_LIMITS, importReportSchema, tableSourceSchema } from './tableImport';
import { clockTime } from './town';

export const ROTA_LIMITS = { pharmacies: 300, dutiesADay: 20, note: 200 };

export const rotaRefusals = defineRefusals({
  pharmacy_exists: [409, 'There is already a pharmacy called {{name}}'],
  pharmacy_on_rota: [409, 'Take this pharmacy off the coming days’ rota first'],
  pharmacy_unknown: [400, 'This pharmacy is not known. Check its spelling, or add it first'],
  pharmacy_incomplete: [400, 'A new pharmacy needs this. Fill it in, or add the pharmacy first'],
  too_many_pharmacies: [400, 'A town can have at most {{limit}} pharmacies'],
  duty_exists: [409, 'This pharmacy is already on duty that day'],
  too_many_duties: [400, 'A day can have at most {{limit}} duties'],
  duty_kept: [400, 'Also on duty that day, and not removed: {{names}}'],
  bad_duty_date: [400, 'Write the date with the day first, like 14.01.2027'],
  dates_month_first: [400, 'These dates seem to have the month first. Write them like 14.01.2027'],
  bad_duty_time: [400, 'Write the time like 08:30'],
  bad_duty_hours: [400, 'Write the hours like 08:30-08:30'],
  neighbourhood_not_in_town: [400, 'The town has no neighbourhood called {{name}}'],
  closing_unconfirmed: [
    400,
    'The note names an hour. Confirm the closing time in the app, or put {{time}} in a closesAt (Bitiş) column',
  ],
});

export const pharmacySchema = dutySchema.pick({
  id: true,
  name: true,
  neighbourhoodId: true,
  address: true,
  phone: true,
  lat: true,
  lng: true,
});
export type Pharmacy = z.infer<typeof pharmacySchema>;

export const pharmacyInputSchema = z.object({
  name: line(2, 80),
  neighbourhoodId: id,
  address: line(1, 200),
  phone: phoneNumber,
  lat: latitude,
  lng: longitude,
});

export const dutyDate = calendarDate.refine(
  (date) => date.startsWith('20'),
  failsWith(rotaRefusals.bad_duty_date),
);

export const dutyInputSchema = z.object({
  date: dutyDate,
  pharmacyId: id,
  /** The town's usual hours, unless given. */
  opensAt: clockTime.optional(),
  closesAt: clockTime.optional(),
  note: line(0, ROTA_LIMITS.note).optional(),
});
export type DutyInput = z.output<typeof dutyInputSchema>;

const importBody = z.object({
  source: tableSourceSchema,
  /** The editor's answers for the rows whose note names an hour. */
  closingTimes: z
    .array(z.object({ row: z.int(), closesAt: clockTime }))
    .max(IMPORT_LIMITS.rows)
    .default([]),
});
export type ClosingTimes = z.output<typeof importBody>['closingTimes'];

export const rotaRoutes = defineRoutes({
  pharmacies: {
    method: 'GET',
    path: '/pharmacies',
    summary: 'Every pharmacy that the rota remembers, by name, on one page',
    access: 'editor',
    response: pageOf(pharmacySchema),
  },
  addPharmacy: {
    method: 'POST',
    path: '/pharmacies',
    summary: 'Remembers a pharmacy',
    access: 'editor',
    body: pharmacyInputSchema,
    response: pharmacySchema,
    creates: true,
  },
  updatePharmacy: {
    method: 'PATCH',
    path: '/pharmacies/:id',
    summary: 'Changes a pharmacy, on all its duties',
    access: 'editor',
    params: idParams,
    body: pharmacyInputSchema.partial().refine(isWholePosition, HALF_POSITION),
    response: pharmacySchema,
  },
  removePharmacy: {
    method: 'DELETE',
    path: '/pharmacies/:id',
    summary: 'Forgets a pharmacy that has no duty to come, and its past duties',
    access: 'editor',
    params: idParams,
    response: done,
  },
  month: {
    method: 'GET',
    path: '/duties',
    summary: 'A month’s duties (YYYY-MM), by date, on one page',
    access: 'editor',
    query: z.object({ month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/) }),
    response: pageOf(dutySchema),
  },
  duty: {
    method: 'GET',
    path: '/duties/:id',
    summary: 'One duty',
    access: 'editor',
    params: idParams,
    response: dutySchema,
  },
  addDuty: {
    method: 'POST',
    path: '/duties',
    summary: 'Puts a pharmacy on duty',
    access: 'editor',
    body: dutyInputSchema,
    response: dutySchema,
    creates: true,
  },
  updateDuty: {
    method: 'PATCH',
    path: '/duties/:id',
    summary: 'Changes a duty',
    access: 'editor',
    params: idParams,
    body: dutyInputSchema.partial(),
    response: dutySchema,
  },
  removeDuty: {
    method: 'DELETE',
    path: '/duties/:id',
    summary: 'Takes a duty off the rota',
    access: 'editor',
    params: idParams,
    response: done,
  },
  previewRota: {
    method: 'POST',
    path: '/duties/preview',
    summary: 'Says what importing a rota would do, row by row',
    access: 'editor',
    body: importBody,
    response: importReportSchema,
  },
  importRota: {
    method: 'POST',
    path: '/duties/import',
    summary: 'Adds and updates duties and their pharmacies. Saves nothing if any row is wrong',
    access: 'editor',
    body: importBody,
    response: importReportSchema,
  },
});

import { lazy } from 'react';
import { screen } from '../screenEntry';

declare global {
  interface ScreenParams {
    Pharmacies: { view?: 'map' } | undefined;
    Rota: undefined;
    RotaImport: undefined;
    EditDuty: { id: string };
    KnownPharmacies: undefined;
    /** With no `id` it adds one, which `date` also puts on that day's duty. */
    EditPharmacy: { id?: string; date?: string } | undefined;
  }
}

export const pharmaciesScreens = [
  screen(
    'Pharmacies',
    'pharmacies',
    lazy(() => import('../../screens/resident/pharmacies/duty')),
  ),
  screen(
    'Rota',
    'desk/rota',
    lazy(() => import('../../screens/editor/rota/calendar')),
    'editor',
  ),
  screen(
    'RotaImport',
    'desk/rota/import',
    lazy(() => import('../../screens/editor/rota/import')),
    'editor',
  ),
  screen(
    'EditDuty',
    'desk/duties/:id',
    lazy(() => import('../../screens/editor/rota/duty')),
    'editor',
  ),
  screen(
    'KnownPharmacies',
    'desk/pharmacies',
    lazy(() => import('../../screens/editor/rota/pharmacies')),
    'editor',
  ),
  screen(
    'EditPharmacy',
    'desk/pharmacies/edit',
    lazy(() => import('../../screens/editor/rota/pharmacy')),
    'editor',
  ),
];

import { laterScreen } from '../screenEntry';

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
  laterScreen('Pharmacies', 'pharmacies'),
  laterScreen('Rota', 'desk/rota', 'editor'),
  laterScreen('RotaImport', 'desk/rota/import', 'editor'),
  laterScreen('EditDuty', 'desk/duties/:id', 'editor'),
  laterScreen('KnownPharmacies', 'desk/pharmacies', 'editor'),
  laterScreen('EditPharmacy', 'desk/pharmacies/edit', 'editor'),
];

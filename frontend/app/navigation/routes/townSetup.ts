import { laterScreen } from '../screenEntry';

declare global {
  interface ScreenParams {
    TownSettings: undefined;
    Neighbourhoods: undefined;
    NeighbourhoodImport: undefined;
    /** With no `id` it adds one. */
    EditNeighbourhood: { id?: string } | undefined;
  }
}

export const townSetupScreens = [
  laterScreen('TownSettings', 'desk/town', 'editor'),
  laterScreen('Neighbourhoods', 'desk/neighbourhoods', 'editor'),
  laterScreen('NeighbourhoodImport', 'desk/neighbourhoods/import', 'editor'),
  laterScreen('EditNeighbourhood', 'desk/neighbourhoods/edit', 'editor'),
];

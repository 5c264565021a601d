import { lazy } from 'react';
import { screen } from '../screenEntry';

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
  screen(
    'TownSettings',
    'desk/town',
    lazy(() => import('../../screens/editor/town/settings')),
    'editor',
  ),
  screen(
    'Neighbourhoods',
    'desk/neighbourhoods',
    lazy(() => import('../../screens/editor/town/neighbourhoods')),
    'editor',
  ),
  screen(
    'NeighbourhoodImport',
    'desk/neighbourhoods/import',
    lazy(() => import('../../screens/editor/town/import')),
    'editor',
  ),
  screen(
    'EditNeighbourhood',
    'desk/neighbourhoods/edit',
    lazy(() => import('../../screens/editor/town/neighbourhood')),
    'editor',
  ),
];

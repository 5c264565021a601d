import { townRoutes } from '@citylife/contract/town';
import { townSetupRoutes as routes } from '@citylife/contract/townSetup';
import { ANYONE, changing, EDITOR, route, sending } from '../table';

const list = sending({ source: { text: 'name\nSöğütlüpınar' } });

export const town = [
  route(townRoutes.health, ANYONE),
  route(townRoutes.town, ANYONE),
  route(townRoutes.neighbourhoods, ANYONE),
  route(routes.updateTown, EDITOR, sending({ operatorName: 'Örnekova Postası' })),
  route(routes.addNeighbourhood, EDITOR, sending({ name: 'Kuşkonmaz' })),
  route(
    routes.updateNeighbourhood,
    EDITOR,
    changing(async () => ({ id: 'carsi' }), { name: 'Eski Çarşı Önü' }),
  ),
  route(routes.previewNeighbourhoods, EDITOR, list),
  route(routes.importNeighbourhoods, EDITOR, list),
];

import { dutyRoutes } from '@citylife/contract/duty';
import { rotaRoutes as routes } from '@citylife/contract/rota';
import { newId } from '../../../platform';
import { about, ANYONE, changing, EDITOR, route, type Scene } from '../table';

const date = '2040-01-12';

const newPharmacy = () => ({
  name: `Çınar ${newId()}`,
  neighbourhoodId: 'fatih',
  address: 'Okul Sok. 1',
  phone: '0312 000 00 03',
  lat: 40,
  lng: 33,
});

const pharmacy = ({ editor }: Scene) => editor.call(routes.addPharmacy, { body: newPharmacy() });
const newDuty = async (scene: Scene) => ({
  body: { date, pharmacyId: (await pharmacy(scene)).id },
});
const duty = async (scene: Scene) => scene.editor.call(routes.addDuty, await newDuty(scene));
const rota = async (scene: Scene) => ({
  body: { source: { text: `date,name\n2040-02-01,${(await pharmacy(scene)).name}` } },
});

export const pharmacies = [
  route(dutyRoutes.duty, ANYONE),
  route(dutyRoutes.week, ANYONE),
  route(routes.pharmacies, EDITOR),
  route(routes.addPharmacy, EDITOR, async () => ({ body: newPharmacy() })),
  route(routes.updatePharmacy, EDITOR, changing(pharmacy, { address: 'Okul Sok. 2' })),
  route(routes.removePharmacy, EDITOR, about(pharmacy)),
  route(routes.month, EDITOR, async () => ({ query: { month: '2040-01' } })),
  route(routes.duty, EDITOR, about(duty)),
  route(routes.addDuty, EDITOR, newDuty),
  route(routes.updateDuty, EDITOR, changing(duty, { note: 'Arka kapı' })),
  route(routes.removeDuty, EDITOR, about(duty)),
  route(routes.previewRota, EDITOR, rota),
  route(routes.importRota, EDITOR, rota),
];

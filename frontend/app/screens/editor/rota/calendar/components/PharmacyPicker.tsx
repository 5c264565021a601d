import type { Duty } from '@citylife/contract/duty';
import { rotaRoutes, type Pharmacy } from '@citylife/contract/rota';
import { OptionSheet } from '../../../../../components/OptionSheet';
import { ROTA_LISTS, rotaText } from '../../../../../features/rota';
import { useCreate } from '../../../../../hooks/writes';
import { goTo } from '../../../../../services/navigation';

interface Props {
  date: string;
  title: string;
  pharmacies: Pharmacy[];
  onDuty: Duty[];
  onClose(): void;
}

/** Puts a pharmacy on a day's duty, for the town's usual hours. */
export function PharmacyPicker({ date, title, pharmacies, onDuty, onClose }: Props) {
  const addDuty = useCreate(rotaRoutes.addDuty, ROTA_LISTS);
  const free = pharmacies
    .filter(({ id }) => !onDuty.some(({ pharmacyId }) => pharmacyId === id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <OptionSheet<string | null>
      title={title}
      options={[...free, { value: null, label: `${rotaText('newPharmacy')}…` }]}
      chosen={[]}
      onChoose={(pharmacyId) =>
        pharmacyId
          ? addDuty.attempt({ body: { date, pharmacyId } })
          : goTo('EditPharmacy', { date })
      }
      onClose={onClose}
    />
  );
}

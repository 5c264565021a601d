import { formatMoney } from '@citylife/contract/money';
import { fuelShareOf, RIDE_LIMITS, rideInputSchema, rideRoutes } from '@citylife/contract/rides';
import { addDays, toIso, townDate, townInstant } from '@citylife/contract/time';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useWatch } from 'react-hook-form';
import { ChipsField, DateTimeField, MoneyField, TextField } from '../../../../components/form';
import { Note } from '../../../../components/Tag';
import {
  RIDE_VIEWS,
  rideText as t,
  seatOptions,
  useDirectionOptions,
} from '../../../../features/rides';
import { useNow } from '../../../../hooks/useNow';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useCreate } from '../../../../hooks/writes';
import { FormScreen } from '../../../../layout/FormScreen';
import { replaceWith } from '../../../../services/navigation';

export default function OfferRideScreen() {
  const tomorrow = addDays(townDate(useNow()), 1);
  const form = useSchemaForm(rideInputSchema, {
    direction: 'to_city',
    departAt: toIso(townInstant(tomorrow, '08:00')),
    seatsTotal: 3,
    meetingPoint: '',
    note: '',
  });
  const [seatsTotal, fuelCost] = useWatch({
    control: form.control,
    name: ['seatsTotal', 'fuelCost'],
  });
  const offer = useCreate(rideRoutes.offer, RIDE_VIEWS);
  const publish = form.submit(async (body) => {
    const { id } = await offer.write({ body });
    replaceWith('Ride', { id });
  });
  const share =
    typeof fuelCost === 'number'
      ? `${t('perSeat', { share: formatMoney(fuelShareOf(fuelCost, seatsTotal)) })}. `
      : '';
  return (
    <FormScreen title={t('offer')} form={form} submit={{ label: t('publish'), onPress: publish }}>
      <ChipsField
        form={form}
        name="direction"
        label={t('direction')}
        options={useDirectionOptions()}
      />
      <DateTimeField form={form} name="departAt" label={t('departure')} />
      <ChipsField
        form={form}
        name="seatsTotal"
        label={t('seats')}
        options={seatOptions(RIDE_LIMITS.seats)}
      />
      <MoneyField form={form} name="fuelCost" label={t('fuelCost')} hint={share + t('fuelHint')} />
      <TextField
        form={form}
        name="meetingPoint"
        label={t('meetingPoint')}
        limit={RIDE_LIMITS.meetingPoint}
      />
      <TextField form={form} name="note" label={t('note')} limit={RIDE_LIMITS.note} multiline />
      <Note tint="info" icon={faPhone} label={t('yourPhoneShared')} />
    </FormScreen>
  );
}

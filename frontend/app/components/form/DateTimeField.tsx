import { toIso, townDate, townInstant, townTime } from '@citylife/contract/time';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { common } from '../../i18n/common';
import { IconButton } from '../Button';
import { Row } from '../Stack';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';

const USUAL_TIME = '09:00';

/** An ISO instant or null, chosen on the town's clocks. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
}: FieldProps<Values> & { optional?: boolean }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [date, time] = value ? [townDate(value), townTime(value)] : ['', ''];
  const change = (nextDate: string, nextTime: string) =>
    onChange(nextDate ? toIso(townInstant(nextDate, nextTime || USUAL_TIME)) : null);
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Row wrap>
        <View style={styles.date}>
          <ClockInput
            mode="date"
            label={`${label}, ${common('date')}`}
            value={date}
            onChange={(next) => change(next, time)}
          />
        </View>
        <View style={styles.time}>
          <ClockInput
            mode="time"
            label={`${label}, ${common('time')}`}
            value={time}
            onChange={(next) => next && change(date || townDate(Date.now()), next)}
          />
        </View>
        {optional && value ? (
          <IconButton
            icon={faXmark}
            size={16}
            colour="hint"
            label={`${label}: ${common('clear')}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, minWidth: 130 },
  time: { flexGrow: 2, minWidth: 80 },
});

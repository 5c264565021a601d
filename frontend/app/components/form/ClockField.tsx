import { useController, type FieldValues } from 'react-hook-form';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';

/** A date (YYYY-MM-DD) or a time of day (HH:mm), on the town's clocks. */
export function ClockField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode,
}: FieldProps<Values> & { mode: 'date' | 'time' }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ClockInput mode={mode} label={label} value={field.value ?? ''} onChange={field.onChange} />
    </Field>
  );
}

import { useController, type FieldValues } from 'react-hook-form';
import { Chips } from '../../components/Chips';
import type { FieldProps } from '../../components/form';

/** Chips that fill in the text field of the same name with one tap. */
export function Suggestions<Values extends FieldValues>({
  form,
  name,
  label,
  texts,
}: FieldProps<Values> & { texts: string[] }) {
  const { field } = useController({ control: form.control, name });
  if (texts.length === 0) return null;
  const options = texts.map((text) => ({ value: text, label: text }));
  return (
    <Chips<string> label={label} options={options} value={field.value} onChange={field.onChange} />
  );
}

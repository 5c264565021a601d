import { formatAmount, parseMoney } from '@citylife/contract/money';
import { commonRefusals, refusalOf } from '@citylife/contract/refusals';
import { useState, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colours } from '../../../constants/theme';
import { refusalText } from '../../i18n/refusals';
import { Field, fieldStyles, type FieldProps } from './Field';

interface Extras extends Omit<TextInputProps, 'value' | 'onChangeText' | 'maxLength'> {
  /** Shows a counter. Longer text is not cut off: it is refused, so a paste loses nothing. */
  limit?: number;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
}

interface BoxProps extends Extras {
  label: string;
  hint?: string;
  error?: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

/** A labelled input that belongs to no form. */
export function TextBox({ label, hint, error, limit, hideLabel, style, ...input }: BoxProps) {
  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      counter={limit ? `${input.value.length}/${limit}` : undefined}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.hint}
        style={[
          fieldStyles.box,
          fieldStyles.text,
          input.multiline && styles.multiline,
          error ? fieldStyles.wrong : null,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FieldProps<Values> & Extras) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextBox
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface Notation {
  parse(text: string): number | null;
  format(value: number): string;
  /** What to say of text that does not parse. */
  complaint(): string;
}

/** Its value is a number; null while it is empty; and the text itself while that does not parse. */
function ParsedField<Values extends FieldValues>({
  form,
  name,
  parse,
  format,
  complaint,
  ...props
}: FieldProps<Values> & Extras & Notation) {
  const {
    field: { ref, onChange, ...field },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const value = (field.value ?? null) as number | string | null;
  const valueOf = (text: string) => (text.trim() === '' ? null : (parse(text) ?? text));
  const [typed, setTyped] = useState<string>();
  const shown =
    typed !== undefined && valueOf(typed) === value
      ? typed
      : typeof value === 'number'
        ? format(value)
        : (value ?? '');
  function change(text: string) {
    setTyped(text);
    onChange(valueOf(text));
  }
  return (
    <TextBox
      ref={ref}
      value={shown}
      onChangeText={change}
      error={error && (typeof value === 'string' ? complaint() : error.message)}
      {...props}
    />
  );
}

/** Typed in lira, held in kuruş. */
export const MoneyField = <Values extends FieldValues>(props: FieldProps<Values> & Extras) => (
  <ParsedField
    inputMode="decimal"
    parse={parseMoney}
    format={formatAmount}
    complaint={() => refusalText(refusalOf(commonRefusals.bad_money))}
    {...props}
  />
);

const parseWhole = (text: string) =>
  /^(\d+|\d{1,3}([. ]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;

/** A whole number, with or without thousands marks. */
export const NumberField = <Values extends FieldValues>(props: FieldProps<Values> & Extras) => (
  <ParsedField
    inputMode="numeric"
    parse={parseWhole}
    format={String}
    complaint={() => refusalText(refusalOf(commonRefusals.invalid))}
    {...props}
  />
);

const styles = StyleSheet.create({ multiline: { minHeight: 110, textAlignVertical: 'top' } });

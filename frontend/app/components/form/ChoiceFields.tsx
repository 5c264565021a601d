import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { common } from '../../i18n/common';
import { Chips, type Option } from '../Chips';
import { Icon } from '../Icon';
import { OptionSheet } from '../OptionSheet';
import { CheckRow, SwitchRow } from '../Rows';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, fieldStyles, type FieldProps } from './Field';

type Choice = string | number | null;

interface ChoiceProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<Choice>[];
}

/** One of a few, all in view. If `optional`, a tap on the chosen one clears it. */
export function ChipsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  optional,
}: ChoiceProps<Values> & { optional?: boolean }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Chips<Choice>
        label={label}
        options={options}
        value={value}
        onChange={(next) => onChange(optional && next === value ? null : next)}
      />
    </Field>
  );
}

/** One of many, or with `multiple` a list of them, chosen in a sheet. */
export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  multiple,
}: ChoiceProps<Values> & { multiple?: boolean }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const chosen: Choice[] = multiple ? (value ?? []) : [value];
  const summary = options
    .filter((option) => chosen.includes(option.value))
    .map((option) => option.label)
    .join(', ');
  const toggled = (next: Choice) =>
    chosen.includes(next) ? chosen.filter((other) => other !== next) : [...chosen, next];
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Touchable
        aria-label={`${label}: ${summary || common('choose')}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, fieldStyles.picker, error && fieldStyles.wrong]}
      >
        <Text fill colour={summary ? 'text' : 'hint'}>
          {summary || common('choose')}
        </Text>
        <Icon icon={faChevronDown} size={14} colour="hint" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          chosen={chosen}
          multiple={multiple}
          onChoose={(next) => onChange(multiple ? toggled(next) : next)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** Yes or no: a switch for a setting, a box for consent. */
export function ToggleField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  as = 'switch',
}: FieldProps<Values> & { as?: 'switch' | 'box' }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const Toggle = as === 'switch' ? SwitchRow : CheckRow;
  return (
    <Field error={error?.message}>
      <Toggle label={label} detail={hint} value={Boolean(value)} onChange={onChange} />
    </Field>
  );
}

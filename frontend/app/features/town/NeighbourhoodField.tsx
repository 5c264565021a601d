import type { FieldValues } from 'react-hook-form';
import type { Option } from '../../components/Chips';
import { SelectField, type FieldProps } from '../../components/form';
import { common } from '../../i18n/common';
import { useNeighbourhoods } from './useTown';

/** `noneLabel` puts first a choice of no neighbourhood, whose value is null. */
export function useNeighbourhoodOptions(noneLabel?: string): Option<string | null>[] {
  const options = useNeighbourhoods().map(({ id, name }) => ({ value: id, label: name }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;
}

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  label?: string;
  noneLabel?: string;
  multiple?: boolean;
}

export function NeighbourhoodField<Values extends FieldValues>({
  label = common('neighbourhood'),
  noneLabel,
  ...props
}: Props<Values>) {
  return <SelectField label={label} options={useNeighbourhoodOptions(noneLabel)} {...props} />;
}

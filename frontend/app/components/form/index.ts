export { ChipsField, SelectField, ToggleField } from './ChoiceFields';
export { ClockInput } from './ClockInput';
export { DateTimeField } from './DateTimeField';
export { Field, fieldStyles, type FieldProps } from './Field';
export { isUploaded, PhotosField } from './PhotosField';
export { SubmitButton, type SubmitProps } from './SubmitButton';
export { MoneyField, NumberField, TextBox, TextField } from './TextField';

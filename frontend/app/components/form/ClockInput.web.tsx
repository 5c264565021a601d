import { colours, radius, typography } from '../../../constants/theme';
import type { ClockInputProps } from './ClockInput';

export const ClockInput = ({ mode, label, value, onChange }: ClockInputProps) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    max={mode === 'date' ? '9999-12-31' : undefined}
    onChange={(event) => onChange(event.target.value)}
    style={STYLE}
  />
);

const STYLE = {
  boxSizing: 'border-box',
  minHeight: 46,
  padding: '0 12px',
  border: `1px solid ${colours.fieldBorder}`,
  borderRadius: radius.field,
  background: colours.page,
  color: colours.text,
  font: `${typography.body.fontSize}px system-ui, sans-serif`,
} as const;

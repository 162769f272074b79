import type {ReactElement} from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & {options: readonly Value[]}): ReactElement {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

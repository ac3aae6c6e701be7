import type { ReactElement } from 'react'

interface SelectRowProps<Value extends string> {
  label: string
  value: Value
  /** The label of each value. */
  options: Record<Value, string>
  onChange: (value: Value) => void
}

export function SelectRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  )
}

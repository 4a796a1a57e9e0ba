import { useId } from 'react';

/** A labelled choice. `options` is a list of `[value, text]` pairs. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const name = useId();

  return (
    <div className="field" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([optionValue, text]) => (
          <label key={text}>
            <input
              type="radio"
              name={name}
              checked={optionValue === value}
              onChange={() => onChange(optionValue)}
            />
            {text}
          </label>
        ))}
      </div>
    </div>
  );
}

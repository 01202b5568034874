export function Segments({ label, options, value, onChange }) {
  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(option => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {option[0].toUpperCase() + option.slice(1)}
          </button>
        ))}
      </div>
    </div>
  );
}

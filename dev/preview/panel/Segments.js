export function Segments({ label, options, value, onChange }) {
  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(option => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {String(option).replace(/^./, letter => letter.toUpperCase())}
          </button>
        ))}
      </div>
    </div>
  );
}

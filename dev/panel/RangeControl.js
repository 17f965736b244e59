export default function RangeControl({ label, unit, min, max, value, onChange }) {
  return (
    <label>
      <span>{`${label} ${Math.round(value)}${unit}`}</span>
      <input
        type="range"
        aria-label={label}
        min={min}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

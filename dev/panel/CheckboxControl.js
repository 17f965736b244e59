export default function CheckboxControl({ label, isChecked, onChange }) {
  return (
    <label>
      <span>{label}</span>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

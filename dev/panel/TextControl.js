/** Reports its text when the user presses Enter. */
export default function TextControl({ label, placeholder, onSubmit }) {
  function handleKeyDown(event) {
    if (event.key === 'Enter') onSubmit(event.target.value);
  }
  return (
    <label>
      <span>{label}</span>
      <input type="text" placeholder={placeholder} onKeyDown={handleKeyDown} />
    </label>
  );
}

export function Checkbox({ label, onChange }: { label: string; onChange(isOn: boolean): void }) {
  return (
    <label>
      <input type="checkbox" onChange={event => onChange(event.target.checked)} /> {label}
    </label>
  );
}

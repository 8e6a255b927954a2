import { useState, type ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** One button per entry of `actions`, labeled with its key. Shows the error of a rejected action. */
export function ButtonRow({ actions }: { actions: Record<string, () => Promise<void>> }) {
  const [errorText, setErrorText] = useState<string | null>(null);

  function handleClick(runAction: () => Promise<void>) {
    setErrorText(null);
    runAction().catch(error => setErrorText(String(error)));
  }

  return (
    <div className="button-row">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} className="button" onClick={() => handleClick(runAction)}>
          {label}
        </button>
      ))}
      {errorText && <output className="caption">{errorText}</output>}
    </div>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

function splitDate(date) {
  return { date: lightFormat(date, 'yyyy-MM-dd'), time: lightFormat(date, 'HH:mm') };
}

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  function confirmValue(event) {
    event.preventDefault();
    const { date, time } = { ...splitDate(value), [mode]: new FormData(event.target).get(mode) };
    onConfirm(parseISO(`${date}T${time}`));
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      className="date-picker"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      onClose={onDismiss}
    >
      <form onSubmit={confirmValue}>
        <input
          type={mode}
          name={mode}
          aria-label={`Picked ${mode}`}
          defaultValue={splitDate(value)[mode]}
          min={minimumDate && splitDate(minimumDate)[mode]}
          required
        />
        <button type="button" onClick={onDismiss}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>,
    document.body,
  );
}

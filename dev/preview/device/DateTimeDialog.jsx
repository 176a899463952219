import { format } from 'date-fns/format';
import { createPortal } from 'react-dom';
import { Button } from '../Button.jsx';

const formatDate = date => format(date, 'yyyy-MM-dd');
const formatTime = date => format(date, 'HH:mm');

function showModal(dialog) {
  dialog?.showModal();
}

/** Like Android's picker, it applies minimumDate and maximumDate only in date mode. */
export function DateTimeDialog({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const isDateMode = mode === 'date';
  const initialParts = { date: formatDate(value), time: formatTime(value) };

  function handleSubmit(event) {
    event.preventDefault();
    const { date, time } = { ...initialParts, ...Object.fromEntries(new FormData(event.target)) };
    onConfirm(new Date(`${date}T${time}`));
  }

  // React bubbles a portal's clicks to its parent components, which may be pressable.
  return createPortal(
    <dialog
      ref={showModal}
      className="system-dialog"
      aria-label="Date and time picker"
      onCancel={() => onCancel()}
      onClick={event => event.stopPropagation()}
    >
      <form onSubmit={handleSubmit}>
        <label className="title" htmlFor="picker-input">
          {isDateMode ? 'Select date' : 'Select time'}
        </label>
        <input
          key={mode}
          id="picker-input"
          className="input"
          name={mode}
          type={mode}
          required
          defaultValue={initialParts[mode]}
          min={isDateMode && minimumDate ? formatDate(minimumDate) : undefined}
          max={isDateMode && maximumDate ? formatDate(maximumDate) : undefined}
        />
        <div className="actions">
          <Button label="Cancel" onClick={() => onCancel()} />
          <Button label="OK" type="submit" isPrimary />
        </div>
      </form>
    </dialog>,
    document.body,
  );
}

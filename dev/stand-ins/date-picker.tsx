import type { DatePickerProps } from '@/platform/services';
import { Overlay } from '../page/overlay';

export function DatePicker({ day, onPick, onDismiss }: DatePickerProps) {
  return (
    <Overlay role="dialog" title="Choose a date" onDismiss={onDismiss}>
      <form action={(form) => onPick(String(form.get('day')))}>
        <input
          type="date"
          name="day"
          aria-label="Day"
          defaultValue={day}
          max="9999-12-31"
          required
        />
        <div className="actions">
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button className="primary">Done</button>
        </div>
      </form>
    </Overlay>
  );
}

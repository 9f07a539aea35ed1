import type { Dialogs } from '@/platform/services';
import { Overlay, present } from '../page/overlay';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
    present<boolean>((answer) => (
      <Overlay role="alertdialog" title={title} onDismiss={() => answer(false)}>
        <p>{message}</p>
        <div className="actions">
          <button onClick={() => answer(false)}>{cancelLabel}</button>
          <button className={destructive ? 'danger' : 'primary'} onClick={() => answer(true)}>
            {confirmLabel}
          </button>
        </div>
      </Overlay>
    )),

  alert: (title, message) =>
    present((close) => (
      <Overlay role="alertdialog" title={title} onDismiss={close}>
        <p>{message}</p>
        <div className="actions">
          <button className="primary" onClick={() => close()}>
            OK
          </button>
        </div>
      </Overlay>
    )),
};

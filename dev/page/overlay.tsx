import { useId, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import './overlay.css';

interface OverlayProps {
  title: string;
  /** An alert stands in the middle of the screen, a dialog rises from the bottom. */
  role: 'alertdialog' | 'dialog';
  onDismiss?: () => void;
  children: ReactNode;
}

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** What the phone's system would draw above the app. */
export function Overlay({ title, role, onDismiss, children }: OverlayProps) {
  const titleId = useId();
  return createPortal(
    <dialog
      ref={showModal}
      role={role}
      aria-labelledby={titleId}
      className="screen overlay"
      onCancel={onDismiss}
    >
      <div className="card">
        <h2 id={titleId} tabIndex={-1}>
          {title}
        </h2>
        {children}
      </div>
    </dialog>,
    document.body,
  );
}

/** Shows an overlay until it gives its answer. */
export function present<Answer = void>(render: (answer: (value: Answer) => void) => ReactNode) {
  const root = createRoot(document.createElement('div'));
  return new Promise<Answer>((resolve) => root.render(render(resolve))).finally(() =>
    root.unmount(),
  );
}

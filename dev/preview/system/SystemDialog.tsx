import {type ReactNode, useId} from 'react';
import {createPortal} from 'react-dom';

import type {Prompt} from './systemUiStore';

interface SystemDialogProps extends Omit<Prompt, 'message'> {
  children: ReactNode;
  onAnswer(isAccepted: boolean): void;
}

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** A modal alert in the style of the operating system. */
export function SystemDialog({
  title,
  declineLabel,
  acceptLabel,
  children,
  onAnswer,
}: SystemDialogProps) {
  const titleId = useId();
  return createPortal(
    <dialog
      ref={showModal}
      className="system-dialog"
      aria-labelledby={titleId}
      onCancel={() => onAnswer(false)}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onAnswer(true);
        }}>
        <h2 id={titleId}>{title}</h2>
        {children}
        <div className="system-dialog-actions">
          <button type="button" onClick={() => onAnswer(false)}>
            {declineLabel}
          </button>
          <button type="submit">{acceptLabel}</button>
        </div>
      </form>
    </dialog>,
    document.body,
  );
}

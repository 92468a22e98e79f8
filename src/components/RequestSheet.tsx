import {useState, type ReactNode} from 'react';

import {describeError} from '../api/errors';
import {Banner} from './Banner';
import {ConfirmSheet} from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Sends the request. If it rejects, the sheet stays open and says why. */
  onConfirm(): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** Confirms an action that needs the server. It is displayed for as long as it is mounted. */
export function RequestSheet({
  onConfirm,
  onClose,
  children,
  ...sheetProps
}: Props) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendRequest() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsPending(false);
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      isLoading={isPending}
      onConfirm={sendRequest}
      // A request that was sent cannot be cancelled, so its outcome must be shown.
      onCancel={() => !isPending && onClose()}>
      {children}
      {errorMessage && (
        <Banner icon="alert-circle" color="danger" message={errorMessage} />
      )}
    </ConfirmSheet>
  );
}

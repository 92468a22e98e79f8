import {useState} from 'react';

import type {TimePickerProps} from '../../../src/services/types';
import {SystemDialog} from './SystemDialog';

export function TimePicker({
  label,
  value,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const [time, setTime] = useState(value);
  return (
    <SystemDialog
      title={label}
      declineLabel="Cancel"
      acceptLabel="Done"
      onAnswer={isAccepted => (isAccepted ? onConfirm(time) : onCancel())}>
      <input
        type="time"
        aria-label="Time"
        required
        value={time}
        onChange={event => setTime(event.target.value)}
      />
    </SystemDialog>
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Platform} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import type {TimePickerProps} from '../types';

/** In a local zone, Hermes and the native picker can disagree on the offset of a past date. */
const TIME_ZONE = 'UTC';

function parseTime(value: string): Date {
  return new Date(`2001-01-01T${value}:00Z`);
}

function serializeTime(time: Date): string {
  return time.toISOString().slice(11, 16);
}

/** Android's picker is a dialog with its own buttons. */
function TimeDialog({value, is24Hour, onConfirm, onCancel}: TimePickerProps) {
  // The library opens the dialog again, at `value`, whenever a handler changes identity.
  const [handlers] = useState(() => ({
    onValueChange: (_event: unknown, time: Date) =>
      onConfirm(serializeTime(time)),
    onDismiss: onCancel,
  }));
  return (
    <DateTimePicker
      mode="time"
      timeZoneName={TIME_ZONE}
      value={parseTime(value)}
      is24Hour={is24Hour}
      {...handlers}
    />
  );
}

/** iOS's picker is an inline wheel, which follows the system's 12- or 24-hour setting. */
function TimeSheet({label, value, onConfirm, onCancel}: TimePickerProps) {
  const [time, setTime] = useState(() => parseTime(value));
  return (
    <Sheet
      isVisible
      title={label}
      onClose={onCancel}
      footer={
        <Button label="Done" onPress={() => onConfirm(serializeTime(time))} />
      }>
      <DateTimePicker
        mode="time"
        timeZoneName={TIME_ZONE}
        display="spinner"
        accessibilityLabel={label}
        value={time}
        onValueChange={(_event, selectedTime) => setTime(selectedTime)}
      />
    </Sheet>
  );
}

export const TimePicker = Platform.OS === 'ios' ? TimeSheet : TimeDialog;

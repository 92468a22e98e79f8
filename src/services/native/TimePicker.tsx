import DateTimePicker from '@react-native-community/datetimepicker';
import {format, parse} from 'date-fns';
import {useState} from 'react';
import {Platform} from 'react-native';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import type {TimePickerProps} from '../types';

const TIME_FORMAT = 'HH:mm';
/** A day without a daylight-saving change, on which every time exists. */
const REFERENCE_DATE = new Date(2001, 0, 1);

function parseTime(value: string): Date {
  return parse(value, TIME_FORMAT, REFERENCE_DATE);
}

/** Android's picker is a dialog with its own buttons. */
function TimeDialog({value, is24Hour, onConfirm, onCancel}: TimePickerProps) {
  // The library opens the dialog again, at `value`, whenever a handler changes identity.
  const [handlers] = useState(() => ({
    onValueChange: (_event: unknown, time: Date) =>
      onConfirm(format(time, TIME_FORMAT)),
    onDismiss: onCancel,
  }));
  return (
    <DateTimePicker
      mode="time"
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
        <Button
          label="Done"
          onPress={() => onConfirm(format(time, TIME_FORMAT))}
        />
      }>
      <DateTimePicker
        mode="time"
        display="spinner"
        accessibilityLabel={label}
        value={time}
        onValueChange={(_event, selectedTime) => setTime(selectedTime)}
      />
    </Sheet>
  );
}

export const TimePicker = Platform.OS === 'ios' ? TimeSheet : TimeDialog;

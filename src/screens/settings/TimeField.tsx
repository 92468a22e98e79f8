import {useState} from 'react';
import {Pressable} from 'react-native';

import {Text} from '../../components/Text';
import {useServices} from '../../services/ServicesContext';
import {formatLocalTime} from '../../utils/dates';

interface Props {
  /** Names the field for screen readers and titles the picker. */
  label: string;
  /** The short text beside the time. */
  prefix?: string;
  /** `HH:mm`. */
  value: string;
  onChange(value: string): void;
  className?: string;
}

/** Shows a time in the phone's 12- or 24-hour format and opens the time picker. */
export function TimeField({
  label,
  prefix,
  value,
  onChange,
  className = '',
}: Props) {
  const {TimePicker, device} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const is24Hour = device.uses24HourClock();
  const time = formatLocalTime(value, is24Hour);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${time}`}
        onPress={() => setIsPickerOpen(true)}
        className={`min-h-[46px] flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-xl border border-border bg-surface-raised px-3.5 py-1.5 active:opacity-70 ${className}`}>
        {prefix ? <Text color="foregroundSecondary">{prefix}</Text> : null}
        <Text variant="bodyStrong">{time}</Text>
      </Pressable>
      {isPickerOpen && (
        <TimePicker
          label={label}
          value={value}
          is24Hour={is24Hour}
          onConfirm={newValue => {
            setIsPickerOpen(false);
            onChange(newValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

import {useState} from 'react';
import {View} from 'react-native';

import {updatePreferences} from '../../../features/settings/preferences';
import {useAppDispatch} from '../../../redux/hooks';
import type {AlertPreferences} from '../../api/generated';
import {Divider} from '../../components/ListRow';
import {FieldError} from '../../components/TextField';
import {useServices} from '../../services/ServicesContext';
import {formatLocalTime} from '../../utils/dates';
import {SwitchRow} from './SwitchRow';
import {TimeField} from './TimeField';

export function QuietHours({preferences}: {preferences: AlertPreferences}) {
  const dispatch = useAppDispatch();
  const {device} = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {quietEnabled, quietStart, quietEnd} = preferences;
  const endTime = formatLocalTime(quietEnd, device.uses24HourClock());

  const saveChanges = (changes: Partial<AlertPreferences>) =>
    setErrorMessage(dispatch(updatePreferences(changes)));

  return (
    <>
      <SwitchRow
        icon="weather-night"
        title="Quiet hours"
        subtitle={
          quietEnabled
            ? `Alerts wait until ${endTime}`
            : 'Hold alerts overnight'
        }
        isOn={quietEnabled}
        onChange={isOn => saveChanges({quietEnabled: isOn})}
      />
      {quietEnabled && (
        <>
          <Divider />
          <View className="py-2.5">
            <View className="flex-row gap-2.5">
              <TimeField
                label="Quiet from"
                prefix="From"
                value={quietStart}
                onChange={time => saveChanges({quietStart: time})}
                className="flex-1"
              />
              <TimeField
                label="Quiet until"
                prefix="Until"
                value={quietEnd}
                onChange={time => saveChanges({quietEnd: time})}
                className="flex-1"
              />
            </View>
            {errorMessage && <FieldError message={errorMessage} />}
          </View>
        </>
      )}
    </>
  );
}

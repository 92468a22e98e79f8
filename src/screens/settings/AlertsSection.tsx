import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';

import {
  selectAlertSettings,
  updatePreferences,
} from '../../../features/settings/preferences';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {AlertPreferences} from '../../api/generated';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {Divider, ListRow} from '../../components/ListRow';
import {SectionLabel} from '../../components/SectionLabel';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../services/ServicesContext';
import {formatWeekdayDate} from '../../utils/dates';
import {QuietHours} from './QuietHours';
import {SegmentedControl} from './SegmentedControl';
import {SwitchRow} from './SwitchRow';
import {TimeField} from './TimeField';
import {UnsyncedSettingsBanner} from './WriteBanners';

const MODE_OPTIONS = [
  {value: 'realtime', label: 'Real-time'},
  {value: 'daily', label: 'Daily digest'},
] as const;

const DIGEST_ROWS = {
  daily: {title: 'Daily digest', schedule: 'Every day'},
  monthly: {title: 'Monthly digest', schedule: 'On the 1st'},
};

const HEADS_UP_ROW = {
  icon: 'calendar-star',
  title: 'Pre-opening heads-up',
  subtitle: 'Hear before opening day',
} as const;

interface LockedRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

function LockedRow(props: LockedRowProps) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${props.title}, needs Pro`}
      onPress={() => navigation.navigate('Plans')}
      className="active:opacity-60">
      <ListRow
        {...props}
        iconColor="foregroundSecondary"
        trailing={<Badge icon="lock" label="Pro" />}
      />
    </Pressable>
  );
}

function TimeZoneNote({timezone}: {timezone: string}) {
  const {device} = useServices();
  const zoneName = timezone.replace(/_/g, ' ');
  return (
    <Text variant="detail" color="foregroundSecondary" className="mt-2 px-1">
      {timezone === device.getTimeZone()
        ? `Time zone: ${zoneName}`
        : `Time zone: ${zoneName}, set by the device whose zone changed last`}
    </Text>
  );
}

export function AlertsSection() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const {preferences, effectiveMode, nextDigestAt, timezone} =
    useAppSelector(selectAlertSettings);
  const isLocked = effectiveMode === 'monthly';

  const saveChanges = (changes: Partial<AlertPreferences>) =>
    dispatch(updatePreferences(changes));

  return (
    <>
      <SectionLabel className="mb-2 mt-4 px-1">Alerts</SectionLabel>
      <Card className="px-3.5">
        {!isLocked && (
          <View className="pb-1.5 pt-3.5">
            <SegmentedControl
              label="Delivery"
              options={MODE_OPTIONS}
              value={preferences.mode}
              onChange={mode => saveChanges({mode})}
            />
          </View>
        )}
        {effectiveMode !== 'realtime' && (
          <>
            <ListRow
              icon="newspaper-variant-outline"
              title={DIGEST_ROWS[effectiveMode].title}
              subtitle={
                nextDigestAt
                  ? `Next on ${formatWeekdayDate(nextDigestAt, now)}`
                  : DIGEST_ROWS[effectiveMode].schedule
              }
              trailing={
                <TimeField
                  label="Digest time"
                  value={preferences.digestTime}
                  onChange={digestTime => saveChanges({digestTime})}
                  className="shrink"
                />
              }
            />
            <Divider />
          </>
        )}
        {isLocked ? (
          <>
            <LockedRow
              icon="lightning-bolt"
              title="Real-time alerts"
              subtitle="Or a daily digest"
            />
            <Divider />
            <LockedRow {...HEADS_UP_ROW} />
          </>
        ) : (
          <SwitchRow
            {...HEADS_UP_ROW}
            isOn={preferences.preopening}
            onChange={preopening => saveChanges({preopening})}
          />
        )}
        <Divider />
        <QuietHours preferences={preferences} />
      </Card>
      <UnsyncedSettingsBanner />
      {timezone && <TimeZoneNote timezone={timezone} />}
    </>
  );
}

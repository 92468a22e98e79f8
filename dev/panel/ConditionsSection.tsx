import type {PermissionStatus} from '../../src/services/types';
import type {PermissionName} from '../conditions';
import {Choice, ControlRow, Section, Toggle} from './controls';
import type {SectionProps} from './types';

const PERMISSIONS: {name: PermissionName; label: string}[] = [
  {name: 'notifications', label: 'Notification permission'},
  {name: 'location', label: 'Location permission'},
];

const PERMISSION_OPTIONS: {value: PermissionStatus; label: string}[] = [
  {value: 'undetermined', label: 'Ask'},
  {value: 'granted', label: 'Granted'},
  {value: 'blocked', label: 'Denied'},
];

export function ConditionsSection({device, conditions, status}: SectionProps) {
  return (
    <Section title="Failures and permissions">
      <ControlRow>
        <Toggle
          label="Offline"
          icon="cloud-off-outline"
          isOn={conditions.isOffline}
          onChange={isOffline => device.conditions.update({isOffline})}
        />
        <Toggle
          label="Fail Overpass"
          icon="map-marker-off"
          isOn={status.failures.overpass}
          onChange={overpass => device.server.setFailures({overpass})}
        />
        <Toggle
          label="Fail search"
          icon="magnify-close"
          isOn={status.failures.search}
          onChange={search => device.server.setFailures({search})}
        />
      </ControlRow>
      {PERMISSIONS.map(({name, label}) => (
        <Choice
          key={name}
          label={label}
          options={PERMISSION_OPTIONS}
          value={conditions.permissions[name] ?? 'undetermined'}
          onChange={value =>
            device.conditions.setPermissions({
              [name]: value === 'undetermined' ? undefined : value,
            })
          }
        />
      ))}
    </Section>
  );
}

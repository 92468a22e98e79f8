import {useState} from 'react';

import {removeDevice, selectDevices} from '../../../features/devices/devices';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {DeviceView} from '../../api/generated';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ListGroup, ListRow} from '../../components/ListRow';
import {RequestSheet} from '../../components/RequestSheet';
import {SectionLabel} from '../../components/SectionLabel';
import {useToast} from '../../components/Toast';
import {useNow} from '../../hooks/useNow';
import {formatRelativeTime} from '../../utils/dates';

const TABLET_LABEL_PATTERN = /\b(ipad|pad|tab|tablet)\b/i;

export function LinkedDevices() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const now = useNow();
  const devices = useAppSelector(selectDevices);
  const [deviceToRemove, setDeviceToRemove] = useState<DeviceView | null>(null);

  async function confirmRemoval({id, label}: DeviceView) {
    await dispatch(removeDevice(id));
    showToast({message: `${label} removed. You have a new sync code.`});
  }

  if (devices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>Linked devices</SectionLabel>
      <ListGroup>
        {devices.map(device => (
          <ListRow
            key={device.id}
            icon={
              TABLET_LABEL_PATTERN.test(device.label) ? 'tablet' : 'cellphone'
            }
            title={device.label}
            subtitle={
              device.isCurrent
                ? 'Active now'
                : `Seen ${formatRelativeTime(device.lastSeenAt, now)}`
            }
            trailing={
              device.isCurrent ? (
                <Badge label="This one" />
              ) : (
                <Button
                  label="Remove"
                  accessibilityLabel={`Remove ${device.label}`}
                  variant="dangerText"
                  onPress={() => setDeviceToRemove(device)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      {deviceToRemove && (
        <RequestSheet
          title={`Remove ${deviceToRemove.label}?`}
          message="It will lose your areas and stop getting alerts. Your sync code will change, so replace any copy you've kept. Your other devices stay linked."
          confirmLabel="Remove device"
          isDestructive
          onConfirm={() => confirmRemoval(deviceToRemove)}
          onClose={() => setDeviceToRemove(null)}
        />
      )}
    </>
  );
}

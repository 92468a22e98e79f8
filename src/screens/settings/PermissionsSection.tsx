import {useSendTestPushMutation} from '../../../features/alerts/pushesApi';
import {describeError} from '../../api/errors';
import {ListGroup, ListRow} from '../../components/ListRow';
import {SectionLabel} from '../../components/SectionLabel';
import {Spinner} from '../../components/Spinner';
import {useToast} from '../../components/Toast';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../services/ServicesContext';

function TestNotificationRow() {
  const showToast = useToast();
  const {status, action} = usePermission('notifications');
  const [sendTestPush, {isLoading}] = useSendTestPushMutation();

  async function sendTestNotification() {
    if (status !== 'granted') {
      showToast({
        message: 'Turn on notifications first.',
        isError: true,
        action,
      });
      return;
    }
    const {error} = await sendTestPush();
    showToast(
      error
        ? {message: describeError(error), isError: true}
        : {message: 'Test notification sent'},
    );
  }

  return (
    <ListRow
      icon="bell-ring-outline"
      title="Send a test notification"
      trailing={isLoading && <Spinner label="Sending" />}
      isDisabled={isLoading}
      onPress={sendTestNotification}
    />
  );
}

function LocationRow() {
  const {links} = useServices();
  const {status, action} = usePermission('location');
  const isGranted = status === 'granted';
  return (
    <ListRow
      icon="navigation-variant-outline"
      title="Distance from you"
      subtitle="Your location stays here"
      value={isGranted ? 'On' : 'Off'}
      // Only the system settings can take a permission back.
      onPress={isGranted ? links.openSettings : action.onPress}
    />
  );
}

export function PermissionsSection() {
  return (
    <>
      <SectionLabel>This device</SectionLabel>
      <ListGroup>
        <TestNotificationRow />
        <LocationRow />
      </ListGroup>
    </>
  );
}

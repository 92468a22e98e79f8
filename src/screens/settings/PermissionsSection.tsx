import {useSendTestPushMutation} from '../../../features/alerts/pushesApi';
import {enablePermission} from '../../../features/permissions/permissions';
import {selectPermission} from '../../../features/permissions/permissionsSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {describeError} from '../../api/errors';
import {ListGroup, ListRow} from '../../components/ListRow';
import {SectionLabel} from '../../components/SectionLabel';
import {Spinner} from '../../components/Spinner';
import {useToast} from '../../components/Toast';
import {useServices} from '../../services/ServicesContext';

function TestNotificationRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const permission = useAppSelector(state =>
    selectPermission(state, 'notifications'),
  );
  const [sendTestPush, {isLoading}] = useSendTestPushMutation();

  async function sendTestNotification() {
    if (permission !== 'granted') {
      showToast({
        message: 'Turn on notifications first.',
        isError: true,
        action: {
          label: 'Turn on',
          onPress: () => dispatch(enablePermission('notifications')),
        },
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
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const isGranted = useAppSelector(
    state => selectPermission(state, 'location') === 'granted',
  );
  return (
    <ListRow
      icon="navigation-variant-outline"
      title="Distance from you"
      subtitle="Your location stays here"
      value={isGranted ? 'On' : 'Off'}
      // Only the system settings can take a permission back.
      onPress={() =>
        isGranted
          ? links.openSettings()
          : dispatch(enablePermission('location'))
      }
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

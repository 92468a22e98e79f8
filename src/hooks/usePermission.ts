import {enablePermission} from '../../features/permissions/permissions';
import {
  type PermissionName,
  selectPermission,
} from '../../features/permissions/permissionsSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useToast} from '../components/Toast';

const SETTINGS_LABEL = 'Open settings';
const BLOCKED_MESSAGES = {
  notifications: "Notifications are blocked in your phone's settings.",
  location: "Location is blocked in your phone's settings.",
};

/** Returns the status of a permission, and the button that turns it on. */
export function usePermission(name: PermissionName) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const status = useAppSelector(state => selectPermission(state, name));
  const isBlocked = status === 'blocked';

  async function requestPermission() {
    const result = await dispatch(enablePermission(name));
    // Android can refuse without a prompt, which would look like a dead button.
    if (result === 'blocked' && !isBlocked) {
      showToast({
        message: BLOCKED_MESSAGES[name],
        isError: true,
        action: {
          label: SETTINGS_LABEL,
          onPress: () => dispatch(enablePermission(name)),
        },
      });
    }
  }

  return {
    status,
    action: {
      label: isBlocked ? SETTINGS_LABEL : 'Turn on',
      onPress: requestPermission,
    },
  };
}

import {useState} from 'react';

import {
  enablePermission,
  refreshPosition,
} from '../../../../features/permissions/permissions';
import {selectPermission} from '../../../../features/permissions/permissionsSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {IconButton} from '../../../components/IconButton';
import type {Coordinates} from '../../../components/map/types';
import {ConfirmSheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';

const EXPLANATION =
  'Awning uses it to move the pin and show distances. It stays on this phone; only the areas you save are sent.';

interface Props {
  onLocate(position: Coordinates): void;
}

/** Explains the location permission before the system asks for it. */
export function LocateButton({onLocate}: Props) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const permission = useAppSelector(state =>
    selectPermission(state, 'location'),
  );
  const [isExplaining, setIsExplaining] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const isBlocked = permission === 'blocked';

  const locateUser = async () => {
    setIsLocating(true);
    const position = await dispatch(refreshPosition());
    setIsLocating(false);
    if (position) {
      onLocate(position);
    } else {
      showToast({
        message: "We can't get your location. Search or drag the pin instead.",
        isError: true,
      });
    }
  };

  const enableLocation = async () => {
    setIsExplaining(false);
    const status = await dispatch(enablePermission('location'));
    const hasOpenedSettings = isBlocked && status === 'blocked';
    if (!hasOpenedSettings) {
      await locateUser();
    }
  };

  return (
    <>
      <IconButton
        icon={
          isBlocked || permission === 'denied'
            ? 'crosshairs-off'
            : 'crosshairs-gps'
        }
        label="Use my location"
        isLoading={isLocating}
        onPress={
          permission === 'granted' ? locateUser : () => setIsExplaining(true)
        }
      />
      <ConfirmSheet
        isVisible={isExplaining}
        title={isBlocked ? 'Location is turned off' : 'Use your location?'}
        message={EXPLANATION}
        confirmLabel={isBlocked ? 'Open settings' : 'Continue'}
        cancelLabel="Not now"
        onConfirm={enableLocation}
        onCancel={() => setIsExplaining(false)}
      />
    </>
  );
}

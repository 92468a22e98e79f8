import {useState} from 'react';
import {View} from 'react-native';

import {enablePermission} from '../../../features/permissions/permissions';
import {
  selectPermission,
  type PermissionName,
} from '../../../features/permissions/permissionsSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {RadarIllustration} from '../../components/brand/RadarIllustration';
import {Button} from '../../components/Button';
import {BottomBar} from '../../components/Screen';
import {Panel} from './Panel';
import {SymbolTile} from './SymbolTile';

const SYMBOL_SIZE = 0.24;

const CONTENT = {
  notifications: {
    requestLabel: 'Turn on notifications',
    undetermined: {
      icon: 'bell-ring',
      title: 'Never miss\nan opening',
      message:
        'We only notify you about new places in your areas. You can set quiet hours too.',
    },
    granted: {
      icon: 'bell-check',
      title: 'Notifications\nare on',
      message: 'Choose how and when they arrive in Settings.',
    },
    denied: {
      icon: 'bell-off',
      title: 'Notifications\nare off',
      message:
        'New places still appear in your feed. You can turn notifications on later in Settings.',
    },
  },
  location: {
    requestLabel: 'Use my location',
    undetermined: {
      icon: 'navigation-variant',
      title: 'Start from\nwhere you are',
      message:
        "Your location centres the map and shows how far places are. It's optional, and never leaves this device.",
    },
    granted: {
      icon: 'map-marker-check',
      title: "You're\nall set",
      message:
        'The map will open where you are, and your feed will show distances from you.',
    },
    denied: {
      icon: 'map-marker-off',
      title: 'Location\nis off',
      message:
        'Search for a street instead. Distances will be measured from the centre of each area.',
    },
  },
} as const;

interface Props {
  name: PermissionName;
  onComplete(): void;
}

/** Explains a permission, requests it on a press, and then shows the answer. */
export function PermissionStep({name, onComplete}: Props) {
  const dispatch = useAppDispatch();
  const status =
    useAppSelector(state => selectPermission(state, name)) ?? 'undetermined';
  const [isRequesting, setIsRequesting] = useState(false);
  const isDenied = status === 'denied' || status === 'blocked';
  const {icon, title, message} = CONTENT[name][isDenied ? 'denied' : status];
  const {requestLabel} = CONTENT[name];

  async function requestPermission() {
    setIsRequesting(true);
    await dispatch(enablePermission(name)).finally(() =>
      setIsRequesting(false),
    );
  }

  return (
    <>
      <Panel
        title={title}
        message={message}
        renderIllustration={size => (
          <RadarIllustration size={size}>
            <SymbolTile
              icon={icon}
              size={size * SYMBOL_SIZE}
              isMuted={isDenied}
            />
          </RadarIllustration>
        )}
      />
      <BottomBar hasBorder={false}>
        {status === 'undetermined' ? (
          <>
            <Button
              label={requestLabel}
              isLoading={isRequesting}
              onPress={requestPermission}
            />
            <Button label="Not now" variant="text" onPress={onComplete} />
          </>
        ) : (
          <Button label="Continue" onPress={onComplete} />
        )}
        {isDenied && (
          <Button
            label={status === 'blocked' ? 'Open system settings' : requestLabel}
            variant="text"
            onPress={requestPermission}
          />
        )}
        {/* Keeps Continue where the request button was. */}
        {status === 'granted' && <View className="h-11" />}
      </BottomBar>
    </>
  );
}

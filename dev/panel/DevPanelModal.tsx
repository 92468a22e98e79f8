import {Modal, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {IconButton} from '../../src/components/IconButton';
import {BottomInset, Screen} from '../../src/components/Screen';
import {Text} from '../../src/components/Text';
import type {DevDevice} from '../devDevice';
import {DevPanel} from './DevPanel';

interface Props {
  device: DevDevice;
  onClose(): void;
}

/** The dev panel over the app, for screens with no room beside it. */
export function DevPanelModal({device, onClose}: Props) {
  return (
    <Modal aria-label="Dev panel" onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen>
          <View className="flex-row items-center justify-between px-5 py-2">
            <Text role="heading" variant="heading">
              Dev panel
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <DevPanel device={device} />
          <BottomInset />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

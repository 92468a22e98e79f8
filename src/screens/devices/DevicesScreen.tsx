import {useNavigation} from '@react-navigation/native';

import {selectSyncCode} from '../../../features/devices/devices';
import {useAppSelector} from '../../../redux/hooks';
import {StackHeader} from '../../components/Header';
import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {LinkedDevices} from './LinkedDevices';
import {PendingSyncCodeCard, SyncCodeCard} from './SyncCodeCard';

export function DevicesScreen() {
  const navigation = useNavigation();
  const syncCode = useAppSelector(selectSyncCode);
  return (
    <Screen>
      <StackHeader title="Devices" />
      <ScreenScrollView>
        {syncCode ? (
          <SyncCodeCard syncCode={syncCode} />
        ) : (
          <PendingSyncCodeCard />
        )}
        <LinkedDevices />
        <ListGroup className="mt-2.5">
          <ListRow
            icon="link-variant"
            title="Join another device's set"
            onPress={() => navigation.navigate('JoinSet')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

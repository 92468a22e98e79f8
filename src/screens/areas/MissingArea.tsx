import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {SHOW_AREAS} from './navigationActions';

export function MissingArea() {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title="Area" />
      <ScreenScrollView>
        <EmptyState
          icon="map-marker-off"
          title="This area is gone"
          message="It was deleted, perhaps on another of your devices."
          action={{
            label: 'See your areas',
            onPress: () => navigation.dispatch(SHOW_AREAS),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

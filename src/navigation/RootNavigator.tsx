import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {selectIsOnboarded} from '../../features/settings/localSlice';
import {useAppSelector} from '../../redux/hooks';
import {AlertDetailScreen} from '../screens/alerts/AlertDetailScreen';
import {AlertHistoryScreen} from '../screens/alerts/AlertHistoryScreen';
import {AreaEditorScreen} from '../screens/areas/AreaEditorScreen';
import {AreaOverviewScreen} from '../screens/areas/AreaOverviewScreen';
import {DevicesScreen} from '../screens/devices/DevicesScreen';
import {JoinSetScreen} from '../screens/devices/JoinSetScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {PlaceDetailScreen} from '../screens/place/PlaceDetailScreen';
import {PlansScreen} from '../screens/plans/PlansScreen';
import {HiddenPlacesScreen} from '../screens/settings/HiddenPlacesScreen';
import {YourDataScreen} from '../screens/settings/YourDataScreen';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen draws its own header. None is a native modal, which would cover toasts. */
export function RootNavigator() {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
          <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
          <Stack.Screen
            name="AreaEditor"
            component={AreaEditorScreen}
            // From iOS 26 a rightward drag anywhere goes back, also on the map or the slider.
            options={{fullScreenGestureEnabled: false}}
          />
          <Stack.Screen name="AreaOverview" component={AreaOverviewScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="HiddenPlaces" component={HiddenPlacesScreen} />
          <Stack.Screen name="YourData" component={YourDataScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="JoinSet" component={JoinSetScreen} />
    </Stack.Navigator>
  );
}

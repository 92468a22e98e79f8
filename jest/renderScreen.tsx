import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';

import {ToastProvider} from '../src/components/Toast';
import type {RootStackParamList} from '../src/navigation/types';
import {ServicesContext} from '../src/services/ServicesContext';
import {createTestStore, type TestContext, type TestState} from './testStore';

const ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Onboarding',
  'Tabs',
  'PlaceDetail',
  'AreaEditor',
  'AreaOverview',
  'AlertHistory',
  'AlertDetail',
  'Plans',
  'Devices',
  'JoinSet',
  'YourData',
  'HiddenPlaces',
];

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

export interface ScreenOptions extends TestState {
  params?: object;
  /** Scripts the server and the services before the first render. */
  prepare?(context: TestContext): void;
}

/**
 * Renders `Screen` as the route `Subject`, above `Tabs`. Every other route is empty, and
 * `getRoute` shows where the screen navigated. Background tasks do not run.
 */
export async function renderScreen(
  Screen: ComponentType<any>,
  {params, prepare, ...state}: ScreenOptions = {},
) {
  const context = createTestStore(state);
  prepare?.(context);
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={context.services}>
        <Provider store={context.store}>
          <ToastProvider>
            <NavigationContainer
              ref={navigation}
              initialState={{
                routes: [{name: 'Tabs'}, {name: 'Subject', params}],
              }}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Subject" component={Screen} />
                {ROUTE_NAMES.map(name => (
                  <Stack.Screen
                    key={name}
                    name={name}
                    component={EmptyScreen}
                  />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  // Lets the requests that the first render started settle.
  await act(async () => {});
  return {...context, getRoute: () => navigation.getCurrentRoute()};
}

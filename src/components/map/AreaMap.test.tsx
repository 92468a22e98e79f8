import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {createEmitter} from '../../services/emitter';
import {ServicesContext} from '../../services/ServicesContext';
import {AreaMap} from './AreaMap';

const InjectedMap = ({label}) => <Text>Injected {label}</Text>;

function renderMap(Map) {
  const connectivity = createEmitter();
  const network = {onChange: connectivity.subscribe};
  render(
    <ServicesContext value={{Map, network}}>
      <AreaMap label="Map" circle={null} />
    </ServicesContext>,
  );
  return isConnected => act(() => connectivity.emit(isConnected));
}

test('shows the placeholder without a Maps key', () => {
  renderMap(null);

  expect(screen.getByRole('img', {name: 'Map'})).toBeOnTheScreen();
});

test('shows the injected map only while the device has a network', () => {
  const setIsConnected = renderMap(InjectedMap);

  setIsConnected(false);
  expect(screen.queryByText('Injected Map')).toBeNull();
  expect(screen.getByRole('img', {name: 'Map'})).toBeOnTheScreen();

  setIsConnected(true);
  expect(screen.getByText('Injected Map')).toBeOnTheScreen();
});

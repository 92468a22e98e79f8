import {screen} from '@testing-library/react-native';

import {pressButton} from '../../jest/pressButton';
import {renderScreen} from '../../jest/renderScreen';
import {Button} from '../components/Button';
import {usePermission} from './usePermission';

function LocationButton() {
  const {action} = usePermission('location');
  return <Button label="Location" onPress={action.onPress} />;
}

async function pressWithResult(status, result) {
  const {services} = await renderScreen(LocationButton, {
    permissions: {location: status},
  });
  services.location.requestPermission.mockResolvedValue(result);
  await pressButton('Location');
  return services;
}

test.each(['undetermined', 'denied'])(
  'a permission that goes from %s to blocked offers the system settings',
  async status => {
    const {links} = await pressWithResult(status, 'blocked');
    expect(links.openSettings).not.toHaveBeenCalled();

    await pressButton('Open settings');

    expect(links.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('a permission that was already blocked opens the system settings at once', async () => {
  const {links} = await pressWithResult('blocked', 'blocked');

  expect(links.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/is blocked/)).toBeNull();
});

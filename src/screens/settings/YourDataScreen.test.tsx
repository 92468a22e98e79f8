import {screen} from '@testing-library/react-native';

import {selectAreas} from '../../../features/areas/areas';
import {buildArea, buildPlanStatus} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {YourDataScreen} from './YourDataScreen';

const snapshot = {areas: [buildArea()]};

test('a confirmed deletion clears the areas and returns to the tabs', async () => {
  const {server, store, getRoute} = await renderScreen(YourDataScreen, {
    snapshot,
  });
  server.setReplies('DELETE /sync-set', '');

  await pressButton('Delete my data');
  await pressButton('Delete everything');

  expect(await screen.findByText('Your data was deleted')).toBeOnTheScreen();
  expect(selectAreas(store.getState())).toEqual([]);
  expect(getRoute()?.name).toBe('Tabs');
});

test('Cancel sends nothing', async () => {
  const {server} = await renderScreen(YourDataScreen);

  await pressButton('Delete my data');
  await pressButton('Cancel');

  expect(screen.queryByText('Delete all your data?')).toBeNull();
  expect(server.requests).toEqual([]);
});

test('offline, the sheet says why and the data stays', async () => {
  const {store} = await renderScreen(YourDataScreen, {
    snapshot,
    isOffline: true,
  });

  await pressButton('Delete my data');
  await pressButton('Delete everything');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(selectAreas(store.getState())).toHaveLength(1);
});

test('the sheet stays open while the request is pending', async () => {
  await renderScreen(YourDataScreen);
  await pressButton('Delete my data');
  await pressButton('Delete everything');

  await pressButton('Cancel');

  expect(screen.getByRole('button', {name: 'Delete everything'})).toBeBusy();
});

test('warns a subscriber that the subscription continues', async () => {
  await renderScreen(YourDataScreen, {
    snapshot: {planStatus: buildPlanStatus('pro')},
  });

  await pressButton('Delete my data');

  expect(screen.getByText(/cancel your subscription/)).toBeOnTheScreen();
});

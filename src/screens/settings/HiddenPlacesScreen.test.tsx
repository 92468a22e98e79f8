import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import type {PlaceFlagView} from '../../api/generated';
import {HiddenPlacesScreen} from './HiddenPlacesScreen';

jest.useFakeTimers();

const KILN: PlaceFlagView = {
  eventId: 1,
  name: 'Kiln',
  category: 'cafe',
  hidden: true,
  reported: false,
};

const renderFlags = (...placeFlags: PlaceFlagView[]) =>
  renderScreen(HiddenPlacesScreen, {snapshot: {placeFlags}});

test('a place that is only reported is not listed', async () => {
  await renderFlags({...KILN, hidden: false, reported: true});

  expect(screen.getByText('Nothing hidden')).toBeOnTheScreen();
});

test('an unnamed place is listed by its category', async () => {
  await renderFlags({...KILN, name: null});

  expect(screen.getByText('New cafe')).toBeOnTheScreen();
});

test('Restore removes only that place from the list', async () => {
  await renderFlags(KILN, {...KILN, eventId: 2, name: 'Petit Verre'});

  await pressButton('Restore Kiln');

  expect(screen.queryByText('Kiln')).toBeNull();
  expect(screen.getByText('Petit Verre')).toBeOnTheScreen();
});

test('Undo hides a restored place again', async () => {
  await renderFlags(KILN);
  await pressButton('Restore Kiln');

  await pressButton('Undo');

  expect(screen.getByText('Kiln')).toBeOnTheScreen();
});

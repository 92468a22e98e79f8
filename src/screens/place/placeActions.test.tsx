import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {selectPlaceFlag} from '../../../features/openings/placeFlags';
import {buildArea, buildFeedItem} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {PlaceDetailScreen} from './PlaceDetailScreen';

jest.useFakeTimers();

const TAGS = {website: 'www.kiln.example', phone: '+49 30 5550100'};

const renderPlace = (placeFlags = []) =>
  renderScreen(PlaceDetailScreen, {
    params: {eventId: 1},
    snapshot: {areas: [buildArea()], placeFlags},
    feed: {items: [buildFeedItem({place: {tags: TAGS}})]},
  });

const isHidden = store => selectPlaceFlag(store.getState(), 1).hidden;

test("Open in maps hands the place to the platform's maps app", async () => {
  const {services} = await renderPlace();

  await pressButton('Open in maps');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?ll=52.529000,13.396200&q=Kiln'
      : 'geo:52.529000,13.396200?q=52.529000,13.396200(Kiln)',
  );
});

test.each([
  ['kiln.example', 'https://www.kiln.example'],
  ['+49 30 5550100', 'tel:+49305550100'],
  ['View on OpenStreetMap', 'https://www.openstreetmap.org/node/1'],
])('the link %s opens %s', async (name, url) => {
  const {services} = await renderPlace();

  await userEvent.press(screen.getByRole('link', {name}));

  expect(services.links.openUrl).toHaveBeenCalledWith(url);
});

test('a URL that no app accepts shows an error', async () => {
  const {services} = await renderPlace();
  services.links.openUrl.mockRejectedValue(new Error('No handler'));

  await pressButton('Open in maps');

  expect(screen.getByText(/^No app on this phone/)).toBeOnTheScreen();
});

test('Share sends the name, the address and a map link', async () => {
  const {services} = await renderPlace();

  await pressButton('Share');

  expect(services.share.shareText).toHaveBeenCalledWith(
    'Kiln\nAuguststraße 21\nhttps://www.openstreetmap.org/node/1',
  );
});

describe('bookmark', () => {
  test('saves a copy and queues nothing for the server', async () => {
    const {store} = await renderPlace();

    await pressButton('Save place');

    expect(store.getState()).toMatchObject({
      savedPlaces: [{eventId: 1}],
      queue: [],
    });
  });

  test('a second press removes the copy', async () => {
    const {store} = await renderPlace();
    await pressButton('Save place');

    await pressButton('Remove from Saved');

    expect(store.getState().savedPlaces).toEqual([]);
  });
});

describe('hide', () => {
  test('hides the place and goes back', async () => {
    const {store, getRoute} = await renderPlace();

    await pressButton('Hide');

    expect(isHidden(store)).toBe(true);
    expect(getRoute().name).toBe('Tabs');
  });

  test("the toast's Undo restores it", async () => {
    const {store} = await renderPlace();
    await pressButton('Hide');

    await pressButton('Undo');

    expect(isHidden(store)).toBe(false);
  });

  test('a place hidden earlier offers Undo', async () => {
    const {store} = await renderPlace([
      {
        eventId: 1,
        name: 'Kiln',
        category: 'cafe',
        hidden: true,
        reported: false,
      },
    ]);

    await pressButton('Undo');

    expect(isHidden(store)).toBe(false);
  });
});

describe('report', () => {
  async function fillReport(note) {
    await pressButton('Report wrong');
    await userEvent.press(screen.getByRole('radio', {name: 'It has closed'}));
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
  }

  test('queues the reason and note, and marks the place reported', async () => {
    const {store} = await renderPlace();
    await fillReport('Since May');

    await pressButton('Send report');

    expect(store.getState().queue).toMatchObject([
      {operation: {type: 'reportPlace', reason: 'closed', note: 'Since May'}},
    ]);
    expect(screen.getByRole('button', {name: 'Reported'})).toBeDisabled();
  });

  test('requires a reason', async () => {
    const {store} = await renderPlace();
    await pressButton('Report wrong');

    await pressButton('Send report');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(store.getState().queue).toEqual([]);
  });

  test('refuses a note of 501 characters', async () => {
    const {store} = await renderPlace();
    await fillReport('a'.repeat(501));

    await pressButton('Send report');

    expect(
      screen.getByText('Keep the note to 500 characters.'),
    ).toBeOnTheScreen();
    expect(store.getState().queue).toEqual([]);
  });

  test('keeps the draft when the sheet is closed', async () => {
    await renderPlace();
    await fillReport('Since May');

    await pressButton('Close');
    await pressButton('Report wrong');

    expect(screen.getByDisplayValue('Since May')).toBeOnTheScreen();
  });
});

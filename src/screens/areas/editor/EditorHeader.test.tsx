import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderAreaEditor} from '../../../../jest/renderAreaEditor';
import {buildErrorReply} from '../../../../jest/ScriptedServer';

const AUGUST_STREET = {
  label: 'Auguststraße, Mitte, Berlin, 10117, Germany',
  shortLabel: 'Auguststraße, Berlin',
  lat: 52.5268,
  lon: 13.3962,
};
const TOR_STREET = {...AUGUST_STREET, shortLabel: 'Torstraße, Berlin'};

const buildReply = (...results) => ({results, requiresSubmit: false});
const getSearchBox = () =>
  screen.getByLabelText('Search for a street or place');
const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

async function renderSearch(...replies) {
  return renderAreaEditor({
    prepare: ({server}) => server.setReplies('GET /geocode', ...replies),
  });
}

async function typeSearch(text) {
  fireEvent.changeText(getSearchBox(), text);
  // The debounce first, then the batched store update that follows the reply.
  await act(() => jest.advanceTimersByTimeAsync(300));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

jest.useFakeTimers();

test('shows progress until the reply arrives', async () => {
  await renderSearch(new Promise(() => {}));

  await typeSearch('August');

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

test('lists results with the OpenStreetMap attribution', async () => {
  await renderSearch(buildReply(AUGUST_STREET));

  await typeSearch('August');

  expect(screen.getByText(AUGUST_STREET.label)).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('a result moves the pin, names the area and closes the list', async () => {
  await renderSearch(buildReply(AUGUST_STREET));
  await typeSearch('August');

  pressButton(/^Auguststraße/);

  expect(screen.getByLabelText('Pin at 52.5268, 13.3962')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(
    'Auguststraße, Berlin',
  );
  expect(screen.queryByText(AUGUST_STREET.label)).toBeNull();
});

test('a second result replaces the name that the first suggested', async () => {
  await renderSearch(buildReply(AUGUST_STREET), buildReply(TOR_STREET));
  await typeSearch('August');
  pressButton(/^Auguststraße/);

  await typeSearch('Tor');
  pressButton(/^Torstraße/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Torstraße, Berlin');
});

test('a result keeps a name that the user typed', async () => {
  await renderSearch(buildReply(AUGUST_STREET));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Home');

  await typeSearch('August');
  pressButton(/^Auguststraße/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

test('says so when nothing matches', async () => {
  await renderSearch(buildReply());

  await typeSearch('Nowhere');

  expect(screen.getByText(/^No matches/)).toBeOnTheScreen();
});

test('offers a "Search for" row when the server requires a submit', async () => {
  await renderSearch(({params}) =>
    params.submitted
      ? buildReply(AUGUST_STREET)
      : {results: [], requiresSubmit: true},
  );
  await typeSearch('August');

  pressButton(/Search for “August”/);

  expect(await screen.findByText(AUGUST_STREET.label)).toBeOnTheScreen();
});

test('a failed search points to the pin, and Retry repeats it', async () => {
  await renderSearch(
    buildErrorReply(503, 'search_unavailable'),
    buildReply(AUGUST_STREET),
  );
  await typeSearch('August');
  expect(
    screen.getByText('Search unavailable, drag the pin instead.'),
  ).toBeOnTheScreen();

  pressButton('Retry');

  expect(await screen.findByText(AUGUST_STREET.label)).toBeOnTheScreen();
});

test('typed coordinates move the pin without a request', async () => {
  const {server} = await renderSearch(buildReply());

  await typeSearch('-16.8, 179.99');
  fireEvent(getSearchBox(), 'submitEditing');

  expect(screen.getByLabelText('Pin at -16.8000, 179.9900')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

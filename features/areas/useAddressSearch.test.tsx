import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text, TextInput} from 'react-native';

import {renderScreen} from '../../jest/renderScreen';
import {buildErrorReply, type RecordedRequest} from '../../jest/ScriptedServer';
import {useAddressSearch} from './useAddressSearch';

jest.useFakeTimers();

function SearchProbe() {
  const [text, setText] = useState('');
  const {status, results, submit} = useAddressSearch(text);
  return (
    <>
      <TextInput
        aria-label="Search"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Text>{[status, ...results.map(result => result.label)].join(' ')}</Text>
    </>
  );
}

function echoQuery({params}: RecordedRequest) {
  const result = {label: params.q, shortLabel: params.q, lat: 52, lon: 13};
  return {results: [result], requiresSubmit: false};
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), text);
}

function submitSearch() {
  fireEvent(screen.getByLabelText('Search'), 'submitEditing');
}

test('fast typing sends one trimmed search in the language of the device', async () => {
  const {server} = await renderScreen(SearchProbe);
  server.setReplies('GET /geocode', echoQuery);

  ['To', 'Tor', ' Torstraße '].forEach(typeText);

  await screen.findByText('done Torstraße');
  expect(server.requests).toMatchObject([
    {params: {q: 'Torstraße'}, headers: {'Accept-Language': 'en-GB'}},
  ]);
});

test('the results of an earlier input are not shown for a later one', async () => {
  const {server} = await renderScreen(SearchProbe);
  server.setReplies('GET /geocode', echoQuery, new Promise(() => {}));
  typeText('Tor');
  await screen.findByText('done Tor');

  typeText('Weser');

  expect(await screen.findByText('searching')).toBeOnTheScreen();
});

test('a provider that forbids autocomplete answers after submit', async () => {
  const {server} = await renderScreen(SearchProbe);
  server.setReplies('GET /geocode', request =>
    request.params.submitted
      ? echoQuery(request)
      : {results: [], requiresSubmit: true},
  );
  typeText('Tor');
  await screen.findByText('requiresSubmit');

  submitSearch();

  expect(await screen.findByText('done Tor')).toBeOnTheScreen();
});

test('submit repeats a failed search', async () => {
  const {server} = await renderScreen(SearchProbe);
  server.setReplies(
    'GET /geocode',
    buildErrorReply(503, 'search_unavailable'),
    echoQuery,
  );
  typeText('Tor');
  submitSearch();
  await screen.findByText('unavailable');

  submitSearch();

  expect(await screen.findByText('done Tor')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {
  buildArea,
  buildFeedItem,
  buildFeedItems,
  getTimeBefore,
} from '../../jest/builders';
import {renderScreen, type ScreenOptions} from '../../jest/renderScreen';
import {setFeedReplies} from '../../jest/syncReplies';
import {useFeed} from './useFeed';

jest.useFakeTimers();

const CAFES = buildFeedItems(300);
const BAR = buildFeedItem({
  eventId: 999,
  debutAt: getTimeBefore({days: 9}),
  place: {category: 'bar'},
});
const FIRST_PAGE_CACHED: ScreenOptions = {
  snapshot: {areas: [buildArea()]},
  feed: {items: CAFES.slice(0, 50), nextCursor: '50'},
};

function BarCount() {
  const {entries, isLoading} = useFeed({category: 'bar'});
  return <Text>{isLoading ? 'loading' : `${entries.length} bars`}</Text>;
}

test('a filter finds a match on a page that was not loaded', async () => {
  await renderScreen(BarCount, {
    ...FIRST_PAGE_CACHED,
    prepare: ({server}) => setFeedReplies(server, [...CAFES, BAR]),
  });

  expect(await screen.findByText('1 bars')).toBeOnTheScreen();
});

test('a filter reports no match only after the last page', async () => {
  await renderScreen(BarCount, FIRST_PAGE_CACHED);

  expect(screen.getByText('loading')).toBeOnTheScreen();
});

test('offline, a filter stops after one failed page', async () => {
  const {server} = await renderScreen(BarCount, {
    ...FIRST_PAGE_CACHED,
    isOffline: true,
  });

  await screen.findByText('0 bars');
  expect(server.requests).toHaveLength(1);
});

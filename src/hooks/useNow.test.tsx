import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {syncState} from '../../features/sync/synchronize';
import {buildSyncResponse, getTimeBefore} from '../../jest/builders';
import {renderScreen} from '../../jest/renderScreen';
import {advanceTime} from '../../jest/testStore';
import {useNow} from './useNow';

jest.useFakeTimers();

function CurrentTime() {
  return <Text>{new Date(useNow()).toISOString()}</Text>;
}

test('the time advances by itself', async () => {
  const {services} = await renderScreen(CurrentTime);
  const minuteLater = getTimeBefore({minutes: -1});

  services.clock.now.mockReturnValue(Date.parse(minuteLater));
  await act(() => advanceTime(60_000));

  expect(screen.getByText(minuteLater)).toBeOnTheScreen();
});

test("the time follows a jump of the server's clock", async () => {
  const {store, server} = await renderScreen(CurrentTime);
  const serverTime = getTimeBefore({days: -14});
  server.setReplies('POST /sync', buildSyncResponse({}, {serverTime}));

  await act(() => store.dispatch(syncState()));

  expect(screen.getByText(serverTime)).toBeOnTheScreen();
});

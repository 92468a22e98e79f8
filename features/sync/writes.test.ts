import {buildPlace, getTimeBefore, HOME_ID, NOW} from '../../jest/builders';
import {createSyncingStore} from '../../jest/testStore';
import {deleteArea} from '../areas/areas';
import {setPlaceHidden} from '../openings/placeFlags';
import {syncState} from './synchronize';

const HOUR_MS = 3_600_000;

test.each([-5, 5])('a clock that is %d hours off is corrected', async hours => {
  const {store, services} = createSyncingStore();
  const deviceTime = Date.parse(NOW) + hours * HOUR_MS;
  services.clock.now.mockReturnValue(deviceTime);
  await store.dispatch(syncState());
  services.clock.now.mockReturnValue(deviceTime + 60_000);

  store.dispatch(deleteArea(HOME_ID));

  expect(store.getState().queue[0].operation.updatedAt).toBe(
    getTimeBefore({minutes: -1}),
  );
});

test('a clock that was set back never stamps a write before the last sync', () => {
  const {store, services} = createSyncingStore();
  services.clock.now.mockReturnValue(Date.parse(NOW) - HOUR_MS);

  store.dispatch(deleteArea(HOME_ID));

  expect(store.getState().queue[0].operation.updatedAt).toBe(NOW);
});

test('Undo is never stamped before the hide that it replaces', () => {
  const {store, services} = createSyncingStore();
  services.clock.now.mockReturnValueOnce(Date.parse(NOW) + HOUR_MS);
  store.dispatch(setPlaceHidden(1, buildPlace(), true));

  store.dispatch(setPlaceHidden(1, buildPlace(), false));

  expect(store.getState().queue).toMatchObject([
    {operation: {hidden: false, updatedAt: getTimeBefore({hours: -1})}},
  ]);
});

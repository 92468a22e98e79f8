import {
  buildArea,
  buildAreaFields,
  buildQueueEntry,
  HOME_ID,
} from '../../jest/builders';
import {createTestStore} from '../../jest/testStore';
import {deleteArea, saveArea, selectAreas, selectAreaUsage} from './areas';

const EDIT_OF_DELETED_AREA = buildQueueEntry(
  {type: 'updateArea', areaId: HOME_ID, area: buildAreaFields()},
  {rejection: 'area_not_found'},
);

test('a new area is listed last and counts towards the limit before it syncs', () => {
  const {store} = createTestStore({snapshot: {areas: [buildArea()]}});

  store.dispatch(saveArea(buildAreaFields({name: 'Work'})));

  expect(selectAreas(store.getState())).toMatchObject([
    {name: 'Home', isOnServer: true, write: {state: 'synced'}},
    {name: 'Work', isOnServer: false, write: {state: 'syncing'}},
  ]);
  expect(selectAreaUsage(store.getState())).toEqual({
    count: 2,
    limit: 2,
    isAtLimit: true,
  });
});

test('a deleted area disappears before it syncs', () => {
  const {store} = createTestStore({snapshot: {areas: [buildArea()]}});

  store.dispatch(deleteArea(HOME_ID));

  expect(selectAreas(store.getState())).toEqual([]);
});

test('an edit of an area deleted elsewhere stays listed, but does not count', () => {
  const {store} = createTestStore({queue: [EDIT_OF_DELETED_AREA]});

  expect(selectAreas(store.getState())).toMatchObject([
    {write: {message: 'This area was deleted on another device.'}},
  ]);
  expect(selectAreaUsage(store.getState()).count).toBe(0);
});

test('saving an area that was deleted elsewhere creates a new one', () => {
  const {store} = createTestStore({queue: [EDIT_OF_DELETED_AREA]});

  const areaId = store.dispatch(saveArea(buildAreaFields(), HOME_ID));

  expect(areaId).not.toBe(HOME_ID);
  expect(store.getState().queue).toMatchObject([
    {operation: {type: 'createArea', areaId}},
  ]);
});

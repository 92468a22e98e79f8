import {
  buildArea,
  buildAreaFields,
  buildFeedItem,
  buildId,
  HOME_ID,
} from '../../jest/builders';
import {setFeedReplies} from '../../jest/syncReplies';
import {createSyncingStore, relaunchApp} from '../../jest/testStore';
import {deleteArea, saveArea} from '../areas/areas';
import {refreshAll} from '../sync/synchronize';
import {filterEntries, selectFeedEntries, selectSavedEntries} from './entries';
import {
  reportPlace,
  selectHiddenPlaces,
  selectPlaceFlag,
  setPlaceHidden,
} from './placeFlags';
import {placeSaved, placeUnsaved} from './savedPlacesSlice';

const WORK_ID = buildId('work');
const CAFE = buildFeedItem({eventId: 2, state: 'preopening'});
const BAR = buildFeedItem({
  eventId: 1,
  place: {name: 'Neun', category: 'bar'},
  areas: [
    {areaId: WORK_ID, distanceM: 90},
    {areaId: HOME_ID, distanceM: 410},
  ],
});

function createFeedStore() {
  const context = createSyncingStore({
    snapshot: {areas: [buildArea(), buildArea({id: WORK_ID, name: 'Work'})]},
    feed: {items: [CAFE, BAR]},
  });
  return {
    ...context,
    getEntries: () => selectFeedEntries(context.store.getState()),
  };
}

test('an entry names each of its areas', () => {
  expect(createFeedStore().getEntries()[1].areas).toMatchObject([
    {name: 'Work'},
    {name: 'Home'},
  ]);
});

test.each([
  [{areaId: WORK_ID}, [1]],
  [{category: 'cafe'}, [2]],
  [{areaId: WORK_ID, category: 'cafe'}, []],
] as const)('the filter %j matches the events %j', (filter, expected) => {
  const entries = filterEntries(createFeedStore().getEntries(), filter);

  expect(entries.map(entry => entry.eventId)).toEqual(expected);
});

test('deleting an area removes its openings, except those shared with another', () => {
  const {store, getEntries} = createFeedStore();

  store.dispatch(deleteArea(HOME_ID));

  expect(getEntries()).toMatchObject([{eventId: 1, areas: [{name: 'Work'}]}]);
});

test('an entry keeps its identity when something else changes', () => {
  const {store, getEntries} = createFeedStore();
  const [before] = getEntries();

  store.dispatch(setPlaceHidden(1, BAR.place, true));
  store.dispatch(saveArea(buildAreaFields({radiusM: 800}), HOME_ID));

  expect(getEntries()[0]).toBe(before);
});

describe('flags', () => {
  test('a hidden place moves from the feed to the hidden list', () => {
    const {store, getEntries} = createFeedStore();

    store.dispatch(setPlaceHidden(1, BAR.place, true));

    expect(getEntries()).toMatchObject([{eventId: 2}]);
    expect(selectHiddenPlaces(store.getState())).toMatchObject([
      {name: 'Neun', category: 'bar'},
    ]);
  });

  test('Undo returns a hidden place to the feed', () => {
    const {store, getEntries} = createFeedStore();

    store.dispatch(setPlaceHidden(1, BAR.place, true));
    store.dispatch(setPlaceHidden(1, BAR.place, false));

    expect(getEntries()).toHaveLength(2);
  });

  test('a report leaves the hidden flag as it is', () => {
    const {store} = createFeedStore();

    store.dispatch(setPlaceHidden(1, BAR.place, true));
    store.dispatch(reportPlace(1, BAR.place, {reason: 'closed', note: ''}));

    expect(selectPlaceFlag(store.getState(), 1)).toMatchObject({
      hidden: true,
      reported: true,
    });
  });
});

describe('saved places', () => {
  function createStoreWithSavedCafe() {
    const context = createFeedStore();
    context.store.dispatch(placeSaved(context.getEntries()[0]));
    return context;
  }

  test('outlive the feed item, the area and a restart', async () => {
    const context = createStoreWithSavedCafe();

    await context.store.dispatch(refreshAll());
    context.store.dispatch(deleteArea(HOME_ID));
    const store = await relaunchApp(context);

    expect(selectSavedEntries(store.getState())).toMatchObject([
      {place: CAFE.place, areas: [{name: 'Home'}]},
    ]);
  });

  test('follow the feed item while it is there', async () => {
    const {store, server} = createStoreWithSavedCafe();
    setFeedReplies(server, [{...CAFE, state: 'open'}]);

    await store.dispatch(refreshAll());

    expect(selectSavedEntries(store.getState())[0].state).toBe('open');
  });

  test('queue nothing for the server', () => {
    expect(createStoreWithSavedCafe().store.getState().queue).toEqual([]);
  });

  test('can be removed', () => {
    const {store} = createStoreWithSavedCafe();

    store.dispatch(placeUnsaved(CAFE.place.id));

    expect(selectSavedEntries(store.getState())).toEqual([]);
  });
});

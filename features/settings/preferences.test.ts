import {buildPlanStatus} from '../../jest/builders';
import {createTestStore} from '../../jest/testStore';
import {selectAlertSettings, updatePreferences} from './preferences';

test('successive changes accumulate in one queued write', () => {
  const {store} = createTestStore({snapshot: null});

  store.dispatch(updatePreferences({quietEnabled: true}));
  store.dispatch(updatePreferences({quietEnd: '08:30'}));

  expect(store.getState().queue).toHaveLength(1);
  expect(selectAlertSettings(store.getState()).preferences).toMatchObject({
    quietEnabled: true,
    quietStart: '22:00',
    quietEnd: '08:30',
  });
});

test('equal quiet times are refused', () => {
  const {store} = createTestStore();

  const message = store.dispatch(updatePreferences({quietEnd: '22:00'}));

  expect(message).toBe('Quiet hours need different start and end times.');
  expect(store.getState().queue).toEqual([]);
});

test.each([
  ['free', 'monthly'],
  ['pro', 'daily'],
] as const)('choosing daily on %s delivers %s', (plan, expected) => {
  const {store} = createTestStore({
    snapshot: {planStatus: buildPlanStatus(plan)},
  });

  store.dispatch(updatePreferences({mode: 'daily'}));

  expect(selectAlertSettings(store.getState()).effectiveMode).toBe(expected);
});

test('the next digest time is unknown while a change is unsynced', () => {
  const {store} = createTestStore({isOffline: true});

  store.dispatch(updatePreferences({digestTime: '18:00'}));

  expect(selectAlertSettings(store.getState()).nextDigestAt).toBeNull();
});

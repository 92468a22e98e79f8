import {buildAlertSettings, buildSyncResponse, NOW} from '../../jest/builders';
import {
  advanceTime,
  createStoredContext,
  relaunchApp,
  startTasks,
  type TestState,
} from '../../jest/testStore';
import {setFeedReplies} from '../../jest/syncReplies';
import {updatePreferences} from '../settings/preferences';
import {getQuietWindow} from './quietHours';

jest.useFakeTimers();

const HOUR_MS = 3_600_000;

describe('getQuietWindow', () => {
  const {preferences} = buildAlertSettings({
    quietEnabled: true,
    quietStart: '22:00',
    quietEnd: '07:00',
  });
  const getWindowAt = (time: string) =>
    getQuietWindow(preferences, 'Europe/Berlin', Date.parse(time));

  test.each([
    ['2027-03-10T21:59:59+01:00', undefined],
    ['2027-03-10T22:00:00+01:00', 9 * HOUR_MS],
    ['2027-03-11T00:00:00+01:00', 7 * HOUR_MS],
    ['2027-03-11T06:59:30+01:00', 30_000],
    ['2027-03-11T07:00:00+01:00', undefined],
  ])('at %s the time remaining of 22:00 to 07:00 is %s', (time, expected) => {
    expect(getWindowAt(time)?.remainingMs).toBe(expected);
  });

  test('a window keeps its id across midnight and a daylight-saving change', () => {
    const {id} = getWindowAt('2027-03-27T23:00:00+01:00')!;

    expect(getWindowAt('2027-03-28T06:00:00+02:00')?.id).toBe(id);
    expect(getWindowAt('2027-03-28T23:00:00+02:00')?.id).not.toBe(id);
  });

  test("a zone that the system does not know is read as the phone's zone", () => {
    const now = Date.parse('2027-03-10T23:00:00Z');

    const quietWindow = getQuietWindow(preferences, 'Europe/Renamed', now);

    expect(quietWindow?.remainingMs).toBe(8 * HOUR_MS);
  });
});

describe('the notification', () => {
  /** The app opens at 12:00, inside quiet hours that end at 14:00. */
  async function launchApp(state?: TestState) {
    const alertSettings = buildAlertSettings({
      quietEnabled: true,
      quietStart: '11:00',
      quietEnd: '14:00',
    });
    const context = await createStoredContext({
      snapshot: {alertSettings},
      ...state,
    });
    setFeedReplies(context.server, []);
    jest.setSystemTime(Date.parse(NOW));
    context.services.clock.now.mockImplementation(() => Date.now());
    context.server.setReplies('POST /sync', () =>
      buildSyncResponse(
        {alertSettings},
        {serverTime: new Date().toISOString()},
      ),
    );
    const stopTasks = startTasks(context.store);
    await advanceTime();
    return {
      ...context,
      stopTasks,
      notifications: context.services.notifications,
    };
  }

  test('is posted silently when the app opens', async () => {
    const {notifications} = await launchApp();

    expect(notifications.show.mock.calls).toMatchObject([
      [
        {
          title: 'Quiet until 14:00',
          channel: 'quietHours',
          isSilent: true,
          timeoutMs: 2 * HOUR_MS,
        },
      ],
    ]);
  });

  test('is not posted again after a restart in the same window', async () => {
    const context = await launchApp();
    context.stopTasks();

    startTasks(await relaunchApp(context));
    await advanceTime();

    expect(context.notifications.show).toHaveBeenCalledTimes(1);
  });

  test('is posted again when the app opens in the next window', async () => {
    const {notifications, events} = await launchApp();

    events.appState.emit(false);
    await advanceTime(24 * HOUR_MS);
    events.appState.emit(true);

    expect(notifications.show).toHaveBeenCalledTimes(2);
  });

  test('is cleared at the end of the window', async () => {
    const {notifications, events} = await launchApp();

    events.appState.emit(false);
    await advanceTime(2 * HOUR_MS);

    expect(notifications.cancel).toHaveBeenCalledWith('quiet-hours');
  });

  test('is cleared when quiet hours are turned off', async () => {
    const {store, notifications} = await launchApp();

    store.dispatch(updatePreferences({quietEnabled: false}));

    expect(notifications.cancel).toHaveBeenCalledWith('quiet-hours');
  });

  test('is not posted without permission', async () => {
    const {notifications} = await launchApp({
      permissions: {notifications: 'blocked'},
    });

    expect(notifications.show).not.toHaveBeenCalled();
  });
});

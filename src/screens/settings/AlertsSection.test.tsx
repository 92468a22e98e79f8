import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {selectAlertSettings} from '../../../features/settings/preferences';
import {buildAlertSettings, buildPlanStatus} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen, type ScreenOptions} from '../../../jest/renderScreen';
import type {AlertPreferences} from '../../api/generated';
import {AlertsSection} from './AlertsSection';

async function renderOnPro(
  preferences?: Partial<AlertPreferences>,
  options?: ScreenOptions,
) {
  const {store} = await renderScreen(AlertsSection, {
    snapshot: {
      planStatus: buildPlanStatus('pro'),
      alertSettings: buildAlertSettings(preferences, {
        nextDigestAt: '2027-03-11T09:00:00Z',
      }),
    },
    ...options,
  });
  return () => selectAlertSettings(store.getState()).preferences;
}

async function pickTime(fieldName: string, time: string) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('time-picker'), time);
}

describe('on Free', () => {
  test('shows the date of the next monthly digest and no delivery choice', async () => {
    await renderScreen(AlertsSection);

    expect(screen.getByText('Next on Thu 1 Apr')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('shows the schedule before the first sync', async () => {
    await renderScreen(AlertsSection, {snapshot: null});

    expect(screen.getByText('On the 1st')).toBeOnTheScreen();
  });

  test.each(['Real-time alerts', 'Pre-opening heads-up'])(
    'the locked row "%s" opens Plans',
    async title => {
      const {getRoute} = await renderScreen(AlertsSection);

      await pressButton(`${title}, needs Pro`);

      expect(getRoute()?.name).toBe('Plans');
    },
  );
});

describe('delivery', () => {
  test('real-time has no digest time', async () => {
    await renderOnPro();

    expect(screen.getByRole('radio', {name: 'Real-time'})).toBeChecked();
    expect(screen.queryByRole('button', {name: /Digest time/})).toBeNull();
  });

  test('saves a daily digest with its time', async () => {
    const getPreferences = await renderOnPro();

    await userEvent.press(screen.getByRole('radio', {name: 'Daily digest'}));
    await pickTime('Digest time, 09:00', '18:30');

    expect(getPreferences()).toMatchObject({
      mode: 'daily',
      digestTime: '18:30',
    });
    expect(screen.queryByTestId('time-picker')).toBeNull();
  });

  test('cancelling the picker keeps the time', async () => {
    const getPreferences = await renderOnPro({mode: 'daily'});

    await pressButton('Digest time, 09:00');
    fireEvent(screen.getByTestId('time-picker'), 'blur');

    expect(getPreferences().digestTime).toBe('09:00');
    expect(screen.queryByTestId('time-picker')).toBeNull();
  });

  test('turns the heads-up off', async () => {
    const getPreferences = await renderOnPro();

    await userEvent.press(screen.getByRole('switch', {name: /heads-up/}));

    expect(screen.getByRole('switch', {name: /heads-up/})).not.toBeChecked();
    expect(getPreferences().preopening).toBe(false);
  });
});

describe('quiet hours', () => {
  test('turning them on reveals the prefilled times', async () => {
    await renderOnPro();
    expect(screen.queryByText('22:00')).toBeNull();

    await userEvent.press(screen.getByRole('switch', {name: /Quiet hours/}));

    expect(screen.getByText('22:00')).toBeOnTheScreen();
    expect(screen.getByText('Alerts wait until 07:00')).toBeOnTheScreen();
  });

  test('follows a 12-hour phone', async () => {
    await renderOnPro(
      {quietEnabled: true},
      {
        prepare: ({services}) =>
          services.device.uses24HourClock.mockReturnValue(false),
      },
    );

    expect(screen.getByText('10:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Alerts wait until 7:00 AM')).toBeOnTheScreen();
  });

  test('refuses equal times with a message, until a valid time is picked', async () => {
    const getPreferences = await renderOnPro({quietEnabled: true});

    await pickTime('Quiet until, 07:00', '22:00');
    expect(screen.getByText(/different start and end/)).toBeOnTheScreen();
    expect(getPreferences().quietEnd).toBe('07:00');

    await pickTime('Quiet from, 22:00', '23:15');
    expect(screen.queryByText(/different start and end/)).toBeNull();
    expect(getPreferences().quietStart).toBe('23:15');
  });
});

test('a change made offline is shown and marked as not synced', async () => {
  await renderOnPro({}, {isOffline: true});

  await userEvent.press(screen.getByRole('radio', {name: 'Daily digest'}));

  expect(screen.getByRole('radio', {name: 'Daily digest'})).toBeChecked();
  expect(screen.getByText(/not synced yet/)).toBeOnTheScreen();
});

test("explains a time zone that differs from the phone's", async () => {
  await renderScreen(AlertsSection, {
    snapshot: {
      alertSettings: buildAlertSettings({}, {timezone: 'America/New_York'}),
    },
  });

  expect(
    screen.getByText(/America\/New York, set by the device/),
  ).toBeOnTheScreen();
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Dimensions, Platform} from 'react-native';

import {selectIsOnboarded} from '../../../features/settings/localSlice';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen, type ScreenOptions} from '../../../jest/renderScreen';
import {OnboardingScreen} from './OnboardingScreen';

const getTitle = () => screen.getByRole('heading');

function renderOnboarding({permissions, ...options}: ScreenOptions = {}) {
  return renderScreen(OnboardingScreen, {
    local: {isOnboarded: false},
    permissions: {notifications: 'undetermined', ...permissions},
    ...options,
  });
}

function scrollToPage(pageOffset: number) {
  const x = pageOffset * Dimensions.get('window').width;
  fireEvent.scroll(screen.UNSAFE_getByProps({pagingEnabled: true}), {
    nativeEvent: {contentOffset: {x, y: 0}},
  });
}

describe('panels', () => {
  test('Continue leads through three panels to the notification step', async () => {
    await renderOnboarding();

    for (const title of [/Be the first/, /Hear about it/, /No account/]) {
      expect(getTitle()).toHaveTextContent(title);
      await pressButton('Continue');
    }

    expect(getTitle()).toHaveTextContent('Never miss an opening');
  });

  test('a swipe changes the panel and the progress', async () => {
    await renderOnboarding();

    scrollToPage(2);

    expect(getTitle()).toHaveTextContent(/No account/);
    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 3 of 3');
  });

  test("Android's back action returns to the previous panel", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOnboarding();
    await pressButton('Continue');

    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => handleBackPress());
    platform.restore();

    expect(getTitle()).toHaveTextContent(/Be the first/);
  });

  test('the scroll animation does not revert Continue', async () => {
    await renderOnboarding();
    await pressButton('Continue');

    scrollToPage(0.2);

    expect(getTitle()).toHaveTextContent(/Hear about it/);
  });

  test('"I have a sync code" opens JoinSet', async () => {
    const {getRoute} = await renderOnboarding();

    await pressButton('I have a sync code');

    expect(getRoute()?.name).toBe('JoinSet');
  });

  test('a device that joined a set continues at the permissions', async () => {
    await renderOnboarding({params: {hasJoined: true}});

    expect(getTitle()).toHaveTextContent('Never miss an opening');
  });
});

describe('permissions', () => {
  test('skipping both completes onboarding without a prompt', async () => {
    const {services, store} = await renderOnboarding();

    await pressButton('Skip');
    await pressButton('Not now');
    expect(screen.getByText(/never leaves this device/)).toBeOnTheScreen();
    await pressButton('Not now');

    expect(selectIsOnboarded(store.getState())).toBe(true);
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('granting each is confirmed before the next step', async () => {
    const {store} = await renderOnboarding();
    await pressButton('Skip');

    await pressButton('Turn on notifications');
    expect(getTitle()).toHaveTextContent('Notifications are on');
    await pressButton('Continue');
    await pressButton('Use my location');
    expect(getTitle()).toHaveTextContent("You're all set");
    await pressButton('Continue');

    expect(selectIsOnboarded(store.getState())).toBe(true);
  });

  test('denied notifications can be requested again', async () => {
    const {services} = await renderOnboarding();
    services.notifications.requestPermission.mockResolvedValueOnce('denied');
    await pressButton('Skip');

    await pressButton('Turn on notifications');
    expect(getTitle()).toHaveTextContent('Notifications are off');
    await pressButton('Turn on notifications');

    expect(getTitle()).toHaveTextContent('Notifications are on');
  });

  test('blocked notifications lead to the system settings', async () => {
    const {services} = await renderOnboarding({
      permissions: {notifications: 'blocked'},
    });
    await pressButton('Skip');

    await pressButton('Open system settings');

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('denied location still completes onboarding', async () => {
    const {services, store} = await renderOnboarding();
    services.location.requestPermission.mockResolvedValue('blocked');
    await pressButton('Skip');
    await pressButton('Not now');

    await pressButton('Use my location');
    expect(getTitle()).toHaveTextContent('Location is off');
    await pressButton('Continue');

    expect(selectIsOnboarded(store.getState())).toBe(true);
    expect(services.links.openSettings).not.toHaveBeenCalled();
  });
});

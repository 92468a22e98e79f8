import {screen} from '@testing-library/react-native';

import type {MembershipEndReason} from '../../../features/sync/actions';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {MembershipEndedNotice} from './MembershipEndedNotice';

const renderNotice = (membershipEndReason: MembershipEndReason) =>
  renderScreen(MembershipEndedNotice, {local: {membershipEndReason}});

test.each([
  ['device_removed', 'This device was removed'],
  ['sync_set_deleted', 'Your data was deleted'],
] as const)('%s is explained until dismissed', async (reason, title) => {
  await renderNotice(reason);
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();

  await pressButton('Start afresh');

  expect(screen.queryByRole('heading')).toBeNull();
});

test.each(['device_removed', 'credentials_missing'] as const)(
  '%s offers to join again',
  async reason => {
    const {getRoute} = await renderNotice(reason);

    await pressButton('I have a sync code');

    expect(getRoute()?.name).toBe('JoinSet');
  },
);

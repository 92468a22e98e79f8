import {screen, userEvent} from '@testing-library/react-native';

import {
  buildArea,
  buildId,
  buildPlanStatus,
  buildSyncResponse,
} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {buildErrorReply, NETWORK_FAILURE} from '../../../jest/ScriptedServer';
import type {TestContext} from '../../../jest/testStore';
import type {PlanStatus} from '../../api/generated';
import {BillingError} from '../../services/billing';
import {PlansScreen} from './PlansScreen';

const getButton = (name: string) => screen.getByRole('button', {name});
const choosePlan = (name: RegExp) =>
  userEvent.press(screen.getByRole('radio', {name}));

function renderPlans(planStatus = buildPlanStatus(), areaCount = 2) {
  const areas = Array.from({length: areaCount}, (_, index) =>
    buildArea({id: buildId(`area${index}`)}),
  );
  return renderScreen(PlansScreen, {snapshot: {planStatus, areas}});
}

function acceptReceipts({server}: TestContext, planStatus: PlanStatus) {
  server.setReplies('POST /receipts', planStatus);
  server.setReplies('POST /sync', buildSyncResponse({planStatus}));
}

describe('prices', () => {
  test('come from the store, with Pro suggested on Free', async () => {
    await renderPlans();

    expect(screen.getByRole('radio', {name: /^Pro, €2.99/})).toBeChecked();
    expect(screen.getByText('€5.99 / month')).toBeOnTheScreen();
    expect(screen.getByText("You're using 2 of 2 areas.")).toBeOnTheScreen();
  });

  test('nothing can be bought while they load', async () => {
    await renderScreen(PlansScreen, {
      prepare: ({services}) =>
        services.billing.getPlans.mockReturnValue(new Promise(() => {})),
    });

    expect(screen.getByLabelText('Loading the price of Pro')).toBeOnTheScreen();
    expect(getButton('Get Pro')).toBeDisabled();
  });

  test('Retry loads them after the store was offline', async () => {
    await renderScreen(PlansScreen, {
      prepare: ({services}) =>
        services.billing.getPlans.mockRejectedValueOnce(
          new BillingError('offline'),
        ),
    });
    expect(getButton('Get Pro')).toBeDisabled();

    await pressButton('Retry');

    expect(await screen.findByText('€2.99 / month')).toBeOnTheScreen();
    expect(getButton('Get Pro')).toBeEnabled();
  });

  test('a build without billing says so and offers no purchase', async () => {
    await renderScreen(PlansScreen, {
      prepare: ({services}) =>
        services.billing.getPlans.mockRejectedValue(
          new BillingError('unavailable'),
        ),
    });

    expect(screen.getByText(/Purchases aren't available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Get|Restore/})).toBeNull();
  });
});

describe('buying', () => {
  test('buys the chosen plan and returns to the caller', async () => {
    const context = await renderPlans();
    acceptReceipts(context, buildPlanStatus('premium'));

    await choosePlan(/^Premium/);
    await pressButton('Get Premium');

    expect(await screen.findByText("You're on Premium.")).toBeOnTheScreen();
    expect(context.services.billing.buy).toHaveBeenCalledWith('premium');
    expect(context.getRoute()?.name).toBe('Tabs');
  });

  test('Pro bought during Premium starts later', async () => {
    const context = await renderPlans(buildPlanStatus('premium'));
    acceptReceipts(context, buildPlanStatus('premium'));

    await choosePlan(/^Pro/);
    await pressButton('Switch to Pro');

    expect(await screen.findByText(/when Premium ends/)).toBeOnTheScreen();
  });

  test('blocks a second request while the store is working', async () => {
    const {services} = await renderPlans();
    services.billing.buy.mockReturnValue(new Promise(() => {}));

    await pressButton('Get Pro');

    expect(getButton('Get Pro')).toBeBusy();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  test.each([
    ['cancelled', /haven't been charged/],
    ['refused', /declined/],
    ['offline', /Couldn't reach the store/],
  ] as const)('%s shows a toast and stays', async (reason, message) => {
    const {services} = await renderPlans();
    services.billing.buy.mockRejectedValue(new BillingError(reason));

    await pressButton('Get Pro');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getButton('Get Pro')).toBeEnabled();
  });

  test('a receipt that the server refuses is reported', async () => {
    const {server} = await renderPlans();
    server.setReplies(
      'POST /receipts',
      buildErrorReply(422, 'receipt_refused'),
    );

    await pressButton('Get Pro');

    expect(await screen.findByText(/plan hasn't changed/)).toBeOnTheScreen();
  });

  test('a purchase that has not reached the server is reported as received', async () => {
    const {server} = await renderPlans();
    server.setReplies('POST /receipts', NETWORK_FAILURE);

    await pressButton('Get Pro');

    expect(await screen.findByText(/Purchase received/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test.each([
    ['pro', /You're on Pro/, 'Tabs'],
    ['free', /No active purchases/, 'Subject'],
  ] as const)('a receipt that gives %s', async (plan, message, routeName) => {
    const context = await renderPlans();
    context.services.billing.restore.mockResolvedValue([{receipt: 'receipt'}]);
    acceptReceipts(context, buildPlanStatus(plan));

    await pressButton('Restore purchases');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(context.getRoute()?.name).toBe(routeName);
  });
});

describe('current plan', () => {
  const ENDING = {willRenew: false, nextPlan: 'free'} as const;

  test('a renewing plan shows its date and is managed in the store', async () => {
    const {services} = await renderPlans(buildPlanStatus('pro'));
    expect(getButton('Get Premium')).toBeEnabled();

    await choosePlan(/^Pro, current plan, Renews 10 Apr/);
    await pressButton('Manage subscription');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(
        services.device.platform === 'ios' ? 'apple.com' : 'google.com',
      ),
    );
  });

  test('an ending Pro plan says which areas will pause', async () => {
    await renderPlans(buildPlanStatus('pro', ENDING), 3);

    expect(
      screen.getByText(
        "Pro ends on 10 Apr. Then you're on Free. Free watches 2 areas, so your newest area will pause.",
      ),
    ).toBeOnTheScreen();
    expect(getButton('Keep Pro')).toBeEnabled();
  });

  test('an ending Premium plan shows both dates', async () => {
    await renderPlans(
      buildPlanStatus('premium', {
        willRenew: false,
        nextPlan: 'pro',
        nextPlanExpiresAt: '2027-05-10T12:00:00Z',
      }),
    );

    expect(
      screen.getByText(/Premium ends on 10 Apr.*Pro until 10 May/),
    ).toBeOnTheScreen();
  });

  test('the grace period shows its end and the paused areas', async () => {
    await renderPlans(
      buildPlanStatus('pro', {...ENDING, isGracePeriod: true}),
      12,
    );

    expect(screen.getByText(/You keep Pro until 10 Apr/)).toBeOnTheScreen();
    expect(screen.getByText(/with 2 more paused/)).toBeOnTheScreen();
  });

  test('choosing Pro on Premium warns before areas pause', async () => {
    await renderPlans(buildPlanStatus('premium'), 12);

    await choosePlan(/^Pro/);

    expect(
      screen.getByText(/your 2 newest areas will pause/),
    ).toBeOnTheScreen();
    expect(getButton('Switch to Pro')).toBeEnabled();
  });
});

import {useState} from 'react';
import {View} from 'react-native';

import {selectAreaUsage} from '../../../features/areas/areas';
import {useGetPlanOffersQuery} from '../../../features/plans/plansApi';
import {selectPlanStatus} from '../../../features/plans/planStatus';
import {useAppSelector} from '../../../redux/hooks';
import type {PlanStatus} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {StackHeader} from '../../components/Header';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import type {PaidPlan} from '../../services/types';
import {PlanCard} from './PlanCard';
import {
  describeDowngrade,
  describeExcessAreas,
  describeExpiry,
  describeUsage,
} from './planText';
import {PurchaseBar} from './PurchaseBar';
import {OUTCOME_TOASTS} from './usePurchases';

const PLANS = ['free', 'pro', 'premium'] as const;

/** Suggests the next plan up, or the current one if it is ending and still large enough. */
function getSuggestedPlan(
  {plan, willRenew}: PlanStatus,
  isAtLimit: boolean,
): PaidPlan {
  if (plan === 'free') {
    return 'pro';
  }
  return willRenew || isAtLimit ? 'premium' : plan;
}

export function PlansScreen() {
  const now = useNow();
  const status = useAppSelector(selectPlanStatus);
  const usage = useAppSelector(selectAreaUsage);
  const {data, isFetching, refetch} = useGetPlanOffersQuery();
  const [chosenPlan, setChosenPlan] = useState<PaidPlan | null>(null);

  const selectedPlan = chosenPlan ?? getSuggestedPlan(status, usage.isAtLimit);
  const failure = isFetching ? null : data?.failure;
  const isUnavailable = failure === 'unavailable';
  const getPrice = (plan: string) =>
    data?.offers.find(offer => offer.planId === plan)?.price;

  const isSwitchingDown = status.plan === 'premium' && selectedPlan === 'pro';
  const lowerPlan = isSwitchingDown ? selectedPlan : status.nextPlan;
  const downgradeNotice = [
    describeDowngrade(status, now),
    lowerPlan && describeExcessAreas(lowerPlan, usage.count),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Screen>
      <StackHeader title="Plans" />
      <ScreenScrollView contentContainerClassName="gap-2.5">
        <View className="mb-2 gap-2">
          <Text variant="title">{'Watch more\nof your city'}</Text>
          <Text color="foregroundSecondary">
            {describeUsage(usage.count, usage.limit)}
          </Text>
        </View>
        {isUnavailable && (
          <Banner
            icon="information-outline"
            color="accentForeground"
            message={OUTCOME_TOASTS.unavailable.message}
          />
        )}
        {failure && !isUnavailable && (
          <Banner
            icon="cloud-off-outline"
            message="Couldn't reach the store for prices."
            action={{label: 'Retry', onPress: refetch}}
          />
        )}
        {downgradeNotice ? (
          <Banner icon="calendar-clock" message={downgradeNotice} />
        ) : null}
        <View role="radiogroup" aria-label="Plan" className="gap-2.5">
          {PLANS.map(plan => {
            const isCurrent = plan === status.plan;
            const isForSale = plan !== 'free' && !isUnavailable;
            return (
              <PlanCard
                key={plan}
                plan={plan}
                isCurrent={isCurrent}
                expiry={isCurrent ? describeExpiry(status, now) : undefined}
                price={getPrice(plan)}
                isPriceLoading={isForSale && isFetching}
                isSelected={isForSale && plan === selectedPlan}
                onSelect={isForSale ? () => setChosenPlan(plan) : undefined}
              />
            );
          })}
        </View>
        {!isUnavailable && (
          <Text
            variant="detail"
            color="foregroundSecondary"
            className="px-2 text-center">
            One plan covers all your devices. It renews monthly until you
            cancel.
          </Text>
        )}
      </ScreenScrollView>
      {!isUnavailable && (
        <PurchaseBar
          status={status}
          selectedPlan={selectedPlan}
          canBuy={getPrice(selectedPlan) !== undefined}
        />
      )}
    </Screen>
  );
}

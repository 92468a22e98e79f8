import {useNavigation} from '@react-navigation/native';

import type {PlanStatus} from '../../api/generated';
import {Button} from '../../components/Button';
import {BottomBar} from '../../components/Screen';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useServices} from '../../services/ServicesContext';
import type {PaidPlan} from '../../services/types';
import {PLAN_DETAILS} from './planText';
import {usePurchases} from './usePurchases';

const SUBSCRIPTIONS_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

function getPurchaseLabel(selectedPlan: PaidPlan, {plan}: PlanStatus): string {
  const {name} = PLAN_DETAILS[selectedPlan];
  if (selectedPlan === plan) {
    return `Keep ${name}`;
  }
  return plan === 'premium' ? `Switch to ${name}` : `Get ${name}`;
}

interface Props {
  status: PlanStatus;
  selectedPlan: PaidPlan;
  canBuy: boolean;
}

/** The action for `selectedPlan`. A purchase that succeeds returns to the previous screen. */
export function PurchaseBar({status, selectedPlan, canBuy}: Props) {
  const navigation = useNavigation();
  const {device} = useServices();
  const openUrl = useOpenUrl();
  const {activity, buyPlan, restorePurchases} = usePurchases({
    hasPurchaseBar: true,
  });

  async function goBackOnSuccess(purchase: Promise<boolean>) {
    // The user may have left while the store was working.
    if ((await purchase) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <BottomBar>
      {selectedPlan === status.plan && status.willRenew ? (
        <Button
          label="Manage subscription"
          onPress={() => openUrl(SUBSCRIPTIONS_URLS[device.platform])}
        />
      ) : (
        <Button
          label={getPurchaseLabel(selectedPlan, status)}
          isDisabled={!canBuy || activity === 'restoring'}
          isLoading={activity === 'buying'}
          onPress={() => goBackOnSuccess(buyPlan(selectedPlan))}
        />
      )}
      <Button
        label="Restore purchases"
        variant="text"
        isDisabled={activity === 'buying'}
        isLoading={activity === 'restoring'}
        onPress={() => goBackOnSuccess(restorePurchases())}
      />
    </BottomBar>
  );
}

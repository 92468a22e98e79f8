import type {Plan} from '../../src/api/generated';
import type {BillingOutcome} from '../conditions';
import {ActionButton, Choice, ControlRow, Section} from './controls';
import type {SectionProps} from './types';

const PLAN_OPTIONS: {value: Plan; label: string}[] = [
  {value: 'free', label: 'Free'},
  {value: 'pro', label: 'Pro'},
  {value: 'premium', label: 'Premium'},
];

const OUTCOME_OPTIONS: {value: BillingOutcome; label: string}[] = [
  {value: 'success', label: 'Success'},
  {value: 'cancel', label: 'Cancel'},
  {value: 'refusal', label: 'Refusal'},
  {value: 'offline', label: 'Store offline'},
  {value: 'unavailable', label: 'Unavailable'},
  {value: 'pending', label: 'Pending'},
];

export function BillingSection({device, conditions, status}: SectionProps) {
  const {billing} = device.services;
  return (
    <Section title="Billing">
      <Choice
        label="Grant a plan"
        options={PLAN_OPTIONS}
        value={status.plan}
        onChange={plan => device.server.setPlan(plan)}
      />
      <Choice
        label="Purchase outcome"
        options={OUTCOME_OPTIONS}
        value={conditions.billingOutcome}
        onChange={billingOutcome => device.conditions.update({billingOutcome})}
      />
      <ControlRow>
        <ActionButton
          label="Renew subscription"
          isDisabled={!conditions.receipt}
          action={() => billing.renewSubscription()}
        />
        <ActionButton
          label="Cancel subscription"
          isDisabled={!conditions.receipt}
          action={() => billing.cancelSubscription()}
        />
      </ControlRow>
    </Section>
  );
}

import {Pressable, View} from 'react-native';

import type {Plan} from '../../api/generated';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {PLAN_DETAILS} from './planText';

interface Props {
  plan: Plan;
  isCurrent: boolean;
  /** When the plan renews or ends. */
  expiry?: string;
  price?: string;
  isPriceLoading: boolean;
  isSelected: boolean;
  /** Omit for a plan that cannot be chosen. */
  onSelect?(): void;
}

export function PlanCard({
  plan,
  isCurrent,
  expiry,
  price,
  isPriceLoading,
  isSelected,
  onSelect,
}: Props) {
  const {name, areaLimit, features} = PLAN_DETAILS[plan];
  const benefits = [`${areaLimit} areas`, ...features];
  const content = (
    <View
      className={`gap-1 px-3.5 py-3 ${
        isSelected ? 'bg-accent-foreground/5' : 'bg-transparent'
      }`}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading">{name}</Text>
        {isCurrent && <Badge label="Current" color="success" />}
        <View className="ml-auto">
          {price && <Text variant="bodyStrong">{price} / month</Text>}
          {isPriceLoading && (
            <Skeleton label={`Loading the price of ${name}`}>
              <SkeletonBlock className="h-5 w-24" />
            </Skeleton>
          )}
        </View>
      </View>
      {expiry && (
        <Text variant="detail" color="foregroundSecondary" className="-mt-0.5">
          {expiry}
        </Text>
      )}
      {benefits.map(benefit => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Icon
            name="check"
            size={17}
            color={isSelected ? 'accentForeground' : 'foregroundSecondary'}
          />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
  if (!onSelect) {
    return <Card>{content}</Card>;
  }
  const labelParts = [
    name,
    isCurrent && 'current plan',
    expiry,
    price && `${price} a month`,
    ...benefits,
  ];
  return (
    <Pressable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`overflow-hidden rounded-2xl border bg-surface active:opacity-70 ${
        isSelected ? 'border-accent-foreground' : 'border-border'
      }`}>
      {content}
    </Pressable>
  );
}

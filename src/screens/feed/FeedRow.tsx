import {memo, useState, type ComponentProps} from 'react';
import {View} from 'react-native';

import {DaySeparator} from '../../components/DaySeparator';
import {FadeIn} from '../../components/FadeIn';
import {OpeningCard} from './OpeningCard';

interface Props extends ComponentProps<typeof OpeningCard> {
  dayLabel?: string;
}

function FeedRowView({dayLabel, ...cardProps}: Props) {
  // Fixed at mount, so that the card is not remounted when its highlight ends.
  const [hasEntryAnimation] = useState(cardProps.isHighlighted);
  const card = <OpeningCard {...cardProps} />;
  return (
    <View className="px-5 pb-2.5">
      {dayLabel && <DaySeparator label={dayLabel} />}
      {hasEntryAnimation ? <FadeIn>{card}</FadeIn> : card}
    </View>
  );
}

export const FeedRow = memo(FeedRowView);

import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';

import type {Area} from '../../../features/areas/areas';
import type {FeedFilter} from '../../../features/openings/entries';
import type {Feed} from '../../../features/openings/useFeed';
import {RadarIllustration} from '../../components/brand/RadarIllustration';
import {CardListSkeleton} from '../../components/CardListSkeleton';
import {EmptyState} from '../../components/EmptyState';
import {FailureState} from '../../components/FailureState';
import {describeWatch} from './describeWatch';

const MIN_RADAR_SIZE = 120;
const MAX_RADAR_SIZE = 230;

interface Props {
  feed: Feed;
  areas: Area[];
  filter: FeedFilter;
  now: number;
  onClearFilter(): void;
}

/** Shrinks the illustration to the height that `reservedHeight` leaves, so the button stays in view. */
function FittedRadar({reservedHeight}: {reservedHeight: number}) {
  const size = Math.min(
    useWindowDimensions().height - reservedHeight,
    MAX_RADAR_SIZE,
  );
  return size < MIN_RADAR_SIZE ? null : <RadarIllustration size={size} />;
}

function NothingNew({areas, now}: Pick<Props, 'areas' | 'now'>) {
  const navigation = useNavigation();
  const openAreas = () =>
    areas.length === 1
      ? navigation.navigate('AreaOverview', {areaId: areas[0].id})
      : navigation.navigate('Tabs', {screen: 'Areas'});
  const activeAreas = areas.filter(area => !area.paused);

  if (activeAreas.length === 0) {
    return (
      <EmptyState
        icon="lock-outline"
        title="This area is paused"
        message="It's beyond your plan's limit, so we aren't watching it."
        action={{
          label: 'See plans',
          onPress: () => navigation.navigate('Plans'),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<FittedRadar reservedHeight={650} />}
      title="Nothing new yet – we're watching."
      message={describeWatch(activeAreas, now)}
      action={{label: "See what's already there", onPress: openAreas}}
    />
  );
}

export function FeedEmptyState({
  feed,
  areas,
  filter,
  now,
  onClearFilter,
}: Props) {
  const navigation = useNavigation();

  if (filter.isSaved && !filter.category) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title="No saved places yet"
        message="Tap the bookmark on a place to keep it here. Saved places stay on this phone and work offline."
      />
    );
  }
  if (!filter.isSaved && areas.length === 0) {
    return (
      <EmptyState
        illustration={<FittedRadar reservedHeight={430} />}
        title="Where should we look?"
        message="Start with home, work or your favourite night out."
        action={{
          label: 'Add your first area',
          icon: 'plus',
          onPress: () => navigation.navigate('AreaEditor'),
        }}
      />
    );
  }
  if (feed.isLoading) {
    return <CardListSkeleton label="Loading your feed" />;
  }
  if (!filter.isSaved && feed.failure && feed.updatedAt === null) {
    return (
      <FailureState
        title="We couldn't load your feed"
        error={feed.failure}
        onRetry={feed.refresh}
      />
    );
  }
  if (filter.category) {
    return (
      <EmptyState
        icon="filter-variant"
        title="No matches"
        message="Nothing here fits these filters. Try another area or category."
        action={{label: 'Clear filters', onPress: onClearFilter}}
      />
    );
  }
  return (
    <NothingNew
      areas={areas.filter(area => !filter.areaId || area.id === filter.areaId)}
      now={now}
    />
  );
}

import {View} from 'react-native';

import type {Area} from '../../../../features/areas/areas';
import {describeError, getFailure} from '../../../api/errors';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import type {Action} from '../../../components/InlineAction';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {Attribution} from '../Attribution';
import type {AreaPlaces} from './useAreaPlaces';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

function Notice({icon, title, message, action}: NoticeProps) {
  return (
    <Card role="status" aria-live="polite" className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} size={40} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="foregroundSecondary">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

function RowsSkeleton() {
  return (
    <Skeleton label="Loading places">
      <Card className="gap-5 p-3.5">
        {[0, 1, 2].map(index => (
          <View key={index} className="flex-row items-center gap-3">
            <SkeletonBlock className="size-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-1/2" />
              <SkeletonBlock className="h-3 w-3/4" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

function describeWait(area: Area): NoticeProps {
  return area.isOnServer
    ? {
        icon: 'radar',
        title: 'Taking a first look',
        message: 'The places already here will appear after the first check.',
      }
    : {
        icon: 'cloud-upload-outline',
        title: 'Waiting to sync',
        message: 'The places already here will appear once this area syncs.',
      };
}

interface Props {
  area: Area;
  places: AreaPlaces;
  onEdit(): void;
}

/** What follows the rows of the place list, or stands in for them. */
export function PlaceListStatus({area, places, onEdit}: Props) {
  const hasItems = places.items.length > 0;

  if (area.paused) {
    return null;
  }
  if (!places.isAvailable) {
    return <Notice {...describeWait(area)} />;
  }
  if (places.error) {
    const isOffline = getFailure(places.error).code === 'offline';
    return (
      <Notice
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        title="Couldn't load places"
        message={describeError(places.error)}
        action={{label: 'Try again', onPress: places.retry}}
      />
    );
  }
  if (places.isFetching) {
    return hasItems ? <Spinner label="Loading places" /> : <RowsSkeleton />;
  }
  if (hasItems) {
    return <Attribution className="text-center" />;
  }
  if (places.isFiltered) {
    const clearFilters = () => {
      places.setText('');
      places.setCategory(undefined);
    };
    return (
      <Notice
        icon="magnify"
        title="No matches"
        message="Try another word or category."
        action={{label: 'Show all places', onPress: clearFilters}}
      />
    );
  }
  return (
    <Notice
      icon="store-search-outline"
      title="Nothing here yet"
      message="The map lists no places of your kinds. Try a wider radius or more categories."
      action={{label: 'Adjust this area', onPress: onEdit}}
    />
  );
}

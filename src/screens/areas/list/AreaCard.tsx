import {Pressable, useWindowDimensions, View} from 'react-native';

import type {Area} from '../../../../features/areas/areas';
import {writeRetried} from '../../../../features/sync/queueSlice';
import {syncState} from '../../../../features/sync/synchronize';
import {useAppDispatch} from '../../../../redux/hooks';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Divider} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {CATEGORIES, CATEGORY_DETAILS} from '../../../theme/categories';
import {RejectedWriteActions} from '../../settings/RejectedWriteActions';
import {describeAreaScope, describeAreaStatus} from '../areaText';
import {AreaThumbnail} from './AreaThumbnail';

/** In a narrower window, counted in unscaled text points, the text needs the room. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 340;
const DELETE_ACTION = [{name: 'delete', label: 'Delete'}];

function RetryBadge() {
  return <Badge label="Retry" color="warning" />;
}

function AreaBadge({area}: {area: Area}) {
  if (area.write.state === 'unsynced') {
    // Reserves the space of the Retry button, which cannot nest in the card's own button.
    return (
      <View aria-hidden className="opacity-0">
        <RetryBadge />
      </View>
    );
  }
  if (area.paused) {
    return <Badge label="Paused" icon="lock" color="foregroundSecondary" />;
  }
  return area.recentOpeningCount > 0 ? (
    <Badge label={`${area.recentOpeningCount} new`} color="success" />
  ) : null;
}

function RejectedWrite({area: {name, write}}: {area: Area}) {
  return (
    <View className="gap-2.5 px-3.5 pb-3.5">
      <Text role="alert" variant="detail">
        {write.message}
      </Text>
      <RejectedWriteActions target={write.target} name={name} />
    </View>
  );
}

interface Props {
  area: Area;
  now: number;
  onPress(): void;
  onDelete(): void;
}

export function AreaCard({area, now, onPress, onDelete}: Props) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {width, fontScale} = useWindowDimensions();
  const scope = describeAreaScope(area);
  const status = describeAreaStatus(area, now);
  const label = [
    area.name,
    area.paused && 'paused',
    scope,
    area.recentOpeningCount > 0 && `${area.recentOpeningCount} new in 7 days`,
    status.text,
  ];

  const retrySync = async () => {
    dispatch(writeRetried(area.write.target));
    if (!(await dispatch(syncState()))) {
      showToast({
        message: "Still can't sync. Your area is safe on this phone.",
        isError: true,
      });
    }
  };

  return (
    <Card className="overflow-hidden">
      <Pressable
        role="button"
        aria-label={label.filter(Boolean).join(', ')}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={onDelete}
        onPress={onPress}
        onLongPress={onDelete}
        className="px-3.5 active:bg-surface-raised">
        <View className="min-h-[82px] flex-row items-center gap-3.5 pb-3 pt-3.5">
          {width / fontScale >= MIN_THUMBNAIL_WINDOW_WIDTH && (
            <AreaThumbnail radiusM={area.radiusM} isPaused={area.paused} />
          )}
          <View className="flex-1 gap-0.5">
            <Text variant="cardTitle" numberOfLines={3}>
              {area.name}
            </Text>
            <Text variant="detail" color="foregroundSecondary">
              {scope}
            </Text>
          </View>
          <AreaBadge area={area} />
        </View>
        <Divider />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 py-3">
          <View className="shrink flex-row flex-wrap gap-2">
            {CATEGORIES.filter(name => area.categories.includes(name)).map(
              category => (
                <Icon
                  key={category}
                  name={CATEGORY_DETAILS[category].icon}
                  size={17}
                  color={area.paused ? 'foregroundSecondary' : category}
                />
              ),
            )}
          </View>
          <Text variant="detail" color={status.color} className="shrink">
            {status.text}
          </Text>
        </View>
      </Pressable>
      {area.write.state === 'unsynced' && (
        <Pressable
          role="button"
          aria-label={`Retry syncing ${area.name}`}
          onPress={retrySync}
          className="absolute right-0 top-3.5 min-h-14 justify-center px-3.5 active:opacity-60">
          <RetryBadge />
        </Pressable>
      )}
      {area.write.state === 'rejected' && <RejectedWrite area={area} />}
    </Card>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';

import {useQuietWindow} from '../../../features/alerts/useQuietWindow';
import type {Area} from '../../../features/areas/areas';
import type {Feed} from '../../../features/openings/useFeed';
import {
  dataLossAcknowledged,
  selectHasLostData,
  selectIsStorageFailing,
} from '../../../features/sync/sessionSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {Banner} from '../../components/Banner';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../services/ServicesContext';
import {formatDateTime, formatLocalTime} from '../../utils/dates';

interface Props {
  feed: Feed;
  areas: Area[];
  now: number;
}

function FeedBanner(props: ComponentProps<typeof Banner>) {
  return <Banner className="mx-5 mb-2" {...props} />;
}

/** Says why the feed may be out of date. A feed that never loaded has an empty state instead. */
function FreshnessBanner({feed, areas, now}: Props) {
  const navigation = useNavigation();
  const {device} = useServices();
  const {failure, updatedAt} = feed;

  if (failure && updatedAt !== null) {
    const isOffline = failure.code === 'offline';
    const cause = isOffline ? "You're offline." : "We couldn't refresh.";
    const time = formatDateTime(updatedAt, now, device.uses24HourClock());
    return (
      <FeedBanner
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        message={`${cause} Last updated ${time}`}
        action={{label: 'Retry', onPress: feed.refresh}}
      />
    );
  }
  if (areas.some(area => !area.paused && area.watchStatus.isDelayed)) {
    return (
      <FeedBanner
        icon="clock-alert-outline"
        message="Checks are delayed. We'll catch up on anything new."
        action={{
          label: 'Details',
          onPress: () => navigation.navigate('Tabs', {screen: 'Areas'}),
        }}
      />
    );
  }
  return null;
}

function NotificationsBanner({hasAreas}: {hasAreas: boolean}) {
  const {status, action} = usePermission('notifications');
  // Someone who skipped the request is asked again once there is an area to hear about.
  const isVisible =
    status === 'denied' ||
    status === 'blocked' ||
    (status === 'undetermined' && hasAreas);
  return isVisible ? (
    <FeedBanner
      icon="bell-off-outline"
      color="accentForeground"
      message="Notifications are off."
      action={action}
    />
  ) : null;
}

function QuietHoursBanner() {
  const {device} = useServices();
  const quietWindow = useQuietWindow();
  if (!quietWindow) {
    return null;
  }
  const endTime = formatLocalTime(quietWindow.end, device.uses24HourClock());
  return (
    <FeedBanner
      icon="weather-night"
      color="accentForeground"
      message={`Quiet until ${endTime}`}
    />
  );
}

function StorageBanner() {
  const dispatch = useAppDispatch();
  const isStorageFailing = useAppSelector(selectIsStorageFailing);
  const hasLostData = useAppSelector(selectHasLostData);
  if (isStorageFailing) {
    return (
      <FeedBanner
        icon="content-save-alert-outline"
        color="danger"
        message="Awning can't save to this phone. Free up some storage."
      />
    );
  }
  return hasLostData ? (
    <FeedBanner
      icon="content-save-alert-outline"
      color="danger"
      message="Some saved places or unsynced changes on this phone couldn't be read."
      action={{
        label: 'Dismiss',
        onPress: () => dispatch(dataLossAcknowledged()),
      }}
    />
  ) : null;
}

export function FeedBanners(props: Props) {
  return (
    <>
      <StorageBanner />
      <FreshnessBanner {...props} />
      <NotificationsBanner hasAreas={props.areas.length > 0} />
      <QuietHoursBanner />
    </>
  );
}

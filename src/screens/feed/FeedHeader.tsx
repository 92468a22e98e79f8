import {useNavigation} from '@react-navigation/native';
import {subWeeks} from 'date-fns';

import {selectAreas} from '../../../features/areas/areas';
import {useFeed, type Feed} from '../../../features/openings/useFeed';
import {useAppSelector} from '../../../redux/hooks';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';

function describeWeek({entries, hasMore}: Feed, now: number): string {
  const weekStart = subWeeks(now, 1).getTime();
  const olderIndex = entries.findIndex(
    entry => Date.parse(entry.debutAt) < weekStart,
  );
  if (olderIndex === -1) {
    return `${entries.length}${hasMore ? '+' : ''} new this week`;
  }
  return olderIndex === 0 ? 'A quiet week' : `${olderIndex} new this week`;
}

export function FeedHeader({now}: {now: number}) {
  const navigation = useNavigation();
  const feed = useFeed();
  const hasAreas = useAppSelector(state => selectAreas(state).length > 0);
  return (
    <TabHeader
      overline={feed.entries.length > 0 ? describeWeek(feed, now) : 'Awning'}
      title="Feed"
      trailing={
        hasAreas && (
          <IconButton
            icon="bell-outline"
            label="Alert history"
            onPress={() => navigation.navigate('AlertHistory')}
          />
        )
      }
    />
  );
}

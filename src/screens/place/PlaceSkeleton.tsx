import {View} from 'react-native';

import {StackHeader} from '../../components/Header';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

export function PlaceSkeleton() {
  return (
    <Screen>
      <StackHeader title="Place" />
      <ScreenScrollView>
        <Skeleton label="Loading place">
          <View className="gap-3">
            <SkeletonBlock className="mb-2 h-48" />
            <SkeletonBlock className="h-5 w-1/4" />
            <SkeletonBlock className="h-9 w-2/3" />
            <SkeletonBlock className="h-4 w-1/2" />
            <SkeletonBlock className="mt-2 h-16" />
            <SkeletonBlock className="h-40" />
          </View>
        </Skeleton>
      </ScreenScrollView>
    </Screen>
  );
}

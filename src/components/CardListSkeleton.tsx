import {View} from 'react-native';

import {Card} from './Card';
import {Skeleton, SkeletonBlock} from './Skeleton';

const TITLE_WIDTH_CLASSES = ['w-3/5', 'w-4/5', 'w-1/2', 'w-2/3'];

/** The outline of a list of cards that is still loading. */
export function CardListSkeleton({label}: {label: string}) {
  return (
    <Skeleton label={label}>
      <View className="gap-2.5">
        {TITLE_WIDTH_CLASSES.map(widthClass => (
          <Card
            key={widthClass}
            className="flex-row items-center gap-3.5 px-3.5 py-5">
            <SkeletonBlock className="size-16" />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-2.5 w-1/4" />
              <SkeletonBlock className={`h-4 ${widthClass}`} />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

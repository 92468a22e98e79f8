import type {ReactNode, Ref} from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';

import {useColors} from '../theme/colors';
import {Banner} from './Banner';
import {Spinner} from './Spinner';

interface Props<Item> extends FlatListProps<Item> {
  isRefreshing: boolean;
  onRefresh(): void;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  onLoadMore(): void;
  /** Content below the paging indicator. */
  footer?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with pull to refresh. It requests the next page near its end. */
export function PagedList<Item>({
  isRefreshing,
  onRefresh,
  isLoadingMore,
  hasLoadMoreFailed,
  onLoadMore,
  footer,
  ...props
}: Props<Item>) {
  const colors = useColors();
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={8}
      windowSize={9}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.foregroundSecondary}
          colors={[colors.accentForeground]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      // After a failure only the footer's button retries, so scrolling sends no requests.
      onEndReached={hasLoadMoreFailed ? undefined : () => onLoadMore()}
      ListFooterComponent={
        <View className="gap-3 px-5 py-2">
          {isLoadingMore && <Spinner label="Loading more" />}
          {hasLoadMoreFailed && (
            <Banner
              icon="alert-circle-outline"
              message="We couldn't load more."
              action={{label: 'Try again', onPress: onLoadMore}}
            />
          )}
          {footer}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

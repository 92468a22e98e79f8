import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState} from 'react';

import type {Area} from '../../../../features/areas/areas';
import {useGetAreaPlacesInfiniteQuery} from '../../../../features/areas/areasApi';
import type {Category} from '../../../api/generated';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {buildExistingItem} from './placeItems';

export type AreaPlaces = ReturnType<typeof useAreaPlaces>;

/** The places that the server knows in `area`, with the user's filters and paging. */
export function useAreaPlaces(area: Area) {
  const [text, setText] = useState('');
  const [category, setCategory] = useState<Category>();
  const searchText = useDebouncedValue(text.trim());
  const isAvailable = !area.paused && area.watchStatus.placeCount !== null;
  const query = useGetAreaPlacesInfiniteQuery(
    isAvailable ? {areaId: area.id, category, text: searchText} : skipToken,
  );

  // The previous filter's rows stay until the next arrive, so the list does not jump.
  const pages = (query.isFetching ? query.data : query.currentData)?.pages;
  const items = useMemo(() => {
    // A place that is added between two requests repeats a row on the next page.
    const places = new Map(
      pages?.flatMap(page => page.places).map(row => [row.place.id, row]),
    );
    return [...places.values()].map(row => buildExistingItem(row, area.id));
  }, [pages, area.id]);

  const canLoadMore = query.hasNextPage && !query.isFetching;
  return {
    /** False while the area is paused or awaits its first check. */
    isAvailable,
    /** Describes the whole area, whatever the filters. Undefined until it has loaded. */
    summary: isAvailable ? query.data?.pages[0] : undefined,
    items: isAvailable ? items : [],
    text,
    setText,
    category,
    setCategory,
    isFiltered: searchText !== '' || category !== undefined,
    isFetching: query.isFetching,
    error: query.isFetching ? undefined : query.error,
    loadMore() {
      if (canLoadMore && !query.isError) {
        query.fetchNextPage();
      }
    },
    retry: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
  };
}

import type {
  AreaPlacesPage,
  Category,
  GeocodeResponse,
} from '../../src/api/generated';
import {
  zAreaPlacesPage,
  zGeocodeResponse,
} from '../../src/api/generated/zod.gen';
import {api} from '../sync/api';

/** The server's limit on search text, for the `maxLength` of a search field. */
export const MAX_SEARCH_LENGTH = 200;

interface GeocodeQuery {
  text: string;
  isSubmitted: boolean;
  locale: string;
}

interface AreaPlacesQuery {
  areaId: string;
  category?: Category;
  text?: string;
}

const areasApi = api.injectEndpoints({
  endpoints: build => ({
    geocode: build.query<GeocodeResponse, GeocodeQuery>({
      query: ({text, isSubmitted, locale}) => ({
        url: '/geocode',
        params: {q: text, submitted: isSubmitted},
        headers: {'Accept-Language': locale},
        schema: zGeocodeResponse,
      }),
    }),
    getAreaPlaces: build.infiniteQuery<AreaPlacesPage, AreaPlacesQuery, number>(
      {
        infiniteQueryOptions: {
          initialPageParam: 0,
          getNextPageParam: page => page.nextOffset,
        },
        query: ({queryArg: {areaId, category, text}, pageParam}) => ({
          url: `/areas/${encodeURIComponent(areaId)}/places`,
          params: {category, q: text?.trim() || undefined, offset: pageParam},
          schema: zAreaPlacesPage,
        }),
        providesTags: ['Places'],
      },
    ),
  }),
});

export const {useGeocodeQuery, useGetAreaPlacesInfiniteQuery} = areasApi;

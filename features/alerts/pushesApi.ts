import type {
  PushDetail,
  PushHistoryPage,
  PushSummary,
} from '../../src/api/generated';
import {
  zPushDetail,
  zPushHistoryPage,
  zPushSummary,
} from '../../src/api/generated/zod.gen';
import {api} from '../sync/api';

const pushesApi = api.injectEndpoints({
  endpoints: build => ({
    getPushes: build.infiniteQuery<PushHistoryPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({pageParam}) => ({
        url: '/pushes',
        params: {cursor: pageParam},
        schema: zPushHistoryPage,
      }),
      providesTags: ['Pushes'],
    }),
    getPush: build.query<PushDetail, string>({
      query: pushId => ({
        url: `/pushes/${encodeURIComponent(pushId)}`,
        schema: zPushDetail,
      }),
      providesTags: ['Places'],
    }),
    sendTestPush: build.mutation<PushSummary, void>({
      query: () => ({
        method: 'POST',
        url: '/pushes/test',
        schema: zPushSummary,
      }),
      invalidatesTags: ['Pushes'],
    }),
  }),
});

export const {
  useGetPushesInfiniteQuery,
  useGetPushQuery,
  useSendTestPushMutation,
} = pushesApi;

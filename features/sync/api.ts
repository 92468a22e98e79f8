import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';

import {type Failure, getFailure} from '../../src/api/errors';
import type {ApiRequest} from '../../src/api/request';
import {sendMemberRequest} from '../devices/membership';

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  request,
  {dispatch},
) => {
  try {
    return {data: await dispatch(sendMemberRequest(request))};
  } catch (error) {
    return {error: getFailure(error)};
  }
};

/** Server data that is not kept for offline use. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Places', 'Pushes'],
  endpoints: () => ({}),
});

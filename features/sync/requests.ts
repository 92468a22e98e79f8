import type {AppThunk} from '../../redux/store';
import {getFailure} from '../../src/api/errors';
import {type ApiRequest, fetchJson} from '../../src/api/request';
import {reachabilityChanged, selectIsOnline} from './sessionSlice';

/** Sends `request` and derives the online status from its outcome. */
export const sendRequest =
  <Body>(request: ApiRequest<Body>): AppThunk<Promise<Body>> =>
  async (dispatch, getState, {services}) => {
    let isReachable = true;
    try {
      return await fetchJson(services.http, request);
    } catch (error) {
      isReachable = getFailure(error).code !== 'offline';
      throw error;
    } finally {
      if (isReachable !== selectIsOnline(getState())) {
        dispatch(reachabilityChanged(isReachable));
      }
    }
  };

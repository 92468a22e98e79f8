import type {AppThunk} from '../../redux/store';
import {selectClockOffset} from './serverSlice';

/** Returns the device's time corrected to the server's, in epoch milliseconds. */
export const getServerTime =
  (): AppThunk<number> =>
  (_dispatch, getState, {services}) =>
    services.clock.now() + selectClockOffset(getState());

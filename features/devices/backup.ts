import {persistState} from '../../redux/persistence';
import type {AppThunk} from '../../redux/store';
import {zAreaFields} from '../../src/api/generated/zod.gen';
import {saveArea, selectAreas} from '../areas/areas';
import {selectAlertSettings, updatePreferences} from '../settings/preferences';
import {membershipEnded} from '../sync/actions';
import {selectSnapshot} from '../sync/serverSlice';

/**
 * Queues the stored areas and preferences as new writes. An iOS backup restores storage without
 * the keychain, and the first sync of the new set would otherwise replace them with nothing.
 */
export const requeueRestoredData =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const restoredState = getState();
    if (!selectSnapshot(restoredState)) {
      return;
    }
    dispatch(membershipEnded('credentials_missing'));
    for (const area of selectAreas(restoredState)) {
      dispatch(saveArea(zAreaFields.parse(area)));
    }
    dispatch(updatePreferences(selectAlertSettings(restoredState).preferences));
    await dispatch(persistState());
  };

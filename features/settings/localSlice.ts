import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

import {membershipEnded, zMembershipEndReason} from '../sync/actions';

/** A push is repeated only within minutes of a worker crash, so a short history suffices. */
const MAX_SEEN_PUSH_COUNT = 200;

export const zLocalState = z.object({
  isOnboarded: z.boolean(),
  /** Why the data was cleared, until the user has read the notice. */
  membershipEndReason: zMembershipEndReason.nullable(),
  seenPushIds: z.array(z.string()),
  /** The quiet-hours window whose notification was last posted. */
  notifiedQuietWindowId: z.string().nullable(),
});

const initialState: z.infer<typeof zLocalState> = {
  isOnboarded: false,
  membershipEndReason: null,
  seenPushIds: [],
  notifiedQuietWindowId: null,
};

/** What this device remembers about itself. None of it syncs. */
export const localSlice = createSlice({
  name: 'local',
  initialState,
  reducers: {
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
    membershipEndAcknowledged(state) {
      state.membershipEndReason = null;
    },
    pushSeen(state, {payload}: PayloadAction<string>) {
      state.seenPushIds = [...state.seenPushIds, payload].slice(
        -MAX_SEEN_PUSH_COUNT,
      );
    },
    quietWindowNotified(state, {payload}: PayloadAction<string | null>) {
      state.notifiedQuietWindowId = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(membershipEnded, (state, {payload}) => {
      state.membershipEndReason = payload;
    }),
  selectors: {
    selectIsOnboarded: state => state.isOnboarded,
    selectMembershipEndReason: state => state.membershipEndReason,
  },
});

export const {
  onboardingCompleted,
  membershipEndAcknowledged,
  pushSeen,
  quietWindowNotified,
} = localSlice.actions;
export const {selectIsOnboarded, selectMembershipEndReason} =
  localSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

import {syncSetJoined} from '../sync/actions';

export const zPurchasesState = z.object({
  /** Receipts that the server has neither accepted nor refused. */
  pendingReceipts: z.array(z.string()),
  /** The device joined a set and has not moved its purchases there yet. */
  isRestoreDue: z.boolean(),
});

const initialState: z.infer<typeof zPurchasesState> = {
  pendingReceipts: [],
  isRestoreDue: false,
};

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    receiptReceived(state, {payload}: PayloadAction<string>) {
      if (!state.pendingReceipts.includes(payload)) {
        state.pendingReceipts.push(payload);
      }
    },
    receiptSettled(state, {payload}: PayloadAction<string>) {
      state.pendingReceipts = state.pendingReceipts.filter(
        receipt => receipt !== payload,
      );
    },
    restoreFinished(state) {
      state.isRestoreDue = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(syncSetJoined, state => {
      state.isRestoreDue = true;
    }),
});

export const {receiptReceived, receiptSettled, restoreFinished} =
  purchasesSlice.actions;

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { UNLOCKED, type LockState } from "@/lib/services/lock/lock.service";

import { accountClosed } from "./account-actions";

export const lockSlice = createSlice({
  name: "lock",
  initialState: UNLOCKED,
  reducers: { lockChanged: (_state, { payload }: PayloadAction<LockState>) => payload },
  extraReducers: (builder) => builder.addCase(accountClosed, () => UNLOCKED),
  selectors: { selectLock: (state) => state.lock, selectHasPin: (state) => state.hasPin },
});

export const { lockChanged } = lockSlice.actions;
export const { selectLock, selectHasPin } = lockSlice.selectors;

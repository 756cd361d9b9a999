import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { online: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: {
    /** A hint only: a Wi-Fi login page counts as online, so it never disables a request. */
    selectOnline: (state) => state.online,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;

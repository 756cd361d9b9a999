import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/lib/db/settings.repository";
import type { StorageUse } from "@/lib/services/sync/storage.service";

import { accountClosed } from "./account-actions";
import type { AppThunk } from "./create-store";

interface SettingsState extends Settings {
  readonly deviceId: string;
  /** Null until it has been measured. */
  readonly storage: StorageUse | null;
}

const initialState: SettingsState = { ...DEFAULT_SETTINGS, deviceId: "", storage: null };

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsState>>) =>
      void Object.assign(state, payload),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;

export const setAutoSend =
  (autoSend: boolean): AppThunk<Promise<void>> =>
  (_dispatch, _getState, services) =>
    services.account().sync.changeSettings({ autoSend });

export const measureStorage =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
    dispatch(settingsChanged({ storage: await services.account().sync.storage.measure() }));
  };

export const deleteSentData =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
    await services.account().sync.storage.deleteSent();
    await dispatch(measureStorage());
  };

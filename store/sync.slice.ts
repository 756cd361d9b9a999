import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { NO_VISITS, sendReport, type VisitProgress } from "@/lib/services/sync/send-report";
import { NOT_SENDING, type SendProgress } from "@/lib/services/sync/send.types";

import { accountClosed } from "./account-actions";
import type { AppThunk } from "./create-store";
import { selectWaiting } from "./interviews.slice";

interface SyncState {
  readonly progress: SendProgress;
  /** Traces of deleted interviews that an attempt has left unsent. */
  readonly failedTraces: number;
  readonly visits: VisitProgress;
  readonly sheetOpen: boolean;
}

const initialState: SyncState = {
  progress: NOT_SENDING,
  failedTraces: 0,
  visits: NO_VISITS,
  sheetOpen: false,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    sendProgressed: (state, { payload }: PayloadAction<SendProgress>): SyncState => ({
      ...state,
      progress: payload,
    }),
    visitsProgressed: (state, { payload }: PayloadAction<VisitProgress>): SyncState => ({
      ...state,
      visits: payload,
    }),
    tracesFailed: (state, { payload }: PayloadAction<number>) =>
      void (state.failedTraces = payload),
    syncSheetOpened: (state) => void (state.sheetOpen = true),
    syncSheetClosed: (state) => void (state.sheetOpen = false),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
  selectors: {
    selectSendProgress: (state) => state.progress,
    selectFailedTraces: (state) => state.failedTraces,
    selectVisitProgress: (state) => state.visits,
    selectSyncSheetOpen: (state) => state.sheetOpen,
  },
});

export const { sendProgressed, visitsProgressed, tracesFailed, syncSheetOpened, syncSheetClosed } =
  syncSlice.actions;
export const { selectFailedTraces, selectVisitProgress, selectSyncSheetOpen } = syncSlice.selectors;
export const selectSendReport = createSelector(
  [selectWaiting, syncSlice.selectors.selectSendProgress, selectVisitProgress],
  sendReport,
);

export const sendData = (): AppThunk<void> => (dispatch, _getState, services) => {
  void services.account().sync.sending.sendData();
  dispatch(syncSheetOpened());
};

/** One failed interview, or all that wait. */
export const retrySending =
  (id?: string): AppThunk<void> =>
  (dispatch, _getState, services) => {
    void services.account().sync.sending.retry(id);
    dispatch(syncSheetOpened());
  };

/** Keeps automatic sending away from an interview. Returns the function that ends this. */
export const holdInterview =
  (id: string): AppThunk<() => void> =>
  (_dispatch, _getState, services) =>
    services.account().sync.autoSend.hold(id);

import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { InterviewOverview, InterviewState, InterviewSummary } from "@/lib/db/interview.types";
import { isWaiting } from "@/lib/db/interviews/interview-summary";
import { own } from "@/lib/engine/records";
import type { DeleteResult } from "@/lib/services/sync/storage.service";

import { accountClosed } from "./account-actions";
import type { AppThunk } from "./create-store";

const initialState: InterviewOverview = { unsent: [], damaged: [], sent: {} };

const unsentOf = (overview: InterviewOverview) => overview.unsent;
const sentIn = (overview: InterviewOverview, projectId: string) => own(overview.sent, projectId);
const unsentIn = createSelector(
  [unsentOf, (_: InterviewOverview, projectId: string) => projectId],
  (unsent, projectId) => unsent.filter((interview) => interview.projectId === projectId),
);

export const interviewsSlice = createSlice({
  name: "interviews",
  initialState,
  reducers: {
    interviewsChanged: (_, { payload }: PayloadAction<InterviewOverview>) => payload,
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
  selectors: {
    /** Paused ones included. */
    selectUnsent: unsentOf,
    selectUnsentIn: unsentIn,
    /** Finished and not yet sent. */
    selectWaiting: createSelector([unsentOf], (unsent) => unsent.filter(isWaiting)),
    selectPausedCount: (overview) => unsentOf(overview).filter((each) => !isWaiting(each)).length,
    selectDamaged: (overview) => overview.damaged,
    selectLastSentAt: (overview, projectId: string) =>
      sentIn(overview, projectId)?.lastSentAt ?? null,
    selectInterviewCounts: createSelector([unsentIn, sentIn], (unsent, sent) => {
      const count = (state: InterviewState) => unsent.filter((each) => each.state === state).length;
      return {
        in_progress: count("in_progress"),
        complete: count("complete"),
        error: count("error"),
        sent: sent?.count ?? 0,
        waiting: count("complete") + count("error"),
        all: unsent.length + (sent?.count ?? 0),
      };
    }),
  },
});

export const { interviewsChanged } = interviewsSlice.actions;
export const {
  selectUnsent,
  selectUnsentIn,
  selectWaiting,
  selectPausedCount,
  selectDamaged,
  selectLastSentAt,
  selectInterviewCounts,
} = interviewsSlice.selectors;

/** `confirmed` is the interview as the confirmation showed it. */
export const deleteInterview =
  (confirmed: InterviewSummary): AppThunk<Promise<DeleteResult>> =>
  (_dispatch, _getState, services) =>
    services.account().sync.storage.deleteUnsent(confirmed);

export const recoverInterview =
  (id: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, services) =>
    services.account().interviews.recover(id);

export const listSentInterviews =
  (projectId: string, limit: number): AppThunk<Promise<InterviewSummary[]>> =>
  (_dispatch, _getState, services) =>
    services.account().interviews.listSent(projectId, limit);

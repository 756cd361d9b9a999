import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Rejection } from "@/lib/db/notice.repository";

import { accountClosed } from "./account-actions";

type Rejections = readonly Rejection[];

const initialState: Rejections = [];

export const rejectionsSlice = createSlice({
  name: "rejections",
  initialState,
  reducers: {
    rejectionsChanged: (_, { payload }: PayloadAction<Rejections>) => payload,
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
  selectors: {
    selectRejectionsIn: createSelector(
      [(all: Rejections) => all, (_: Rejections, projectId: string) => projectId],
      (all, projectId) => all.filter((rejection) => rejection.projectId === projectId),
    ),
    selectRejection: (all, id: string) => all.find(({ interviewId }) => interviewId === id),
  },
});

export const { rejectionsChanged } = rejectionsSlice.actions;
export const { selectRejectionsIn, selectRejection } = rejectionsSlice.selectors;

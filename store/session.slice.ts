import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Session } from "@/lib/db/session.repository";

import { accountClosed, accountOpened } from "./account-actions";

interface SessionState {
  readonly status: "starting" | "signed-out" | "signed-in";
  readonly session: Session | null;
  /** The server wants the password again. Interviewing carries on meanwhile. */
  readonly lapsed: boolean;
  /**
   * A count and not a flag, since the next interview's screen mounts before the last one's
   * unmounts.
   */
  readonly openRunners: number;
}

const initialState: SessionState = {
  status: "starting",
  session: null,
  lapsed: false,
  openRunners: 0,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    lapseChanged(state, { payload }: PayloadAction<boolean>) {
      state.lapsed = payload;
    },
    runnerOpened(state) {
      state.openRunners += 1;
    },
    runnerClosed(state) {
      state.openRunners -= 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload: session }) => {
        return { ...state, status: "signed-in", session };
      })
      .addCase(accountClosed, (state) => {
        return { ...state, status: "signed-out", session: null, lapsed: false };
      }),
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSession: (state) => state.session,
    selectLapsed: (state) => state.lapsed,
    selectInterviewing: (state) => state.openRunners > 0,
  },
});

export const { lapseChanged, runnerOpened, runnerClosed } = sessionSlice.actions;
export const { selectSessionStatus, selectSession, selectLapsed, selectInterviewing } =
  sessionSlice.selectors;

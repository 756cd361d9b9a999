import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ProjectCard } from "@/lib/db/project.types";
import type { QuotaLedgers } from "@/lib/db/quota.repository";
import { NEVER_UPDATED, type UpdateTimes } from "@/lib/db/update-times.repository";
import { NO_UPDATE } from "@/lib/services/update/update.service";
import type { UpdateState } from "@/lib/services/update/update.types";

import { accountClosed } from "./account-actions";

interface ProjectsState {
  readonly cards: readonly ProjectCard[];
  readonly unseen: readonly ProjectCard[];
  readonly times: UpdateTimes;
  readonly ledgers: QuotaLedgers;
  readonly update: UpdateState;
}

const initialState: ProjectsState = {
  cards: [],
  unseen: [],
  times: NEVER_UPDATED,
  ledgers: {},
  update: NO_UPDATE,
};

const isOpen = (card: ProjectCard) => card.snapshot !== null && card.terms?.status === "open";

export const projectsSlice = createSlice({
  name: "projects",
  initialState,
  reducers: {
    projectsChanged: (state, { payload }: PayloadAction<Partial<ProjectsState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
  selectors: {
    /** By title, the open ones first. */
    selectProjects: createSelector(
      (state: ProjectsState) => state.cards,
      (cards) =>
        [...cards].sort(
          (a, b) =>
            Number(isOpen(b)) - Number(isOpen(a)) ||
            a.title.localeCompare(b.title) ||
            a.id.localeCompare(b.id),
        ),
    ),
    selectProject: (state, id: string) => state.cards.find((card) => card.id === id),
    selectUnseen: (state) => state.unseen,
    selectUpdateTimes: (state) => state.times,
    selectLedgers: (state) => state.ledgers,
    selectUpdate: (state) => state.update,
    selectUpdating: ({ update }) => update.phase === "listing" || update.phase === "downloading",
  },
});

export const { projectsChanged } = projectsSlice.actions;
export const {
  selectProjects,
  selectProject,
  selectUnseen,
  selectUpdateTimes,
  selectLedgers,
  selectUpdate,
  selectUpdating,
} = projectsSlice.selectors;

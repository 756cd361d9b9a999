import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Services } from "@/lib/services/create-services";

import { connectionSlice } from "./connection.slice";
import { followProjects } from "./follow-projects";
import { followSync } from "./follow-sync";
import { interviewsSlice } from "./interviews.slice";
import { linkAccount } from "./link-account";
import { lockChanged, lockSlice } from "./lock.slice";
import { projectsSlice } from "./projects.slice";
import { rejectionsChanged, rejectionsSlice } from "./rejections.slice";
import { sessionSlice } from "./session.slice";
import { settingsSlice } from "./settings.slice";
import { syncSlice } from "./sync.slice";

const reducer = combineSlices(
  connectionSlice,
  sessionSlice,
  projectsSlice,
  interviewsSlice,
  rejectionsSlice,
  syncSlice,
  settingsSlice,
  lockSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;

const userOf = ({ session }: RootState) => session.session?.userId;

/** The services own the data. The store mirrors what screens show, and thunks call the services. */
export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These development checks walk the whole state on each tick of a progress bar.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  listeners.startListening({
    predicate: (_action, state, before) =>
      userOf(state) !== undefined && userOf(state) !== userOf(before),
    effect() {
      const link = linkAccount(store, services.account());
      link.mirror(link.account.lock.state, lockChanged);
      link.mirror(link.account.notices.rejections, rejectionsChanged);
      followProjects(link);
      followSync(link, store.dispatch);
    },
  });
  return store;
}

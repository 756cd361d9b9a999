import type { UpdateState } from "@/lib/services/update/update.types";

import type { AppThunk } from "./create-store";

/** Joins a manual update that is already running. It never rejects. */
export const updateProjects =
  (): AppThunk<Promise<UpdateState>> => (_dispatch, _getState, services) =>
    services.account().updates.run();

export const cancelUpdate = (): AppThunk<void> => (_dispatch, _getState, services) =>
  void services.account().updates.cancel();

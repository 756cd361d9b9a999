import type { UpdateState } from "@/lib/services/update/update.types";

import type { AppThunk } from "./create-store";

/** Joins a manual update that is already running. It never rejects. */
export const updateProjects =
  (): AppThunk<Promise<UpdateState>> => (_dispatch, _getState, services) =>
    services.account().updates.run();

export const cancelUpdate = (): AppThunk<void> => (_dispatch, _getState, services) =>
  void services.account().updates.cancel();

// If either of these cannot be saved, the change or the note is shown again.

export const markChangesSeen = (): AppThunk<Promise<void>> => (_dispatch, _getState, services) =>
  services
    .account()
    .projects.markChangesSeen()
    .catch(() => undefined);

export const markNoteRead =
  (projectId: string, noteAt: number): AppThunk<Promise<void>> =>
  (_dispatch, _getState, services) =>
    services
      .account()
      .projects.markNoteRead(projectId, noteAt)
      .catch(() => undefined);

import type { DownloadMeter } from "./download-meter";
import type { ProjectOutcome, ProjectUpdate, UpdateState, UpdateStop } from "./update.types";

const REDRAW_MS = 100;

export type UpdateReport = ReturnType<typeof createUpdateReport>;

/** Collects what one update does, and publishes it no more often than a screen needs. */
export function createUpdateReport(automatic: boolean, publish: (state: UpdateState) => void) {
  const rows = new Map<string, ProjectUpdate>();
  const meters = new Map<string, DownloadMeter>();
  let phase: UpdateState["phase"] = "listing";
  let timer: ReturnType<typeof setTimeout> | undefined;

  function state(stop: UpdateStop | null): UpdateState {
    const projects = [...rows.values()].map((row) => ({
      ...row,
      download: meters.get(row.id)?.read() ?? null,
    }));
    return { phase, automatic, projects, stop };
  }

  function publishNow(stop: UpdateStop | null = null): UpdateState {
    clearTimeout(timer);
    timer = undefined;
    const now = state(stop);
    publish(now);
    return now;
  }

  function publishSoon() {
    if (phase !== "ended") timer ??= setTimeout(() => publishNow(), REDRAW_MS);
  }

  publishNow();
  return {
    state,
    hasListed: () => phase !== "listing",

    listed(projects: readonly ProjectUpdate[]) {
      projects.forEach((row) => rows.set(row.id, row));
      phase = "downloading";
      publishNow();
    },

    downloading(id: string, meter: DownloadMeter) {
      meters.set(id, meter);
      publishSoon();
    },

    finished(id: string, outcome: ProjectOutcome) {
      const row = rows.get(id);
      if (row) rows.set(id, { ...row, outcome });
      publishSoon();
    },

    end(stop: UpdateStop | null): UpdateState {
      phase = "ended";
      return publishNow(stop);
    },
  };
}

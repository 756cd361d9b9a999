import type { InterviewDraft } from "@/lib/db/interview.types";
import type { DeviceCore } from "@/lib/device/device.types";
import type { InterviewRun, Project } from "@/lib/engine";
import { NO_CONSENT } from "@/lib/engine/interview/content";
import { coordinatesOf, distanceOverLimit, FAR_FLAG } from "@/lib/protocol/assignment";
import {
  CONSENT_WITHDRAWN_FLAG,
  fixOf,
  type StoredFix,
  isAuditFile,
} from "@/lib/protocol/evidence";
import { mapSignal } from "@/utils/signal";

import type { LiveInterview } from "../interview/live-interview";
import type { RecordingFiles } from "../recording/recording-files";
import { soundFocus } from "../recording/sound-focus";
import { createAudioAudit, type Absence } from "./audio-audit";
import { createLocationLog } from "./location-log";

/** A recorder that does not stop must not keep an interview from being paused or completed. */
const STOP_DEADLINE_MS = 3000;

interface EvidenceOptions {
  readonly device: Pick<DeviceCore, "microphone" | "locator" | "clock">;
  readonly project: Project;
  readonly run: InterviewRun;
  readonly live: Pick<LiveInterview, "state" | "saveNow">;
  readonly recordings: RecordingFiles;
  /** The interview as it was stored. A new one has only its start. */
  readonly stored: Pick<InterviewDraft, "startedAt"> & Partial<InterviewDraft>;
}

export type Evidence = NonNullable<ReturnType<typeof createEvidence>>;

function withinDeadline(work: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const deadline = setTimeout(resolve, STOP_DEADLINE_MS);
    void work.then(resolve, resolve).finally(() => clearTimeout(deadline));
  });
}

/** The location and the audit recording of one interview. Null if its project asks for neither. */
export function createEvidence({
  device,
  project,
  run,
  live,
  recordings,
  stored,
}: EvidenceOptions) {
  if (!project.location && !project.audioAudit) return null;
  let onScreen = false;
  let inFront = true;
  /** Fixed at the end, because a complete interview can be saved again and must not change. */
  let final: ReturnType<typeof collect> | undefined;

  const save = async () => Boolean(run.ending()) || live.saveNow();
  const storedFiles = stored.media?.filter(isAuditFile) ?? [];
  const audit =
    project.audioAudit &&
    createAudioAudit({ device, run, recordings, stored: stored.audit, storedFiles, save });
  const location =
    project.location &&
    createLocationLog({ device, startedAt: stored.startedAt, stored: stored.location });

  function absence(): Absence | null {
    if (!inFront || !onScreen) return "background";
    return live.state.get().paused ? "paused" : null;
  }

  function update() {
    audit?.update(absence());
    location?.setWatching(!absence() && !run.ending());
  }

  const place = coordinatesOf(stored.assignment ?? {});
  const farM = (fix: StoredFix | undefined) =>
    distanceOverLimit(fix, place, project.location?.maxDistanceM);

  const collect = () => ({
    location: location?.read(),
    audit: undefined,
    files: [],
    ...audit?.read(),
  });

  return {
    audit,
    /** How far the start was from the assignment, in metres, or 0 unless that is over the limit. */
    distanceOverLimit: location && place && mapSignal(location.start, (fix) => farM(fix) ?? 0),

    /** Collects for as long as the interview is on the screen. Returns the way to stop. */
    start() {
      const subscriptions = [
        live.state.subscribe(update),
        soundFocus.use.subscribe(update),
        location?.start.subscribe(() => void save()),
      ];
      onScreen = true;
      update();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe?.());
        onScreen = false;
        update();
      };
    },

    setInFront(value: boolean) {
      inFront = value;
      update();
    },

    /** Adds what was collected to an interview that is about to be saved. */
    async addTo(draft: InterviewDraft): Promise<InterviewDraft> {
      const { content } = draft;
      if (audit && (content.outcome || absence())) await withinDeadline(audit.finish());
      const { files, ...collected } = content.outcome ? (final ??= collect()) : collect();

      const wasWithdrawn =
        collected.audit?.withdrawn ||
        collected.audit?.gaps.some(({ reason }) => reason === "withdrawn");
      const flags = [...content.flags, ...(wasWithdrawn ? [CONSENT_WITHDRAWN_FLAG] : [])];
      if (content.outcome === "screened_out" && content.endReason === NO_CONSENT) {
        return { ...draft, content: { ...content, flags }, audit: undefined, location: undefined };
      }
      if (farM(fixOf(collected.location?.start))) flags.push(FAR_FLAG);
      const mediaIds = [...content.mediaIds, ...files.map(({ id }) => id)];
      return {
        ...draft,
        ...collected,
        content: { ...content, flags, mediaIds },
        // The Sync sheet shows the audit as part of the answers, so it is sent right after them.
        media: [...files, ...draft.media],
      };
    },
  };
}

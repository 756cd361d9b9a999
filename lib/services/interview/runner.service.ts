import { lightFormat } from "date-fns/lightFormat";
import { pick } from "es-toolkit/object";

import type { AccountScope } from "@/lib/db/account-scope";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewDraft } from "@/lib/db/interview.types";
import { createNextSeedRepository } from "@/lib/db/next-seed.repository";
import type { DownloadedVersion } from "@/lib/db/project.types";
import type { DeviceCore } from "@/lib/device/device.types";
import { askIfNeeded } from "@/lib/device/permission";
import {
  resumeInterview,
  reviewInterview,
  startInterview,
  type InterviewRun,
  type RunInputs,
} from "@/lib/engine";
import { shortHash } from "@/utils/short-hash";

import type { AssignmentService } from "../assignments/assignment.service";
import { createEvidence, type Evidence } from "../evidence/evidence";
import { MissingRowsError } from "../open-lists";
import type { ProjectService } from "../project.service";
import { createRecordingFiles } from "../recording/recording-files";
import { startBlock } from "../start-block";
import { createDeviceMemory } from "./device-memory";
import type { EarlierWork } from "./autosave-run";
import { createLiveInterview } from "./live-interview";
import type { InterviewStore } from "./live-interview.types";
import { filmShapesByUri, openFont, openMedia, openStimuli } from "./open-files";
import type { NewInterview, OpenedReview, Opening } from "./runner.types";
import { unattendedInputs } from "./unattended-inputs";

interface RunnerDependencies {
  readonly device: DeviceCore;
  readonly scope: AccountScope;
  /** The user name, which a questionnaire may read. */
  readonly interviewer: string;
  readonly interviews: InterviewRepository;
  readonly projects: Pick<ProjectService, "card" | "openVersion">;
  readonly assignments: Pick<AssignmentService, "load">;
  fullCells(projectId: string): readonly string[];
}

type Identity = Omit<InterviewDraft, "content" | "media">;

export function createRunnerService(dependencies: RunnerDependencies) {
  const { device, scope, interviews, projects, fullCells } = dependencies;
  const { files } = scope;
  const memory = createDeviceMemory(scope, () => interviews.overview.get().unsent);
  const nextSeeds = createNextSeedRepository(scope);
  void device.microphone.recover();

  const versionOf = ({ snapshotId, content }: InterviewDraft) =>
    projects.openVersion(snapshotId, content.working.assignment?.id);

  /** Practice counts toward nothing, so no full quota stops it and no name is taken for it. */
  async function runInputs({ id, projectId, practice }: Identity): Promise<RunInputs> {
    const recalled = await memory.recall(projectId, id);
    return {
      clock: device.clock,
      fullCells: practice ? [] : fullCells(projectId),
      memory: practice ? { ...recalled, labels: [] } : recalled,
    };
  }

  /** Practice has its own seed, so that it shows nothing of the next real interview's draws. */
  async function seedOf({ id, projectId, practice }: Identity): Promise<number> {
    const fresh = parseInt(shortHash(id).slice(0, 7), 16);
    // A full disk is reported by the first save.
    return practice ? fresh : nextSeeds.reserve(projectId, fresh).catch(() => fresh);
  }

  function interviewStoreOf(
    identity: Identity,
    run: InterviewRun,
    withEvidence: (draft: InterviewDraft) => Promise<InterviewDraft> | undefined,
  ): InterviewStore {
    const { id, projectId, practice, unattended = false } = identity;
    let toRemember = !practice;
    let holdsNextSeed = !practice && !interviews.summary(id);
    return {
      adopt: (capture) => interviews.addMedia({ ...capture, interviewId: id }),
      open: (media) => openMedia(files, media),
      recordings: createRecordingFiles(device, interviews, id),
      async save(content, media, paused) {
        const draft = { ...identity, content, media };
        await interviews.save((await withEvidence(draft)) ?? draft, { paused });
        if (holdsNextSeed) {
          holdsNextSeed = false;
          await nextSeeds.markUsed(projectId).catch(() => (holdsNextSeed = true));
        }
        if (content.outcome === null || !toRemember) return;
        toRemember = false;
        // The interview is already saved, and a balance count that is one too low does no harm.
        await memory.remember(projectId, run, unattended).catch(() => undefined);
      },
    };
  }

  async function open(
    identity: Identity,
    version: DownloadedVersion,
    run: InterviewRun,
    earlier?: EarlierWork,
  ): Promise<Opening> {
    const [stimuli, fontUri] = await Promise.all([
      openStimuli(files, version),
      openFont(files, version),
    ]);
    const store = interviewStoreOf(identity, run, (draft) => evidence?.addTo(draft));
    const live = createLiveInterview(run, store, earlier);
    const { id, practice } = identity;
    const { project } = version;
    const { recordings } = store;
    const evidence: Evidence | null = createEvidence({
      device,
      project,
      run,
      live,
      recordings,
      stored: identity,
    });
    const filmShapes = filmShapesByUri(version, stimuli);
    const shown = { project, stimuli, filmShapes, fontUri, live, evidence };
    return { status: "open", id, practice, assignmentId: identity.assignment?.id, ...shown };
  }

  /** Practice borrows the values and rows of the user's first assignment. */
  async function findAssignment({ projectId, assignmentId, practice }: NewInterview) {
    const { assignments } = await dependencies.assignments.load(projectId);
    if (assignmentId !== undefined) return assignments.get(assignmentId);
    return practice ? assignments.values().next().value : undefined;
  }

  return {
    forget: memory.forget,

    async start(request: NewInterview): Promise<Opening> {
      const { projectId, practice = false, language, unattended } = request;
      const startedAt = device.clock.now();
      const card = projects.card(projectId);
      const block = card ? startBlock(card, startedAt) : null;
      if (!card?.snapshot) return { status: "blocked", block: block ?? { kind: "not-downloaded" } };
      // Interviewers are trained before the field period begins.
      if (block && !(practice && block.kind === "not-started")) return { status: "blocked", block };

      const settings = card.snapshot.assignments;
      const assignment = settings && (await findAssignment(request));
      if (!assignment && request.assignmentId !== undefined) return { status: "assignment-gone" };
      if (!assignment && settings?.only && !practice) return { status: "needs-assignment" };

      const version = await projects
        .openVersion(card.snapshot.id, assignment?.id)
        .catch((error: unknown) => {
          if (!(error instanceof MissingRowsError)) throw error;
        });
      if (!version) return { status: "needs-rows" };
      if (version.project.location?.required && !(await askIfNeeded(device.locator.permission))) {
        return { status: "needs-location" };
      }
      const identity = {
        id: device.randomId(),
        projectId,
        projectTitle: card.title,
        projectVersion: card.snapshot.version,
        snapshotId: version.id,
        contentHash: version.contentHash,
        practice,
        ...(unattended && { unattended }),
        ...(assignment &&
          !practice && { assignment: pick(assignment, ["id", "label", "latitude", "longitude"]) }),
        startedAt,
      };
      const inputs = await runInputs(identity);
      const run = startInterview(version.project, {
        ...(unattended ? unattendedInputs(inputs, version.project) : inputs),
        rotationSeed: await seedOf(identity),
        today: lightFormat(startedAt, "yyyy-MM-dd"),
        interviewer: dependencies.interviewer,
        assignment: assignment && pick(assignment, ["id", "label", "fields"]),
        language,
      });
      return open(identity, version, run);
    },

    async resume(interviewId: string): Promise<Opening> {
      const interview = await interviews.get(interviewId);
      if (!interview) return { status: "unreadable" };
      if (interview.state !== "in_progress") return { status: "ended" };
      const { content, media } = interview;
      const version = await versionOf(interview);
      const run = resumeInterview(version.project, content, await runInputs(interview));
      const earlier = {
        note: content.note ?? "",
        files: media,
        media: await openMedia(files, media),
      };
      return open(interview, version, run, earlier);
    },

    /** Null when the interview is gone or damaged. */
    async review(interviewId: string): Promise<OpenedReview | null> {
      const interview = await interviews.get(interviewId);
      if (!interview) return null;
      const version = await versionOf(interview);
      const [stimuli, media] = await Promise.all([
        openStimuli(files, version),
        openMedia(files, interview.media),
      ]);
      const { project } = version;
      return { ...reviewInterview(project, interview.content), interview, project, stimuli, media };
    },
  };
}

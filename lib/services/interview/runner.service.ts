import { lightFormat } from "date-fns/lightFormat";

import type { AccountScope } from "@/lib/db/account-scope";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewDraft } from "@/lib/db/interview.types";
import type { ProjectSnapshot } from "@/lib/db/project.types";
import type { DeviceCore } from "@/lib/device/device.types";
import {
  resumeInterview,
  reviewInterview,
  startInterview,
  type InterviewRun,
  type Surroundings,
} from "@/lib/engine";
import { shortHash } from "@/utils/short-hash";

import type { ProjectService } from "../project.service";
import { startBlock } from "../start-block";
import { createDeviceMemory } from "./device-memory";
import type { EarlierWork } from "./kept-run";
import { createLiveInterview } from "./live-interview";
import type { InterviewKeeper } from "./live-interview.types";
import { openFont, openMedia, openStimuli } from "./open-files";
import type { NewInterview, OpenedReview, Opening } from "./runner.types";

interface RunnerDependencies {
  readonly device: Pick<DeviceCore, "clock" | "randomId">;
  readonly scope: AccountScope;
  readonly interviews: InterviewRepository;
  readonly projects: Pick<ProjectService, "card" | "openSnapshot">;
  fullCells(projectId: string): readonly string[];
}

type Identity = Omit<InterviewDraft, "content" | "media">;

export function createRunnerService(dependencies: RunnerDependencies) {
  const { device, scope, interviews, projects, fullCells } = dependencies;
  const { files } = scope;
  const memory = createDeviceMemory(scope, () => interviews.overview.get().unsent);

  const surroundings = async ({ id, projectId }: Identity): Promise<Surroundings> => ({
    clock: device.clock,
    fullCells: fullCells(projectId),
    memory: await memory.recall(projectId, id),
  });

  function keeperOf(identity: Identity, run: InterviewRun): InterviewKeeper {
    const { id, projectId, practice } = identity;
    let toRemember = !practice;
    return {
      adopt: (capture) => interviews.addMedia({ ...capture, interviewId: id }),
      open: (media) => openMedia(files, media),
      async save(content, media, paused) {
        await interviews.save({ ...identity, content, media }, { paused });
        if (content.outcome === null || !toRemember) return;
        toRemember = false;
        // The interview is safe by now, and a balance count that is one short harms nothing.
        await memory.remember(projectId, run).catch(() => undefined);
      },
    };
  }

  async function open(
    identity: Identity,
    snapshot: ProjectSnapshot,
    run: InterviewRun,
    earlier?: EarlierWork,
  ): Promise<Opening> {
    const [stimuli, fontUri] = await Promise.all([
      openStimuli(files, snapshot),
      openFont(files, snapshot),
    ]);
    const live = createLiveInterview(run, keeperOf(identity, run), earlier);
    const { id, practice } = identity;
    return { status: "open", id, practice, project: snapshot.project, stimuli, fontUri, live };
  }

  return {
    forget: memory.forget,

    async start({ projectId, practice = false, language }: NewInterview): Promise<Opening> {
      const startedAt = device.clock.now();
      const card = projects.card(projectId);
      const block = card ? startBlock(card, startedAt) : null;
      if (!card?.snapshot) return { status: "blocked", block: block ?? { kind: "not-downloaded" } };
      // Interviewers are trained before the field period begins.
      if (block && !(practice && block.kind === "not-started")) return { status: "blocked", block };

      const snapshot = await projects.openSnapshot(card.snapshot.id);
      const identity = {
        id: device.randomId(),
        projectId,
        projectTitle: card.title,
        projectVersion: card.snapshot.version,
        snapshotId: snapshot.id,
        contentHash: snapshot.contentHash,
        practice,
        startedAt,
      };
      const run = startInterview(snapshot.project, {
        ...(await surroundings(identity)),
        rotationSeed: parseInt(shortHash(identity.id).slice(0, 7), 16),
        today: lightFormat(startedAt, "yyyy-MM-dd"),
        language,
      });
      return open(identity, snapshot, run);
    },

    async resume(interviewId: string): Promise<Opening> {
      const interview = await interviews.get(interviewId);
      if (!interview) return { status: "unreadable" };
      if (interview.state !== "in_progress") return { status: "ended" };
      const { content, media } = interview;
      const snapshot = await projects.openSnapshot(interview.snapshotId);
      const run = resumeInterview(snapshot.project, content, await surroundings(interview));
      const earlier = {
        note: content.note ?? "",
        files: media,
        media: await openMedia(files, media),
      };
      return open(interview, snapshot, run, earlier);
    },

    /** Null when the interview is gone or damaged. */
    async review(interviewId: string): Promise<OpenedReview | null> {
      const interview = await interviews.get(interviewId);
      if (!interview) return null;
      const snapshot = await projects.openSnapshot(interview.snapshotId);
      const [stimuli, media] = await Promise.all([
        openStimuli(files, snapshot),
        openMedia(files, interview.media),
      ]);
      const { project } = snapshot;
      return { ...reviewInterview(project, interview.content), interview, project, stimuli, media };
    },
  };
}

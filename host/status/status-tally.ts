import { median } from "es-toolkit/math";

import { countsTowardQuota, type Project } from "@/lib/engine";

import {
  clockErrorSec,
  fieldDay,
  hasWrongClock,
  type NamedInterview,
} from "../fieldwork/interview-facts";
import { countUp, entryOf, type Counts } from "../maps";
import type { FieldStatus, Flag, InterviewerStatus, TeamMember } from "./field-status.types";
import { createTravelDetector, mockedLocations } from "./flags/location-flags";
import { createOverlapDetector } from "./flags/overlapping-times";
import { createSimilarityDetector } from "./flags/similar-answers";
import { storedFlags } from "./flags/stored-flags";

/** What one interviewer's interviews add up to. */
interface Work {
  readonly outcomes: Counts;
  readonly byCell: Counts;
  readonly durations: number[];
  rejections: number;
  newest?: Pick<NamedInterview, "interviewer" | "appVersion" | "receivedAt">;
}

const noWork = (): Work => ({
  outcomes: new Map(),
  byCell: new Map(),
  durations: [],
  rejections: 0,
});

function interviewerStatus(
  userId: string,
  member?: TeamMember,
  work = noWork(),
): InterviewerStatus {
  const { durations, newest, ...counts } = work;
  return {
    userId,
    name: newest?.interviewer ?? userId,
    disabled: false,
    unsent: null,
    deletions: 0,
    ...member,
    ...counts,
    lastContact: Math.max(member?.lastContact ?? 0, newest?.receivedAt.getTime() ?? 0) || null,
    appVersion: member?.appVersion ?? newest?.appVersion ?? null,
    medianDurationMs: durations.length > 0 ? median(durations) : null,
  };
}

/** Works out a project's status from its reviewed interviews, one at a time. It reads no database. */
export function createStatusTally(project: Project) {
  const status: Omit<FieldStatus, "interviewers" | "flagged"> = {
    outcomes: new Map(),
    byCell: new Map(),
    byDay: new Map(),
    review: { accepted: 0, corrected: 0 },
    missingFiles: [],
    wrongClocks: new Map(),
    malformed: [],
  };
  const works = new Map<string, Work>();
  const judged = new Map<string, FieldStatus["flagged"][number] & { readonly flags: Flag[] }>();
  const detectors = [
    createSimilarityDetector(project),
    createOverlapDetector({ selfCompletion: Boolean(project.selfCompletion) }),
    createTravelDetector(),
  ];

  function checkClock(interview: NamedInterview): void {
    if (!hasWrongClock(interview)) return;
    const errorSec = clockErrorSec(interview);
    const { deviceId, interviewer } = interview;
    const clock = entryOf(status.wrongClocks, deviceId, () => ({
      interviewer,
      errorSec,
      interviews: 0,
    }));
    clock.interviews++;
    if (Math.abs(errorSec) > Math.abs(clock.errorSec)) clock.errorSec = errorSec;
  }

  function count(interview: NamedInterview, work: Work): void {
    const { outcome, review, cells, durationMs } = interview;
    for (const { outcomes } of [status, work]) countUp(outcomes, outcome);
    if (review?.decision === "accepted") status.review.accepted++;
    if (review?.corrected.length) status.review.corrected++;
    if (!countsTowardQuota(interview)) return;

    countUp(status.byDay, fieldDay(interview));
    work.durations.push(durationMs);
    for (const cell of new Set(cells))
      for (const { byCell } of [status, work]) countUp(byCell, cell);
  }

  return {
    addMalformed: (id: string, cause: string) => void status.malformed.push({ id, cause }),

    add(interview: NamedInterview, missingFiles = 0): void {
      const { id, label, interviewer, interviewerId, appVersion, receivedAt, mediaIds } = interview;
      const decision = interview.review?.decision ?? null;
      const work = entryOf(works, interviewerId, noWork);
      if (!work.newest || work.newest.receivedAt < receivedAt)
        work.newest = { interviewer, appVersion, receivedAt };
      checkClock(interview);
      if (interview.practice) return countUp(status.outcomes, "practice");
      if (decision === "rejected") {
        work.rejections++;
        return countUp(status.outcomes, "rejected");
      }

      count(interview, work);
      const name = { id, label: label ?? interview.assignment?.label ?? null, interviewer };
      const flags = [...storedFlags(interview), ...mockedLocations(interview)];
      judged.set(id, { decision, flags, ...name });
      for (const detector of detectors) detector.add(interview);
      if (missingFiles > 0)
        status.missingFiles.push({ ...name, missing: missingFiles, of: mediaIds.length });
    },

    /** `team` adds the idle interviewers, and what devices have reported. */
    finish(team: readonly TeamMember[] = []): FieldStatus {
      for (const detector of detectors) {
        for (const [id, flag] of detector.flags()) {
          const flags = judged.get(id)?.flags;
          if (!flags?.some(({ code }) => code === flag.code)) flags?.push(flag);
        }
      }
      const members = new Map(team.map((member) => [member.userId, member]));
      const interviewers = [...new Set([...members.keys(), ...works.keys()])]
        .map((userId) => interviewerStatus(userId, members.get(userId), works.get(userId)))
        .sort((a, b) => a.name.localeCompare(b.name));
      const flagged = [...judged.values()]
        .filter(({ flags }) => flags.length > 0)
        .sort((a, b) => b.flags.length - a.flags.length);
      return { ...status, interviewers, flagged };
    },
  };
}

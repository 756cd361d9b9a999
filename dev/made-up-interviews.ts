import { simulateInterview, type Project } from "@/lib/engine";
import type { AnswerEntry, InterviewDocument } from "@/lib/protocol/interview-document";

const NOON = new Date("2027-03-28T12:00:00Z");

type Entry = Omit<AnswerEntry, "interviewId" | "answeredAt">;

interface Changes extends Partial<Omit<InterviewDocument, "answers">> {
  readonly id: string;
  /** Entries, or just `{ Q1: value }`. */
  readonly answers?: Entry[] | Record<string, unknown>;
}

/** An interview document as a device would send it, for tests and benchmarks. */
export function madeUpInterview({ id, answers = [], ...changes }: Changes): InterviewDocument {
  const entries = Array.isArray(answers)
    ? answers
    : Object.entries(answers).map(([questionId, value]) => ({ questionId, value }));
  return {
    formatVersion: 1,
    id,
    projectId: "survey",
    projectVersion: 1,
    contentHash: "hash",
    interviewerId: "nobody",
    state: "complete",
    outcome: "complete",
    endReason: null,
    practice: false,
    cells: [],
    startedAt: NOON,
    completedAt: NOON,
    durationMs: 60_000,
    currentPageId: "p1",
    rotationSeed: 1,
    language: "en",
    answers: entries.map((entry) => ({ ...entry, interviewId: id, answeredAt: NOON })),
    variables: {},
    mediaIds: [],
    pageTimes: [],
    flags: [],
    label: null,
    note: null,
    deviceId: "tablet-1",
    appVersion: "1.0.0",
    utcOffsetMin: 0,
    sentAt: NOON,
    receivedAt: NOON,
    ...changes,
  };
}

export function randomInterview(project: Project, seed: number): InterviewDocument {
  const { content } = simulateInterview(project, { seed, today: "2027-03-28", fullCells: [] });
  const { working, answers, outcome, ...header } = content;
  return madeUpInterview({
    ...header,
    id: `random-${seed}`,
    projectId: project.id,
    outcome: outcome ?? "broken_off",
    answers: [...answers],
    ...(working.assignment && { assignment: working.assignment }),
  });
}

import { range } from "es-toolkit/math";
import { readFileSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import type { AssignmentProgress } from "@/host/assignments/assignment-tally";
import type { NamedInterview } from "@/host/fieldwork/interview-facts";
import { withListedOrders } from "@/host/fieldwork/listed-orders";
import { entryOf } from "@/host/maps";
import type { FieldworkSource } from "@/host/report/fieldwork/write-fieldwork";
import { localStimuli } from "@/host/report/page/stimuli";
import { openTheme } from "@/host/report/page/theme";
import { createStatusTally } from "@/host/status/status-tally";
import { createRandom, type Project } from "@/lib/engine";
import { forAssignment } from "@/lib/engine/lists/file-lists";
import { seedFor } from "@/lib/engine/ordering/random";
import { pathText } from "@/lib/engine/round-path";
import { FAR_FLAG, type AssignmentEvent, type Coordinates } from "@/lib/protocol/assignment";
import { assignmentStatus } from "@/lib/protocol/assignment-state";

import { randomInterview } from "./made-up-interviews";
import { ROOT } from "./tools/environment";

const TEAM = ["anna", "ben", "carla", "dev"];
const FIRST_DAY = Date.parse("2027-03-01T08:00:00Z");
const HOUR_MS = 3_600_000;
/** The made-up audit gives each page one second. */
const AUDIT_SECONDS = 40;

function near({ latitude, longitude }: Coordinates, degrees: number, seed: number): Coordinates {
  const random = createRandom(seed);
  const shift = () => (random.fraction() - random.fraction()) * degrees;
  return { latitude: latitude + shift(), longitude: longitude + 1.6 * shift() };
}

const placeOf = (id = "") => near({ latitude: 52.5, longitude: 13.4 }, 0.1, seedFor(1, id));

/** A random respondent, with the times, the positions and the audit that a device would add. */
export function fieldedInterview(project: Project, seed: number): NamedInterview {
  const random = createRandom(seedFor(seed, "field"));
  const played = randomInterview(project, seed);
  const pageTimes = played.pageTimes.map((time) => ({
    ...time,
    ms: random.int(500, 3000) * time.pageId.length,
  }));
  const durationMs = pageTimes.reduce((sum, { ms }) => sum + ms, 0);
  const startedAt = new Date(FIRST_DAY + seed ** 0.93 * HOUR_MS);
  const completedAt = new Date(startedAt.getTime() + durationMs);
  const isFar = Boolean(played.assignment) && seed % 40 === 0;
  const position = near(placeOf(played.assignment?.id), isFar ? 0.03 : 0.001, seed);
  const fix = { ...position, accuracyM: 12, mocked: false, at: startedAt.toISOString() };
  const pages = pageTimes.map(({ pageId, round }, at) => ({
    pageId,
    round: pathText(round),
    atMs: at * 1000,
  }));
  const part = {
    mediaId: `audit-${seed}`,
    startedAt: fix.at,
    durationMs: AUDIT_SECONDS * 1000,
    pages,
  };
  const own = forAssignment(project, played.assignment?.id);
  return {
    ...played,
    ...{
      pageTimes,
      durationMs,
      startedAt,
      completedAt,
      sentAt: completedAt,
      receivedAt: completedAt,
    },
    interviewer: TEAM[seed % TEAM.length] ?? "",
    interviewerId: `user-${seed % TEAM.length}`,
    answers: played.answers.map((answer) => withListedOrders(answer, own)),
    flags: isFar ? [FAR_FLAG] : [],
    ...(project.location && { location: { start: fix, end: fix } }),
    ...(project.audioAudit &&
      seed % 10 === 1 && {
        audit: { drawn: true, withdrawn: false, parts: [part], gaps: [] },
        mediaIds: [...played.mediaIds, part.mediaId],
      }),
    ...(seed % 15 === 0 &&
      pageTimes.length > 0 && {
        outcome: "broken_off",
        endReason: "No time",
        currentPageId: random.pick(pageTimes).pageId,
      }),
  };
}

const assignmentWith = (
  [id, events]: [string, AssignmentEvent[]],
  position: number,
): AssignmentProgress => ({
  ...{ id, position, label: `Assignment ${id}`, fields: {}, withdrawn: false, erased: false },
  ...placeOf(id),
  ...assignmentStatus(events, []),
  interviewer: TEAM[position % TEAM.length] ?? "",
  completes: [],
});

/** What `writeFieldwork` needs, with no Firebase, for tests and benchmarks. */
export async function madeUpFieldwork(
  { project, folder }: { readonly project: Project; readonly folder: string },
  count: number,
  interviewAt = (at: number) => fieldedInterview(project, at + 1),
): Promise<FieldworkSource> {
  const read = await localStimuli(project, folder);
  const tone = readFileSync(path.join(ROOT, "dev/fixtures/tone.aac"));
  const audit = Buffer.concat(range(AUDIT_SECONDS).map(() => tone));
  const photo = await sharp({ create: { width: 400, height: 300, channels: 3, background: "tan" } })
    .jpeg()
    .toBuffer();

  return {
    project,
    firebase: "demo-fieldlark",
    versions: [{ contentHash: "hash", project }],
    log: new Map(),
    theme: await openTheme(project, read),
    stimuliOf: () => read,

    async saveMedia({ mediaIds }, { claim }) {
      const saved = new Map(
        mediaIds.map((id) => [id, `media/${id}.${/^(photo|signature)/.test(id) ? "jpg" : "aac"}`]),
      );
      for (const file of [...saved.values()].map(claim)) {
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(
          file,
          file.endsWith(".jpg") ? photo : file.includes("audit-") ? audit : tone,
        );
      }
      return { saved };
    },

    async readStatus(onInterview) {
      const tally = createStatusTally(project);
      const events = new Map<string, AssignmentEvent[]>();
      for (let at = 0; at < count; at++) {
        const interview = interviewAt(at);
        const { id, assignment, outcome, completedAt } = interview;
        tally.add(interview);
        await onInterview(interview);
        if (assignment)
          entryOf(events, assignment.id, () => []).push({
            id,
            assignmentId: assignment.id,
            kind: "interview",
            at: completedAt.getTime(),
            outcome,
          });
      }
      const assignments = project.assignments && {
        assignments: [...events].map(assignmentWith),
        visits: [],
      };
      return { ...tally.finish(), assignments };
    },
  };
}

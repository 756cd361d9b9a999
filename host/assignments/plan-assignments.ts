import { chunk } from "es-toolkit/array";

import type { Project } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { nameKey } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import { openAssignmentWriter, revisionSchema, type StoredAssignment } from "@/server/assignments";
import { isAssigned } from "@/server/project-access";

import type { Host } from "../connection";
import { checkDocument, requirePublishedDocument } from "../fieldwork/published-projects";
import { HostError } from "../host-error";
import type { ReportProgress } from "../terminal/progress";
import { companyUsers } from "../users/company-users";
import { readAssignmentSheet, type AssignmentSheet } from "./assignment-sheet";
import { storedAssignments } from "./stored-assignments";

/** Even the largest assignments then stay under the 10 MiB of a transaction. */
const WRITES_A_TRANSACTION = 150;

export const CHANGE_KINDS = ["add", "change", "move", "withdraw"] as const;

export interface AssignmentChange {
  readonly kind: (typeof CHANGE_KINDS)[number];
  readonly before: StoredAssignment | undefined;
  readonly after: StoredAssignment;
  /** The columns that differ, apart from the interviewer. */
  readonly columns: readonly string[];
}

export interface AssignmentPlan extends Pick<AssignmentSheet, "ignoredColumns"> {
  readonly projectId: string;
  /** The state of the server that the plan was made for. */
  readonly revision: number;
  readonly changes: readonly AssignmentChange[];
  readonly unchanged: number;
  /** The sheet still has these, but their personal details were erased. */
  readonly erasedIds: readonly string[];
}

type Stored = ReadonlyMap<string, StoredAssignment>;
type Entry = AssignmentSheet["entries"][number];

async function openOwnerCheck(host: Host, project: Project, { table }: AssignmentSheet) {
  const users = await companyUsers(host, project);
  const byName = new Map(users.map((user) => [nameKey(user.userName), user]));
  return function ownerOf({ row, interviewer }: Entry, before?: StoredAssignment): string {
    const user = byName.get(nameKey(interviewer));
    const refuse = (cause: string) => table.report(row, "interviewer", `"${interviewer}" ${cause}`);
    if (!user) {
      const near = nearMiss(nameKey(interviewer), byName.keys());
      refuse(`is not a user of ${project.company}${near ? `; did you mean "${near}"?` : ""}`);
    } else if (before?.interviewerId !== user.userId) {
      // Someone who has left the team keeps the assignments that they had.
      if (user.disabled) refuse("is disabled");
      else if (!isAssigned(user, project)) refuse(`is not among the project's "interviewers"`);
    }
    return user?.userId ?? "";
  };
}

const withoutZeros = (id: string) => id.replace(/^0*(\d+)([.,]0+)?$/, "$1");

/** A spreadsheet turns 007 into 7 or 7.0, which would withdraw it and add it without its history. */
function reportRewrittenIds({ table, entries }: AssignmentSheet, stored: Stored, gone: string[]) {
  const goneIds = new Map(gone.map((id) => [withoutZeros(id), id]));
  for (const { row, details } of entries) {
    const earlier = !stored.has(details.id) && goneIds.get(withoutZeros(details.id));
    if (earlier) table.report(row, "id", `was written "${earlier}"; format the column as text`);
  }
}

function differingColumns(before: StoredAssignment, { details }: Entry): string[] {
  const { fields, ...columns } = details;
  const was: Record<string, unknown> = before;
  const fieldNames = Object.keys({ ...before.fields, ...fields });
  return [
    ...Object.entries(columns).flatMap(([name, value]) => (was[name] === value ? [] : name)),
    ...fieldNames.filter((name) => before.fields[name] !== fields[name]),
  ];
}

interface SheetRequest {
  readonly projectId: string;
  readonly file: string;
  readonly sheet?: string;
}

/** Reads a sheet with the fields that the published project declares. */
export async function readSheetFor(host: Host, { projectId, file, sheet }: SheetRequest) {
  const checked = checkDocument(await requirePublishedDocument(host, projectId));
  if (!checked.ok)
    throw new HostError(`Devices refuse "${projectId}": ${checked.problems[0]?.message}`);
  const { project } = checked;
  if (!project.assignments)
    throw new HostError(
      `Add "assignments": {} to the questionnaire "${projectId}", and publish it.`,
    );
  return { project, sheet: await readAssignmentSheet(file, project.assignments, sheet) };
}

/** Compares a sheet with the server. It throws a list of every problem, and writes nothing. */
export async function planSheet(
  host: Host,
  { project, sheet }: { readonly project: Project; readonly sheet: AssignmentSheet },
): Promise<AssignmentPlan> {
  const projectId = project.id;
  const ownerOf = await openOwnerCheck(host, project, sheet);
  const state = await host.db.doc(paths.assignmentRevision(projectId)).get();
  const inOrder = await storedAssignments(host, projectId);
  const stored: Stored = new Map(inOrder.map((assignment) => [assignment.id, assignment]));
  let lastPosition = inOrder.at(-1)?.position ?? 0;

  function changeOf(entry: Entry): AssignmentChange[] {
    const before = stored.get(entry.details.id);
    const owner = ownerOf(entry, before);
    const isNewOwner = before?.interviewerId !== owner;
    const columns = before ? differingColumns(before, entry) : [];
    if (!isNewOwner && columns.length === 0) return [];
    const after = {
      ...entry.details,
      position: before?.position ?? ++lastPosition,
      interviewerId: owner,
      holders: [...(before?.holders ?? []).filter((holder) => holder !== owner), owner],
      reassigned: before !== undefined && (before.reassigned || isNewOwner),
      erased: false,
    };
    const kind = before?.interviewerId ? (isNewOwner ? "move" : "change") : "add";
    return [{ kind, before, after, columns }];
  }

  const ids = new Set(sheet.entries.map(({ details }) => details.id));
  const wanted = sheet.entries.filter(({ details }) => !stored.get(details.id)?.erased);
  const changes = wanted.flatMap(changeOf);
  const gone = inOrder.filter(({ id, interviewerId }) => interviewerId && !ids.has(id));
  reportRewrittenIds(
    sheet,
    stored,
    gone.map(({ id }) => id),
  );
  sheet.table.throwIfProblems(Infinity);

  const withdrawals = gone.map((before): AssignmentChange => {
    return { kind: "withdraw", before, after: { ...before, interviewerId: null }, columns: [] };
  });
  return {
    projectId,
    revision: revisionSchema.parse(state.data()).revision,
    changes: [...changes, ...withdrawals],
    unchanged: wanted.length - changes.length,
    erasedIds: [...ids].filter((id) => stored.get(id)?.erased),
    ignoredColumns: sheet.ignoredColumns,
  };
}

export const planAssignments = async (host: Host, request: SheetRequest) =>
  planSheet(host, await readSheetFor(host, request));

/** If it is cut off, loading the sheet again writes the rest. */
export async function saveAssignments({ db }: Host, plan: AssignmentPlan, report?: ReportProgress) {
  let saved = 0;
  for (const changes of chunk(plan.changes, WRITES_A_TRANSACTION)) {
    await db.runTransaction(async (transaction) => {
      const writer = await openAssignmentWriter(db, transaction, plan.projectId);
      if (writer.revision !== plan.revision + saved)
        throw new HostError("Somebody changed the assignments just now. Run the command again.");
      writer.write(changes.map(({ after }) => after));
    });
    saved += changes.length;
    report?.("Saving", saved, plan.changes.length);
  }
}

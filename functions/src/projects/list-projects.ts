import type { DocumentSnapshot } from "firebase-admin/firestore";

import { projectSchema } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import {
  listProjectsRequestSchema,
  type ListProjectsReply,
  type ListProjectsRequest,
} from "@/lib/protocol/project-list";
import { openAssignmentChanges } from "@/server/assignment-changes";
import { recordClosure } from "@/server/closures";
import { downloadRevisions } from "@/server/film-shapes";
import { ACCESS_FIELDS, isAssigned, projectsOf } from "@/server/project-access";
import { notesFor } from "@/server/project-notes";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { onCallerCall } from "../auth/on-caller-call";
import { parseRequest } from "../refuse";

const HEADER_FIELDS = [
  "title",
  "description",
  "status",
  "fieldStart",
  "fieldEnd",
  "quotaTarget",
  "interviewerTarget",
  "quotas",
];

type HeldProjects = ReadonlyMap<string, ListProjectsRequest["held"][number]>;

/** A missing or mistyped status means open, so a query cannot leave out the closed projects. */
const isOpen = (project: DocumentSnapshot) =>
  projectSchema.shape.status.safeParse(project.get("status")).data !== "closed";

/** It goes through JSON, because a callable cannot send every value that the console can store. */
function headerOf(project: DocumentSnapshot): Record<string, unknown> {
  const fields = HEADER_FIELDS.map((field) => [field, project.get(field)]);
  return JSON.parse(JSON.stringify(Object.fromEntries(fields)));
}

async function newNotes(caller: Caller, projects: readonly DocumentSnapshot[], held: HeldProjects) {
  if (projects.length === 0) return [];
  const stored = await db.getAll(...projects.map(({ id }) => db.doc(paths.projectNotes(id))));
  return projects.flatMap((project, index) => {
    const known = held.get(project.id);
    return notesFor(caller, stored[index]?.data())
      .filter(({ at }) => at > (known?.lastNoteAt ?? 0))
      .map((note) => ({ ...note, projectId: project.id }));
  });
}

async function withNewAssignments(
  caller: Caller,
  projects: readonly DocumentSnapshot[],
  held: HeldProjects,
) {
  const assigned = projects.filter((project) => project.get("assignments"));
  const found = assigned.map(async ({ id }) => {
    const cursor = held.get(id)?.assignmentCursor ?? "";
    const changes = await openAssignmentChanges(db, caller, id, cursor);
    return (await changes.hasAny()) ? [id] : [];
  });
  return (await Promise.all(found)).flat();
}

/** Tells a device how the user's projects differ from those that it holds. */
export const listProjects = onCallerCall(async (caller, data): Promise<ListProjectsReply> => {
  const request = parseRequest(listProjectsRequestSchema, data);
  const held: HeldProjects = new Map(request.held.map((project) => [project.id, project]));
  const { docs } = await projectsOf(db, caller)
    .select(...ACCESS_FIELDS, ...HEADER_FIELDS, "assignments")
    .get();

  const wanted = docs.filter(
    (project) => isAssigned(caller, project.data()) && (isOpen(project) || held.has(project.id)),
  );
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const [revisions, notes, assignmentsChanged] = await Promise.all([
    downloadRevisions(db, wanted),
    newNotes(caller, wanted, held),
    withNewAssignments(caller, wanted, held),
  ]);
  const changed = wanted
    .map((project, at) => ({ project, revision: revisions[at] ?? "" }))
    .filter(({ project, revision }) => revision !== held.get(project.id)?.revision);
  if (caller.role !== "demo") {
    const device = { interviewerId: caller.userId, deviceId: request.deviceId };
    await Promise.all(
      changed.map(({ project }) => recordClosure(db, device, project, isOpen(project))),
    );
  }
  return {
    changed: changed.map(({ project, revision }) => ({
      id: project.id,
      revision,
      header: headerOf(project),
    })),
    withdrawn: [...held.keys()].filter((id) => !wantedIds.has(id)),
    notes,
    assignmentsChanged,
  };
});

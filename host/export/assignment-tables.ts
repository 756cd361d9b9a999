import { uniqBy } from "es-toolkit/array";
import { Readable } from "node:stream";

import { own, type Project } from "@/lib/engine";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { toDay } from "@/lib/engine/days";
import { YES_NO_LABELS } from "@/lib/engine/question-types/toolkit";
import type { AssignmentValues } from "@/lib/engine/schema/assignments.schema";
import { firstLanguage, translate } from "@/lib/engine/text/languages";
import { appointmentOf } from "@/lib/protocol/assignment-state";

import {
  isDouble,
  type AssignmentOverview,
  type AssignmentProgress,
  type NamedVisit,
} from "../assignments/assignment-tally";
import type { NamedInterview } from "../fieldwork/interview-facts";
import { addToProfiles, withProfile } from "./column-profile";
import { columnOf, listed, moment, number, text, type FixedColumn } from "./header-columns";
import type { Part } from "./personal";
import { createTableBuilder } from "./table-builder";
import type { FilledTable } from "./table.types";

const day = columnOf("day");
const personal = <Source>(column: FixedColumn<Source>) => ({ ...column, personal: true });
const yesOrNo = <Source>(name: string, label: string, read: (source: Source) => boolean) => ({
  ...number<Source>(name, label, (source) => Number(read(source))),
  valueLabels: YES_NO_LABELS,
});

/** A field whose type was changed has a column for each type. */
function fieldColumns<Source>(
  projects: readonly Project[],
  valuesOf: (source: Source) => AssignmentValues | undefined,
): FixedColumn<Source>[] {
  const oldestFirst = [...projects].reverse();
  const declared = oldestFirst.flatMap((it) => Object.entries(it.assignments?.fields ?? {}).sort());
  return uniqBy(declared, String).map(([name, type]) =>
    ({ text, number, date: day })[type](`assignment_${name}`, `Assignment: ${name}`, (source) => {
      const value = own(valuesOf(source)?.fields, name);
      if (type === "date") return toDay(value);
      return (typeof value === "number") === (type === "number") ? value : null;
    }),
  );
}

/** What each interview kept of its assignment, if any version of the project has assignments. */
export function assignmentColumns(projects: readonly Project[]): FixedColumn<NamedInterview>[] {
  if (!projects.some(({ assignments }) => assignments)) return [];
  return [
    text("assignment_id", "Assignment", (it) => it.assignment?.id),
    personal(text("assignment_label", "Assignment: label", (it) => it.assignment?.label || null)),
    ...fieldColumns<NamedInterview>(projects, (it) => it.assignment),
  ];
}

const listColumns = (projects: readonly Project[]): FixedColumn<AssignmentProgress>[] => [
  text("assignment_id", "Assignment", (it) => it.id),
  text("interviewer", "Its interviewer, or its last one", (it) => it.interviewer),
  text("state", "Open, tried, done or failed", (it) => it.state),
  text("last_outcome", "The outcome that decides the state", ({ decidedBy }) =>
    decidedBy ? (decidedBy.cancelled ?? decidedBy.outcome) : null,
  ),
  yesOrNo("withdrawn", "It is no longer in the sheet", (it) => it.withdrawn),
  yesOrNo("erased", "Its personal details were erased", (it) => it.erased),
  day("due", "Due on", (it) => it.due),
  moment("appointment_at", "Open appointment (UTC)", (it) => {
    const at = appointmentOf(it);
    return at === undefined ? null : new Date(at).toISOString();
  }),
  number(
    "visits",
    "Visits with no interview",
    (it) => it.events.filter(({ kind }) => kind === "visit").length,
  ),
  text("interview_ids", "Its complete interviews", (it) =>
    listed(it.completes.map(({ id }) => id)),
  ),
  yesOrNo("is_double", "It has more than one complete interview", isDouble),
  ...fieldColumns<AssignmentProgress>(projects, (it) => it),
  personal(text("label", "Label", (it) => it.label || null)),
  personal(text("address", "Address", (it) => it.address)),
  personal(number("latitude", "Latitude", (it) => it.latitude)),
  personal(number("longitude", "Longitude", (it) => it.longitude)),
  personal(text("phone", "Phone", (it) => it.phone)),
  personal(text("note", "The host's note", (it) => it.note)),
];

const visitColumns = (projects: readonly Project[]): FixedColumn<NamedVisit>[] => [
  text("visit_id", "Visit", (it) => it.id),
  text("assignment_id", "Assignment", (it) => it.assignmentId),
  text("interviewer", "Interviewer", (it) => it.interviewer),
  moment("visited_at", "Time, by the device's clock (UTC)", (it) => it.visitedAt.toISOString()),
  number(
    "utc_offset_min",
    "The device's time zone, in minutes east of UTC",
    (it) => it.utcOffsetMin,
  ),
  {
    ...text<NamedVisit>("outcome", "Outcome", (it) => it.outcome),
    valueLabels: uniqBy(
      projects.flatMap((project) =>
        visitOutcomes(project.assignments).map(({ code, label }) => ({
          code,
          label: translate(label, firstLanguage(project), "en"),
        })),
      ),
      ({ code }) => code,
    ),
  },
  moment("appointment_at", "Appointment (UTC)", (it) => it.appointmentAt?.toISOString()),
  moment("received_at", "Arrival, by the server's clock (UTC)", (it) =>
    it.receivedAt.toISOString(),
  ),
  text("device_id", "Device", (it) => it.deviceId),
  personal(text("note", "The interviewer's note", (it) => it.note)),
];

function filledTable<Source>(
  name: string,
  part: Part,
  all: readonly FixedColumn<Source>[],
  sources: readonly Source[],
): FilledTable {
  const columns = all.filter((column) =>
    part === "data"
      ? !column.personal
      : column.personal || /^(visit|assignment)_id$/.test(column.name),
  );
  const builder = createTableBuilder(name);
  for (const column of columns) builder.slot({ ...column, group: "fixed" });
  const fields = builder.build().fields.map(withProfile);
  const rows = sources.map((source) => columns.map((column) => column.read(source)));
  for (const row of rows) addToProfiles(fields, row);
  return { name, fields, rowCount: rows.length, rows: () => Readable.from(rows) };
}

export function assignmentTables(
  projects: readonly Project[],
  { assignments, visits }: AssignmentOverview,
  part: Part,
): FilledTable[] {
  return [
    filledTable("assignments", part, listColumns(projects), assignments),
    filledTable("visits", part, visitColumns(projects), visits),
  ];
}

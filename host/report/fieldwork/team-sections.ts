import { countBy } from "es-toolkit/array";

import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { firstLanguage, translate } from "@/lib/engine/text/languages";
import type { AssignmentEvent } from "@/lib/protocol/assignment";
import { appointmentOf, ASSIGNMENT_STATES } from "@/lib/protocol/assignment-state";

import { isDouble, type AssignmentProgress } from "../../assignments/assignment-tally";
import { today } from "../../fieldwork/field-state";
import { countUp, type Counts } from "../../maps";
import {
  assignmentTable,
  deviceTable,
  interviewerTable,
  NO_ASSIGNMENTS,
} from "../../status/status-tables";
import { html } from "../page/html";
import { tiles } from "../page/parts";
import { longTable, type SearchableRow } from "../page/searchable";
import { percent } from "../results/draw/figure-text";
import type { Fieldwork } from "./fieldwork.types";
import { pageFile } from "./listed-interview";
import {
  columnHeads,
  figureTable,
  lead,
  meter,
  note,
  pill,
  type Section,
  type Tone,
} from "./parts";
import { figure, inWords, longDay, moment } from "./words";

const MOST_EVENTS = 3;
const STATE_TONES = { open: undefined, tried: "info", done: "success", failed: "danger" } as const;

function assignmentStates(assignment: AssignmentProgress) {
  const { state, withdrawn, due } = assignment;
  const isToDo = !withdrawn && (state === "open" || state === "tried");
  const states: [name: string, tone?: Tone][] = [
    withdrawn ? ["Withdrawn"] : [inWords(state), STATE_TONES[state]],
  ];
  if (isToDo && due && due < today()) states.push(["Overdue", "warning"]);
  if (isDouble(assignment)) states.push(["Double", "warning"]);
  return states;
}

function assignmentRow(
  assignment: AssignmentProgress,
  outcomeName: (code: string) => string,
): SearchableRow {
  const { id, label, address, interviewer, due, events, fields } = assignment;
  const states = assignmentStates(assignment);
  const appointment = appointmentOf(assignment);
  const earlier = events.length > MOST_EVENTS ? events.slice(0, -1) : [];

  function line({ id, kind, at, outcome, note, cancelled }: AssignmentEvent) {
    const what =
      kind === "visit"
        ? outcomeName(outcome)
        : html`<a href="${pageFile(id)}">${inWords(outcome)}</a>`;
    return html`<p>
      ${what}${cancelled && ` (${cancelled})`}
      <span class="muted">${moment(new Date(at))}</span> ${note && html`<q><bdi>${note}</bdi></q>`}
    </p>`;
  }

  return {
    words: Object.values(fields).join(" "),
    tags: states.map(([name]) => name),
    cells: html`<th scope="row">
        <b><bdi>${label || id}</bdi></b
        ><small
          ><bdi
            >${[id, address, due && `due ${longDay(due)}`].filter(Boolean).join(" · ")}</bdi
          ></small
        >
      </th>
      <td>${interviewer}</td>
      <td>${states.map((state) => pill(...state))}</td>
      <td>
        ${
          earlier.length > 0 &&
          html`<details>
            <summary>${earlier.length} earlier</summary>
            ${earlier.map(line)}
          </details>`
        }${events.slice(earlier.length).map(line)}${appointment && html`<p>Agreed for ${moment(new Date(appointment))}</p>`}
      </td>`,
  };
}

export function assignmentSection({ project, status }: Fieldwork): Section | null {
  if (!status.assignments) return null;
  const section = { id: "assignments", title: "Assignments" };
  const { assignments } = status.assignments;
  if (assignments.length === 0) return { ...section, body: lead(NO_ASSIGNMENTS) };

  const standing = assignments.filter(({ withdrawn }) => !withdrawn);
  const counts = countBy(standing, ({ state }) => state);
  const figures = ASSIGNMENT_STATES.map((state) => {
    const count = counts[state] ?? 0;
    return {
      name: inWords(state),
      value: figure(count),
      detail: `${percent(count / standing.length)} of ${figure(standing.length)}`,
    };
  });
  const { title, head, rows } = assignmentTable(status.assignments);
  const labels = new Map(visitOutcomes(project.assignments).map((it) => [it.code, it.label]));
  const outcomeName = (code: string) =>
    translate(labels.get(code) ?? inWords(code), "en", firstLanguage(project));
  const list = longTable(
    "assignments",
    columnHeads(["Assignment", "Interviewer", "State", "Visits and interviews"]),
    assignments,
    (assignment) => assignmentRow(assignment, outcomeName),
  );
  return {
    ...section,
    body: html`${standing.length > 0 && [tiles(figures), figureTable(title, head, rows)]}
      <h3>Each assignment</h3>
      ${list.table}`,
    rows: list.rows,
  };
}

export function interviewerSection({ project, status }: Fieldwork): Section {
  const section = { id: "interviewers", title: "Interviewers" };
  if (status.interviewers.length === 0)
    return {
      ...section,
      body: lead('Nobody has this project yet. The command "user add" creates a login.'),
    };

  const flagged: Counts = new Map();
  for (const { interviewer } of status.flagged) countUp(flagged, interviewer);
  const completes = status.interviewers.map(({ outcomes }) => outcomes.get("complete") ?? 0);
  const most = Math.max(project.interviewerTarget ?? 0, ...completes);
  const {
    head: [first = "", ...head],
    rows,
  } = interviewerTable(project, status);
  const drawn = rows.map(([name = "", ...cells], at) => [
    name,
    meter((completes[at] ?? 0) / most),
    ...cells,
    flagged.get(String(name)) ?? 0,
  ]);
  const devices = deviceTable(status);
  return {
    ...section,
    body: html`${figureTable(section.title, [first, "", ...head, "Flagged"], drawn)}${note("The median is the length of their completes. Deleted interviews were removed on the device.")}
      <h3>${devices.title}</h3>
      ${figureTable(devices.title, devices.head, devices.rows, "text")}`,
  };
}

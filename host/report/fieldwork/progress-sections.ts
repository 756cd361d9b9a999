import * as Plot from "@observablehq/plot";
import { range } from "es-toolkit/math";

import type { Project } from "@/lib/engine";
import { addDays, daysBetween } from "@/lib/engine/days";

import {
  cellTable,
  completesByDay,
  OTHER_OUTCOMES,
  percentOfTarget,
  undecidedFlags,
} from "../../status/status-tables";
import { chart } from "../page/chart";
import { html } from "../page/html";
import { tiles } from "../page/parts";
import type { Fieldwork } from "./fieldwork.types";
import { figureTable, legend, meter, note, pill, type Section } from "./parts";
import { figure, longDay, shortDay } from "./words";

const MOST_CALENDAR_DAYS = 92;
const FEWEST_DAYS = 7;
const PIXELS = { dayLabel: 70, countLabel: 22 };

interface Day {
  readonly day: string;
  readonly count: number;
  readonly total: number;
}

/** The field period if it fits, or else the days from the first complete on, or else those with one. */
function daysOnAxis(
  worked: readonly string[],
  { fieldStart, fieldEnd }: Project,
): readonly string[] {
  for (const wanted of [[fieldStart, fieldEnd, ...worked].sort(), worked]) {
    const [first = "", last = ""] = [wanted[0], wanted.at(-1)];
    const count = Math.max(daysBetween(first, last) + 1, FEWEST_DAYS);
    if (count <= MOST_CALENDAR_DAYS) return range(count).flatMap((at) => addDays(first, at) ?? []);
  }
  return worked;
}

/** Each day's bar stands on the total so far, so the bars climb toward the target. */
function dayChart(days: readonly Day[], project: Project) {
  const { quotaTarget, fieldStart, fieldEnd } = project;
  const axis = daysOnAxis(
    days.map(({ day }) => day),
    project,
  );
  const fieldDays = axis.filter((day) => day >= fieldStart && day <= fieldEnd);
  const hasPace =
    Boolean(quotaTarget) && fieldDays.length > Math.max(1, daysBetween(fieldStart, fieldEnd));
  const pace = hasPace
    ? fieldDays.map((day, at) => [day, ((quotaTarget ?? 0) * (at + 1)) / fieldDays.length])
    : [];
  const target = quotaTarget ? [quotaTarget] : [];
  const top = Math.max(...target, days.at(-1)?.total ?? 0, 5);

  const drawing = chart("Completes by day", (width) => {
    const step = Math.ceil((axis.length * PIXELS.dayLabel) / width);
    return {
      height: 250,
      marginLeft: 48,
      x: {
        type: "band",
        domain: axis,
        label: null,
        ticks: axis.filter((_, at) => at % step === 0),
        tickFormat: shortDay,
        tickSize: 0,
        padding: 0.15,
      },
      y: { domain: [0, top], label: null, ticks: 5, tickSize: 0, grid: true },
      marks: [
        Plot.barY(days, { x: "day", y: "total", fill: "var(--selected)" }),
        Plot.barY(days, {
          x: "day",
          y1: ({ total, count }: Day) => total - count,
          y2: "total",
          fill: "var(--accent)",
        }),
        Plot.line(pace, { stroke: "var(--muted)", strokeWidth: 1, strokeDasharray: "4 4" }),
        Plot.ruleY([0], { stroke: "var(--control)" }),
        Plot.ruleY(target),
        width / axis.length > PIXELS.countLabel
          ? Plot.text(days, {
              x: "day",
              y: "total",
              text: "count",
              dy: -8,
              fill: "currentColor",
              stroke: "white",
            })
          : null,
      ],
    };
  });
  return html`${drawing}${legend([["On that day", "block"], ["On earlier days", "block pale"], quotaTarget ? [`The target of ${figure(quotaTarget)}`, "rule"] : false, hasPace && ["An even pace", "dashes"]])}`;
}

function byDay({ project, status }: Fieldwork) {
  const { quotaTarget } = project;
  let total = 0;
  const days = completesByDay(status).map(([day, count]) => ({
    day,
    count,
    total: (total += count),
  }));
  if (days.length === 0)
    return note(
      "No complete has arrived yet. Once interviewers have used Send data, run the report again.",
    );

  const rows = days.map(({ day, count, total }) => [
    longDay(day),
    count,
    total,
    ...(quotaTarget ? [`${percentOfTarget(total, quotaTarget)}%`] : []),
  ]);
  const head = ["Day", "Completes", "So far", ...(quotaTarget ? ["Of the target"] : [])];
  return html`<h3>Completes by day</h3>
    ${dayChart(days, project)}
    <details>
      <summary>The figures for each day</summary>
      ${figureTable("Completes by day", head, rows)}
    </details>`;
}

export function progressSection(fieldwork: Fieldwork): Section {
  const {
    project: { quotaTarget },
    status,
  } = fieldwork;
  const count = (outcome: string) => status.outcomes.get(outcome) ?? 0;
  const others = Object.entries({ ...OTHER_OUTCOMES, rejected: "Rejected", practice: "Practice" });
  const figures = tiles([
    {
      name: "Completes",
      value: figure(count("complete")),
      detail: quotaTarget
        ? `${percentOfTarget(count("complete"), quotaTarget)}% of ${figure(quotaTarget)}`
        : undefined,
    },
    ...others.flatMap(([outcome, name]) =>
      count(outcome) > 0 ? { name, value: figure(count(outcome)) } : [],
    ),
    {
      name: "Flagged",
      value: figure(undecidedFlags(status).length),
      detail: "to accept or reject",
    },
  ]);
  return { id: "progress", title: "Progress", body: html`${figures}${byDay(fieldwork)}` };
}

export function quotaSection({ project, status }: Fieldwork): Section | null {
  const {
    head: [cell = "", ...head],
    rows,
  } = cellTable(project, status);
  if (rows.length === 0) return null;
  const drawn = rows.map(([label, count, target, needed]) => [
    label,
    target === "" ? "" : meter(needed === "full" ? 1 : count / target),
    count,
    target,
    needed === "full" ? pill("Full", "success") : needed,
  ]);
  return {
    id: "quotas",
    title: "Quota cells",
    body: figureTable("Quota cells", [cell, "", ...head], drawn),
  };
}

import ISO6391 from "iso-639-1";

import { hasFieldPeriod } from "@/lib/engine/field-period";
import { sum } from "@/lib/engine/numbers";
import { formatDay } from "@/lib/engine/text/formats";

import type { Content } from "./design";
import type { Layout } from "./layout.types";
import { expressionInWords, labelInWords } from "./plain-words";
import type { WordingKey } from "./printing";
import { sentences } from "./rules-in-words";

/** A heading over a table, or nothing if there are no rows. */
function section(
  { design, say }: Layout,
  title: WordingKey,
  shares: number[],
  rows: string[][],
  header?: string[],
): Content[] {
  if (rows.length === 0) return [];
  return [
    design.paragraph(say(title), { heading: "Heading1" }),
    design.table(shares, header ? [header, ...rows] : rows, { hasHeader: Boolean(header) }),
  ];
}

function printQuotas(layout: Layout): Content[] {
  const {
    say,
    questionnaire: { project },
  } = layout;
  const rows = (project.quotas ?? []).map(
    ({ id, label = id, when, target, interviewerTarget, whenFull }) => [
      label,
      expressionInWords(layout, when),
      sentences(
        target?.toString(),
        interviewerTarget !== undefined && `${say("interviewerTarget")}: ${interviewerTarget}`,
      ).join("\n"),
      say(`whenFull_${whenFull}`),
    ],
  );
  return section(layout, "quotas", [22, 46, 13, 19], rows, [
    "",
    say("who"),
    say("target"),
    say("whenFull"),
  ]);
}

function printSplits(layout: Layout): Content[] {
  const rows = (layout.questionnaire.project.splits ?? []).map(({ id, label = id, groups }) => {
    const total = sum(groups.map(({ weight = 1 }) => weight));
    const shares = groups.map(
      ({ code, label: name = code, weight = 1 }) =>
        `${labelInWords(layout, name)}: ${Math.round((100 * weight) / total)}%`,
    );
    return [label, shares.join("\n")];
  });
  return section(layout, "splits", [30, 70], rows);
}

/** The facts of the study, its quotas and its random groups. */
export function printOverview(layout: Layout, today: string): Content[] {
  const {
    design,
    say,
    language,
    numbers,
    questionnaire: { project },
  } = layout;
  const { audioAudit, description, fieldStart, fieldEnd, languages = [language] } = project;
  const facts: [WordingKey, string | number | undefined][] = [
    [
      "fieldPeriod",
      hasFieldPeriod(project)
        ? [fieldStart, fieldEnd].map((day) => formatDay(day, language)).join(" – ")
        : undefined,
    ],
    ["target", project.quotaTarget],
    ["interviewerTarget", project.interviewerTarget],
    ["questions", numbers.size],
    ["languages", languages.map((code) => ISO6391.getNativeName(code) || code).join(", ")],
    ["printed", formatDay(today, language)],
  ];
  const evidence = sentences(
    project.location && say("storesLocation"),
    audioAudit &&
      say("audit", {
        share: Math.round(100 * audioAudit.share),
        condition: expressionInWords(layout, audioAudit.consent),
      }),
    project.selfCompletion && say("selfCompletion"),
  );
  return [
    design.paragraph(project.title, { heading: "Title" }),
    design.paragraph(design.muted(say("subtitle")), { spacing: { after: 240 } }),
    ...(description ? [design.paragraph(description, { spacing: { after: 200 } })] : []),
    design.table(
      [30, 70],
      facts.flatMap(([key, value]) =>
        value === undefined ? [] : [[design.muted(say(key)), String(value)]],
      ),
    ),
    ...design.rules(evidence, false),
    ...printQuotas(layout),
    ...printSplits(layout),
  ];
}

export function printVariables(layout: Layout): Content[] {
  const rows = [...layout.questionnaire.variables.values()].map(({ id, label, value }) => [
    label ? `${label} (${id})` : id,
    expressionInWords(layout, value),
  ]);
  return section(layout, "variables", [30, 70], rows);
}

export function printSignOff(layout: Layout): Content[] {
  const header = (["signName", "signDate", "signHere"] as const).map((key) => layout.say(key));
  return section(layout, "signOff", [2, 1, 2], [["\n\n", "", ""]], header);
}

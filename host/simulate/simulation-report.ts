import type { Project } from "@/lib/engine";
import { countOf } from "@/utils/format";

import { section } from "../terminal/table";
import type { Simulation } from "./simulate-fieldwork";

const listed = (ids: ReadonlySet<string>) => [...ids].join(", ") || "none";

const route = (pages: readonly string[] | null) =>
  pages ? `${countOf(pages.length, "page")}: ${pages.join(" > ")}` : "nobody completed";

function quotaRows({ quotas = [], quotaTarget }: Project, simulation: Simulation) {
  const row = (name: string, completes = 0, target?: number, after?: number | null) => {
    if (target === undefined) return [name, completes, "", ""];
    return [
      name,
      completes,
      target,
      typeof after === "number" ? `after ${countOf(after, "respondent")}` : "not yet",
    ];
  };
  const overall = row(
    "All completes",
    simulation.outcomes.get("complete"),
    quotaTarget,
    simulation.targetMetAfter,
  );
  return [
    ...(quotaTarget === undefined ? [] : [overall]),
    ...quotas.map(({ id, label, target }) =>
      row(
        label ?? id,
        simulation.completesByCell.get(id),
        target,
        simulation.cellFullAfter.get(id),
      ),
    ),
  ];
}

export function simulationReport(project: Project, simulation: Simulation): string {
  const { respondents, outcomes, deadEnds } = simulation;
  return [
    ...section(
      `${project.title}: ${countOf(respondents, "random respondent")}`,
      ["Outcome", "Respondents", "%"],
      [...outcomes]
        .sort(([, a], [, b]) => b - a)
        .map(([outcome, count]) => [outcome, count, Math.round((count * 100) / respondents)]),
    ),
    [
      `Shortest complete route: ${route(simulation.shortestRoute)}`,
      `Longest complete route: ${route(simulation.longestRoute)}`,
      `Pages never reached: ${listed(simulation.pagesNeverReached)}`,
      `Questions never asked: ${listed(simulation.questionsNeverAsked)}`,
      ...(deadEnds.size === 0 ? ["Dead ends: none"] : []),
    ].join("\n"),
    ...section(
      "Dead ends, where no answer that was tried got past Next",
      ["Page", "Question", "Respondents", "Message"],
      [...deadEnds.values()].map((end) => [
        end.pageId,
        end.questionId,
        end.respondents,
        end.message,
      ]),
    ),
    ...section("Quotas", ["Cell", "Completes", "Target", "Full"], quotaRows(project, simulation)),
  ].join("\n\n");
}

import {
  createRandom,
  EMPTY_MEMORY,
  fullCells,
  simulateInterview,
  type InterviewContent,
  type Project,
} from "@/lib/engine";
import { hasOwnContent } from "@/lib/engine/interview/pages";
import { questionType } from "@/lib/engine/question-types";

import { countUp, entryOf, type Counts } from "../maps";
import type { ReportProgress } from "../terminal/progress";

export interface SimulationRequest {
  readonly respondents: number;
  readonly seed: number;
  readonly today: string;
  readonly report?: ReportProgress;
  readonly onComplete?: (content: InterviewContent) => void;
}

export interface DeadEnd {
  readonly pageId: string;
  readonly questionId: string;
  readonly message: string;
  respondents: number;
}

export interface Simulation {
  readonly respondents: number;
  readonly outcomes: Counts;
  /** Among the completes; null when there is none. */
  shortestRoute: readonly string[] | null;
  longestRoute: readonly string[] | null;
  readonly pagesNeverReached: Set<string>;
  readonly questionsNeverAsked: Set<string>;
  readonly deadEnds: Map<string, DeadEnd>;
  readonly completesByCell: Counts;
  /** The number of the respondent who filled each cell. */
  readonly cellFullAfter: Counts;
  targetMetAfter: number | null;
}

type Respondent = ReturnType<typeof simulateInterview>;

function record(simulation: Simulation, { outcome, pages, errors, content }: Respondent): void {
  countUp(
    simulation.outcomes,
    outcome === "screened_out" ? (content.endReason ?? outcome) : outcome,
  );
  for (const { pageId } of content.pageTimes) simulation.pagesNeverReached.delete(pageId);
  for (const page of pages) simulation.pagesNeverReached.delete(page);
  for (const { questionId } of content.answers) simulation.questionsNeverAsked.delete(questionId);

  for (const [questionId, message] of Object.entries(errors)) {
    const deadEnd = { pageId: content.currentPageId, questionId, message, respondents: 0 };
    entryOf(simulation.deadEnds, questionId, () => deadEnd).respondents++;
  }
  if (outcome !== "complete") return;

  for (const cell of content.cells) countUp(simulation.completesByCell, cell);
  if (pages.length < (simulation.shortestRoute?.length ?? Infinity))
    simulation.shortestRoute = pages;
  if (pages.length > (simulation.longestRoute?.length ?? -1)) simulation.longestRoute = pages;
}

/** Random respondents, one after the other, so that a full cell turns the later ones away. */
export function simulateFieldwork(
  project: Project,
  { respondents, seed, today, report, onComplete }: SimulationRequest,
): Simulation {
  const seeds = createRandom(seed);
  const simulation: Simulation = {
    respondents,
    outcomes: new Map(),
    shortestRoute: null,
    longestRoute: null,
    pagesNeverReached: new Set(project.pages.map(({ id }) => id)),
    questionsNeverAsked: new Set(
      project.pages
        .flatMap((page) => page.questions)
        .filter(({ type }) => !questionType(type).takesNoAnswer)
        .map(({ id }) => id),
    ),
    deadEnds: new Map(),
    completesByCell: new Map(),
    cellFullAfter: new Map(),
    targetMetAfter: null,
  };

  function noteFullQuotas(after: number) {
    const team = Object.fromEntries(simulation.completesByCell);
    for (const cell of fullCells(project.quotas, { team }))
      entryOf(simulation.cellFullAfter, cell, () => after);
    if ((simulation.outcomes.get("complete") ?? 0) === project.quotaTarget)
      simulation.targetMetAfter ??= after;
  }

  noteFullQuotas(0);
  let memory = EMPTY_MEMORY;
  for (let done = 1; done <= respondents; done++) {
    const runInputs = {
      seed: seeds.int(1, 2 ** 31 - 1),
      today,
      memory,
      fullCells: [...simulation.cellFullAfter.keys()],
    };
    const respondent = simulateInterview(project, runInputs);
    record(simulation, respondent);
    if (respondent.outcome === "complete") onComplete?.(respondent.content);
    // The respondents share one device's memory, so that even splits come out even.
    memory = { ...EMPTY_MEMORY, balance: respondent.run.remember(memory).balance };
    noteFullQuotas(done);
    report?.("Simulating", done, respondents);
  }
  for (const page of project.pages) {
    // A page that answers itself, or that only routes, does its work without being shown.
    const wasAnswered = page.questions.some(({ id }) => !simulation.questionsNeverAsked.has(id));
    const onlyRoutes = page.questions.length === 0 && !hasOwnContent(page);
    if (wasAnswered || onlyRoutes) simulation.pagesNeverReached.delete(page.id);
  }
  return simulation;
}

import { sumBy } from "es-toolkit/math";

import { describeProject, type Project } from "@/lib/engine";
import { memoizeWeakly } from "@/lib/engine/memoize";
import { firstLanguage, translate } from "@/lib/engine/text/languages";
import { fillPipes } from "@/lib/engine/text/template";
import { countOf } from "@/utils/format";

import { OTHER_OUTCOMES } from "../../status/status-tables";
import { html } from "../page/html";
import type { Fieldwork } from "./fieldwork.types";
import type { PageFigures } from "./page-tally";
import { figureTable, lead, meter, note, type Section } from "./parts";
import { duration, figure } from "./words";

const MOST_REASONS = 3;

/** A page's title, or else its first question. */
const pageTitles = memoizeWeakly((project: Project) => {
  const language = firstLanguage(project);
  const texts = new Map(describeProject(project).questions.map(({ id, text }) => [id, text]));
  return new Map(
    project.pages.map(({ id, title, questions }) => [
      id,
      title
        ? fillPipes(translate(title, language, language), () => "…")
        : texts.get(questions[0]?.id ?? ""),
    ]),
  );
});

const pageName = (project: Project, id: string) =>
  html`<span class="page-name"><b>${id}</b> ${pageTitles(project).get(id)}</span>`;

const brokenOff = ({ endings }: PageFigures) => endings.get("broken_off") ?? 0;

const commonReasons = ({ reasons }: PageFigures) =>
  [...reasons]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_REASONS)
    .map(([reason, count]) => `${reason} (${figure(count)})`)
    .join(", ");

export function breakOffSection({ project, pages }: Fieldwork): Section | null {
  if (pages.length === 0) return null;
  const section = { id: "break-offs", title: "Break-offs" };
  const { broken_off: name, ...others } = OTHER_OUTCOMES;
  const ended = pages.filter(({ endings }) =>
    [...endings.keys()].some((outcome) => outcome !== "complete"),
  );
  if (ended.length === 0) return { ...section, body: lead("Every interview ran to its end.") };

  const occurring = Object.entries(others).filter(([outcome]) =>
    ended.some(({ endings }) => endings.has(outcome)),
  );
  const rate = (page: PageFigures) => brokenOff(page) / page.reached;
  const highest = Math.max(...ended.map(rate));
  const rows = ended.map((page) => [
    html`${pageName(project, page.id)}<small>${commonReasons(page)}</small>`,
    meter(rate(page) / highest),
    `${(rate(page) * 100).toFixed(1)}%`,
    brokenOff(page),
    page.reached,
    ...occurring.map(([outcome]) => page.endings.get(outcome) ?? 0),
  ]);
  const head = ["Page", "", "Rate", name, "Reached it", ...occurring.map(([, title]) => title)];
  return {
    ...section,
    body: html`${lead(`${countOf(sumBy(pages, brokenOff), "interview")} broke off. These are the pages on which interviews ended early.`)}${figureTable(section.title, head, rows)}`,
  };
}

export function timeSection({ project, pages }: Fieldwork): Section | null {
  const timed = pages.flatMap(({ id, time }) => (time ? { id, ...time } : []));
  if (timed.length === 0) return null;
  const longest = Math.max(...timed.map(({ median }) => median));
  const rows = timed.map(({ id, median, lowerQuartile, upperQuartile, showings }) => [
    pageName(project, id),
    meter(median / longest),
    ...[median, lowerQuartile, upperQuartile].map(duration),
    showings,
  ]);
  const title = "Time on each page";
  return {
    id: "times",
    title,
    body: html`${figureTable(title, ["Page", "", "Median", "Lower quartile", "Upper quartile", "Times shown"], rows)}${note("Among the completes. In a loop, each round counts by itself.")}`,
  };
}

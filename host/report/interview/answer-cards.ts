import { uniqBy } from "es-toolkit";

import {
  describeProject,
  type AnswerSource,
  type MissingReason,
  type Project,
  type QuestionView,
  type RichText,
} from "@/lib/engine";
import { memoizeWeakly } from "@/lib/engine/memoize";
import { questionType } from "@/lib/engine/question-types";
import { keyOf, parseKey } from "@/lib/engine/round-path";
import { labelOf } from "@/lib/engine/text/answer-text";
import { countOf } from "@/utils/format";

import { mediaIdsIn } from "../../export/personal";
import { standingSteps } from "../../review/review-steps";
import { pill } from "../fieldwork/parts";
import { duration } from "../fieldwork/words";
import { html, type Html } from "../page/html";
import { drawAnswer } from "./answers";
import { remark, stimulusView } from "./answers/parts";
import { pageAnchor, pageName } from "./audit-card";
import { card, factList, type Fact } from "./cards";
import type { ShownInterview } from "./shown-interview";

const MISSING: Record<MissingReason, string> = {
  dont_know: "Don't know",
  refused: "No answer",
  unplayable: "It could not be played",
  interrupted: "It was interrupted",
};

const SOURCES: Record<AnswerSource, string> = {
  preset: "Preset",
  carried: "From the interview before",
  auto: "Answered by itself",
};

const variablesOf = memoizeWeakly(
  (project: Project) =>
    new Map(describeProject(project).variables.map((variable) => [variable.id, variable])),
);

function rich(runs: RichText): Html {
  const styled = runs.map(({ text, bold, italic }) => {
    const slanted = italic ? html`<i>${text}</i>` : text;
    return bold ? html`<b>${slanted}</b>` : slanted;
  });
  return html`<span class="typed">${styled}</span>`;
}

function illustrations(refs: readonly string[], shown: ShownInterview) {
  return (
    refs.length > 0 &&
    html`<div class="photos">${refs.map((ref) => stimulusView(ref, shown))}</div>`
  );
}

function questionBlock(
  question: QuestionView,
  changes: number | undefined,
  shown: ShownInterview,
): Html {
  const { id, key, type, text, instruction, missing, source } = question;
  if (questionType(type).takesNoAnswer)
    return html`<article data-question="${key}" data-type="${type}">
      <p>${rich(text)}</p>
      ${illustrations(question.illustrations, shown)}
    </article>`;

  const corrections = uniqBy(
    standingSteps(shown.steps).filter((step) => step.question === key),
    ({ part }) => part,
  );
  const tags = [
    shown.isPersonal(id) && pill("Personal"),
    source && pill(SOURCES[source]),
    changes ? pill(`Changed ${countOf(changes, "time")}`) : null,
    corrections.length > 0 && pill("Corrected", "info"),
  ];
  const content = [
    instruction && html`<p class="remark">${rich(instruction)}</p>`,
    illustrations(question.illustrations, shown),
    drawAnswer(question, shown) ||
      html`<p class="absent">${missing ? MISSING[missing] : "Skipped"}</p>`,
    corrections.map(({ part, before }) =>
      remark(`Before the correction${part ? ` of ${part}` : ""}: ${before}`),
    ),
  ];
  return html`<article data-question="${key}" data-type="${type}">
    <p class="tags"><bdi>${key}</bdi>${tags}</p>
    <h3>${rich(text)}</h3>
    ${content}
  </article>`;
}

/** A card for each page, in the order and the language of the interview. */
export function pageCards(shown: ShownInterview, jumps: ReadonlyMap<string, Html[]>): Html[] {
  const { language, interview } = shown;
  const changes = new Map(
    interview.answers.map((it) => [keyOf(it.questionId, it.round), it.changes]),
  );

  const times = new Map(
    interview.pageTimes.map((it) => [keyOf(it.pageId, it.round), duration(it.ms)]),
  );

  return shown.pages.map((page) => {
    const anchor = pageAnchor(page);
    const content = [
      page.text && html`<p>${rich(page.text)}</p>`,
      page.instruction && html`<p class="remark">${rich(page.instruction)}</p>`,
      illustrations(page.illustrations, shown),
      page.questions.map((question) => questionBlock(question, changes.get(question.key), shown)),
    ];
    return html`<section
      class="card asked"
      id="${anchor}"
      lang="${language.code}"
      dir="${language.rightToLeft ? "rtl" : "ltr"}"
    >
      <header>
        <h2>${pageName(page)}</h2>
        <bdi class="remark">${times.get(page.key)}</bdi>${jumps.get(anchor)}
      </header>
      ${content}
    </section>`;
  });
}

export function unplacedCard({ unplaced, version, files }: ShownInterview) {
  if (unplaced.length === 0) return undefined;
  const arrived = new Set(files.keys());
  const facts = unplaced.map((answer): Fact => {
    const { questionId, round, value, missing, other } = answer;
    const links = mediaIdsIn(answer, arrived).map(
      (id, at) => html` <a href="${files.get(id)}">File ${at + 1}</a>`,
    );
    const stored = missing ? MISSING[missing] : JSON.stringify(other ? { value, other } : value);
    return [keyOf(questionId, round), html`${stored}${links}`];
  });
  const cause = version
    ? "These do not fit the interview's questionnaire."
    : "The interview's questionnaire is not in the archive.";
  return card("unplaced", "Answers as they are stored", [remark(cause), factList(facts)]);
}

export function variableCard({ interview, version }: ShownInterview) {
  const facts = Object.entries(interview.variables).map(([key, value]): Fact => {
    const { id, path } = parseKey(key);
    const { label = id, valueLabels } = (version && variablesOf(version).get(id)) ?? {};
    const words = [value ?? []]
      .flat()
      .map((each) =>
        typeof each === "boolean" ? (each ? "Yes" : "No") : labelOf(String(each), valueLabels),
      );
    return [path.length > 0 ? `${label} (${path.join(", ")})` : label, words.join(", ")];
  });
  return facts.some(([, value]) => value) && card("variables", "Variables", factList(facts));
}

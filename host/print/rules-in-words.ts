import { DAY_PATTERN } from "@/lib/engine/days";
import type { Candidate } from "@/lib/engine/questionnaire/candidates";
import { findPart } from "@/lib/engine/questionnaire/outline";
import type { Block } from "@/lib/engine/schema/block.schema";
import type { Rotation } from "@/lib/engine/schema/fields.schema";
import type { Page } from "@/lib/engine/schema/page.schema";
import type { Question } from "@/lib/engine/schema/question.schema";
import type { Selection } from "@/lib/engine/schema/selection.schema";
import { formatDay } from "@/lib/engine/text/formats";

import {
  expressionInWords,
  itemsBehind,
  labelInWords,
  nameInWords,
  valueInWords,
} from "./plain-words";
import { joinWords, type Printing, type WordingKey } from "./printing";

/** The sentences that apply. */
export const sentences = (...all: unknown[]) =>
  all.flat().filter((one): one is string => typeof one === "string" && one !== "");

const onCondition = (printing: Printing, key: WordingKey, source: string | undefined) =>
  source && printing.say(key, { condition: expressionInWords(printing, source) });

const ifThen = (printing: Printing, source: string | undefined, result: string) =>
  source
    ? printing.say("ifThen", { condition: expressionInWords(printing, source), result })
    : result;

const orderOf = ({ say }: Printing, key: WordingKey, rotation: Rotation = "none") =>
  rotation !== "none" && say(key, { order: say(`order_${rotation}`) });

function placeInWords({ questionnaire, say }: Printing, id: string): string {
  const part = findPart(questionnaire.outline, id);
  return part?.kind === "page"
    ? say("page", { number: part.first + 1 })
    : say("block", { name: id });
}

/** A number, a day, a time, or an expression that gives one. */
export function limitInWords(printing: Printing, limit: string | number): string {
  if (typeof limit === "number" || /^\d+:\d+$/.test(limit)) return String(limit);
  return DAY_PATTERN.test(limit)
    ? formatDay(limit, printing.language)
    : expressionInWords(printing, limit);
}

/** Empty for the whole of a list. */
function selectionInWords(printing: Printing, selection: Selection | undefined): string {
  if (!selection) return "";
  const {
    say,
    questionnaire: { candidates },
  } = printing;
  const rules = candidates.rules(selection);
  const from = (key: WordingKey, ids: readonly string[] | undefined, word: "and" | "or" = "or") =>
    ids &&
    say(key, {
      question: joinWords(
        printing,
        word,
        ids.map((id) => nameInWords(printing, id)),
      ),
    });
  const ratings = rules.ratings?.map((code) =>
    valueInWords(printing, code, itemsBehind(printing, { name: rules.ratedIn ?? "", path: [] })),
  );
  const always = rules.always?.map((code) =>
    valueInWords(printing, code, candidates.selected(selection)),
  );
  return sentences(
    rules.roundsOf && say("roundsOf", { place: placeInWords(printing, rules.roundsOf) }),
    from("chosenIn", rules.chosenIn),
    from("chosenIn", rules.chosenInAll, "and"),
    from("notChosenIn", rules.notChosenIn),
    from("shownIn", rules.shownIn),
    rules.ratedIn &&
      say("ratedIn", {
        question: nameInWords(printing, rules.ratedIn),
        value: joinWords(printing, "or", ratings ?? []),
      }),
    rules.topOf &&
      say("topOf", { question: nameInWords(printing, rules.topOf), number: rules.top ?? 1 }),
    onCondition(printing, "where", rules.where),
    rules.pick && say(`pick_${rules.pickBy ?? "random"}`, { number: rules.pick }),
    always && say("always", { value: joinWords(printing, "and", always) }),
  ).join("; ");
}

export function optionRules(printing: Printing, option: Candidate): string[] {
  const { say } = printing;
  return sentences(
    onCondition(printing, "showIf", option.showIf),
    (["exclusive", "anchor", "other", "notApplicable"] as const).map(
      (key) => option[key] && say(key),
    ),
    option.points !== undefined && say("points", { number: option.points }),
    option.goTo && say("goTo", { place: placeInWords(printing, option.goTo) }),
    option.end && say(`end_${option.end}`),
  );
}

export function questionRules(printing: Printing, question: Question): string[] {
  const { say, questionnaire } = printing;
  const { preset, presetFrom, orderLike, imageFrom, checks = [], rowChecks = [] } = question;
  const [options, columns] = [question.optionsFrom, question.columnsFrom].map((from) =>
    selectionInWords(printing, from),
  );
  const presets = [preset ?? []]
    .flat()
    .map((value) =>
      valueInWords(
        printing,
        value instanceof Object ? JSON.stringify(value) : value,
        questionnaire.candidates.options(question),
      ),
    );
  const value = presetFrom ? expressionInWords(printing, presetFrom) : presets.join(", ");
  return sentences(
    onCondition(printing, "showIf", question.showIf),
    onCondition(printing, "requiredIf", question.requiredIf),
    options && say("options", { selection: options }),
    columns && say("columnsFrom", { selection: columns }),
    orderLike
      ? say("order", { order: say("orderLike", { question: nameInWords(printing, orderLike) }) })
      : orderOf(printing, "order", question.rotate),
    orderOf(printing, "columnOrder", question.rotateColumns),
    orderOf(printing, "groupOrder", question.rotateGroups),
    imageFrom && say("imageFrom", { value: nameInWords(printing, imageFrom) }),
    value && say("preset", { value }),
    (["autoAnswer", "anchor", "carry", "personal"] as const).map(
      (key) => question[key] && say(key),
    ),
    [...checks, ...rowChecks].map(({ rule, message, warn }) =>
      say(warn ? "warning" : "check", {
        condition: expressionInWords(printing, rule),
        message: labelInWords(printing, message),
      }),
    ),
  );
}

export function rulesOnArriving(printing: Printing, page: Page): string[] {
  const { say, sayParam } = printing;
  return sentences(
    onCondition(printing, "showIf", page.showIf),
    orderOf(printing, "order", page.rotate),
    page.imageFrom && say("imageFrom", { value: nameInWords(printing, page.imageFrom) }),
    (["anchor", "noReturn"] as const).map((key) => page[key] && say(key)),
    (["minSec", "maxSec"] as const).map((key) => page[key] && sayParam(key, { a: page[key] })),
  );
}

export function rulesOnLeaving(printing: Printing, { screenOutIf, endIf, jumps }: Page): string[] {
  const { say } = printing;
  return sentences(
    screenOutIf && ifThen(printing, screenOutIf, say("end_screened_out")),
    endIf && ifThen(printing, endIf, say("end_complete")),
    jumps?.map((jump) =>
      ifThen(printing, jump.if, say("goTo", { place: placeInWords(printing, jump.to) })),
    ),
  );
}

export function blockRules(
  printing: Printing,
  { showIf, rotate, pick, pickBy = "random", anchor, loop }: Block,
): string[] {
  const { say, sayParam } = printing;
  const repeats = sentences(
    loop?.over && sentences(say("loopOver"), selectionInWords(printing, loop.over)).join(": "),
    loop?.times !== undefined && say("loopTimes", { number: limitInWords(printing, loop.times) }),
    loop?.open && say("loopOpen"),
    (["min", "max"] as const).map((key) => loop?.[key] && sayParam(key, { a: loop[key] })),
    orderOf(printing, "order", loop?.rotate),
  );
  return sentences(
    onCondition(printing, "showIf", showIf),
    pick && say("pickParts", { selection: say(`pick_${pickBy}`, { number: pick }) }),
    orderOf(printing, "order", rotate),
    anchor && say("anchor"),
    repeats.join(" · "),
  );
}

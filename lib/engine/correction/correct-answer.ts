import { barcodeKey } from "../barcodes";
import { nearMiss } from "../check/near-miss";
import { scalarsOf } from "../expressions/values";
import type { StoredAnswer } from "../interview/content.types";
import { isSlotShown } from "../interview/pages";
import type { SentInterview } from "../interview/sent-content";
import type { LiveQuestion } from "../interview/state.types";
import { errorOf, warningsOf } from "../interview/validation";
import { LIMITS } from "../limits";
import { sameJson } from "../records";
import { parseKey } from "../round-path";
import type { Project } from "../schema/project.schema";
import { correctedContent, retraceSent, type Retraced } from "./retrace-sent";
import { answerAsTyped, answerReadings, partAsTyped, type AnswerEdit } from "./typed-answer";

const LISTED_CODES = 20;

/** The engine refuses a correction. The message says why. */
export class CorrectionError extends Error {}

export interface Correction {
  /** Such as `Q5` or `AGE[2]`. */
  readonly key: string;
  /** The row or cell of a grid, such as `cola.price`. `before` and `after` are then its values. */
  readonly part: string;
  readonly entry: StoredAnswer;
  readonly before: string;
  readonly after: string;
}

const slotsOf = ({ state }: Retraced) =>
  state.route.flatMap((page) => page.slots.map((slot) => ({ page, slot })));

/** `Q9.cola.price` is a cell of the grid `Q9`. */
function findQuestion(retraced: Retraced, name: string) {
  const { live, questionnaire } = retraced.state;
  const names = (key: string) => name === key || name.startsWith(`${key}.`);
  const [key] = [...live.keys()].filter(names).sort((a, b) => b.length - a.length);
  const { slot } = slotsOf(retraced).find((found) => found.slot.key === key) ?? {};
  if (!slot?.live) {
    const { id } = parseKey(name.replace(/\.[^\]]*$/, ""));
    const rounds = [...live.values()].filter(({ asked }) => asked.id === id).map((it) => it.key);
    if (rounds.length > 0) throw new CorrectionError(`name one of ${rounds.join(", ")}`);
    if (questionnaire.questions.has(id))
      throw new CorrectionError("it is not on this interview's route");
    const near = nearMiss(id, [...questionnaire.questions.keys()]);
    throw new CorrectionError(`there is no such question${near ? `; did you mean ${near}?` : ""}`);
  }

  const { type, options } = slot.live.asked;
  if (!isSlotShown(slot)) throw new CorrectionError("it follows from an earlier answer");
  if (type.measured || type.mediaIds)
    throw new CorrectionError("what the device measured or recorded cannot be corrected");
  if (name === slot.key) return { live: slot.live, path: [] };

  const part = name.slice(slot.key.length + 1);
  const named =
    options.find(({ code }) => part === code) ??
    options.find(({ code }) => part.startsWith(`${code}.`));
  const typedCode = named?.code ?? part.replace(/\..*/, "");
  const row = named ?? options.find(({ code }) => barcodeKey(code) === barcodeKey(typedCode));
  if (!row || type.kind !== "byOption") throw new CorrectionError("the question has no such row");
  const column = part.slice(typedCode.length + 1);
  return { live: slot.live, path: column ? [row.code, column] : [row.code] };
}

/** The edit as the question stores it, or nothing if the question would drop a part of it. */
function storable({ asked }: LiveQuestion, edit: AnswerEdit): AnswerEdit[] {
  const { type, question } = asked;
  const { value, missing, other = {} } = edit;
  if (missing && !(missing === "dont_know" ? question.dontKnow : question.noAnswer)) return [];
  if (value === null) return [edit];
  const { data, success } = type.value.safeParse(value);
  if (!success || Object.values(other).some((text) => text.length > LIMITS.otherLength)) return [];
  const accepted = type.accept ? type.accept(data, asked) : data;
  const kept = type.prune ? type.prune(accepted, asked) : accepted;
  return scalarsOf(kept).length === scalarsOf(value).length ? [{ ...edit, value: kept }] : [];
}

function refusalOf({ asked }: LiveQuestion, typed: string): string {
  if (asked.type.kind === "day") return `"${typed}" is not a day; write it like 2027-03-24`;
  const lists = (["options", "columns"] as const).flatMap((list) => {
    const codes = asked[list].map(({ code, exclusive }) => (exclusive ? `${code} (alone)` : code));
    const more = codes.length > LISTED_CODES ? " …" : "";
    return codes.length > 0
      ? `; its ${list} are ${codes.slice(0, LISTED_CODES).join(", ")}${more}`
      : [];
  });
  return `"${typed}" is not an answer that this ${asked.question.type} question offered${lists.join("")}`;
}

/** Why Next would refuse each answer, by key. */
function errorsOf(retraced: Retraced): Map<string, string> {
  return new Map(
    slotsOf(retraced).flatMap(({ page, slot }) => {
      const error = !retraced.unasked.has(slot.key) && errorOf(page.context, slot);
      return error ? [[slot.key, error.text] as const] : [];
    }),
  );
}

function typedForm(live: LiveQuestion, path: readonly string[]): string {
  const answer = { ...live, missing: live.given?.missing };
  return path.length > 0 ? partAsTyped(answer, path) : answerAsTyped(answer);
}

/** What changes besides the corrected answers. The sentences name questions and hold no answers. */
function sideEffects(before: Retraced, after: Retraced): string[] {
  const answered = [...before.state.live.values()].filter(
    ({ value, given }) => value !== null || given?.missing,
  );
  const isChanged = ({ key, value }: LiveQuestion) => {
    const now = after.state.live.get(key);
    const isCorrected = after.state.given.get(key) !== before.state.given.get(key);
    return now && !isCorrected && !sameJson(now.value, value);
  };
  const isMissing = ({ state, unasked }: Retraced, key: string) =>
    state.live.has(key) && unasked.has(key);
  const refusedBefore = errorsOf(before);
  const keysByEffect = {
    "Drops out": answered.map(({ key }) => key).filter((key) => !after.state.live.has(key)),
    "Changes with it": answered.filter(isChanged).map(({ key }) => key),
    "Now missing": [...after.unasked].filter(
      (key) => isMissing(after, key) && !isMissing(before, key),
    ),
    "No longer passes its check": [...errorsOf(after).keys()].filter(
      (key) => !refusedBefore.has(key),
    ),
  };
  const [was, is] = [before.ending.outcome, after.ending.outcome];
  return [
    ...(was === is ? [] : [`The outcome changes from ${was} to ${is}`]),
    ...Object.entries(keysByEffect).flatMap(([effect, keys]) =>
      keys.length > 0 ? `${effect}: ${keys.join(", ")}` : [],
    ),
  ];
}

/** Corrections are always applied to the interview as it was sent, which never changes. */
export function openCorrections(project: Project, sent: SentInterview) {
  const retrace = (corrections: readonly StoredAnswer[]) => retraceSent(project, sent, corrections);

  return {
    /** Checks a typed answer as Next would, after the `earlier` corrections. */
    check(
      earlier: readonly StoredAnswer[],
      {
        question,
        typed,
        now,
      }: { readonly question: string; readonly typed: string; readonly now: string },
    ): Correction & { readonly warnings: readonly string[] } {
      if (sent.answers.length === 0) throw new CorrectionError("the interview has no answers");
      const before = retrace(earlier);
      const { live, path } = findQuestion(before, question.trim());
      const { key, round, asked, given } = live;
      const { source: _source, missing: _missing, other: _other, ...kept } = given ?? {};
      const base = { ...kept, questionId: asked.id, round, answeredAt: given?.answeredAt || now };

      let firstError: string | undefined;
      for (const edit of answerReadings(live, path, typed).flatMap((it) => storable(live, it))) {
        const entry = { ...base, ...edit };
        const after = retrace([...earlier, entry]);
        if (after.refusesConsent)
          throw new CorrectionError('this answer withdraws consent; use "erase"');
        const error = errorsOf(after).get(key);
        firstError ??= error;
        if (error) continue;

        const [warned = [], warns = []] = [before, after].map(({ state }) =>
          state.route.flatMap(warningsOf),
        );
        return {
          key,
          part: path.join("."),
          entry,
          before: before.unasked.has(key) ? "" : typedForm(live, path),
          after: typedForm(after.state.live.get(key) ?? live, path),
          warnings: warns.filter((warning) => !warned.includes(warning)),
        };
      }
      throw new CorrectionError(firstError ?? refusalOf(live, typed));
    },

    /** The interview with the `next` corrections, and what else that changes from the `earlier`. */
    apply(earlier: readonly StoredAnswer[], next: readonly StoredAnswer[]) {
      const after = retrace(next);
      return {
        content: correctedContent(sent, retrace([]), after),
        effects: sideEffects(retrace(earlier), after),
      };
    },
  };
}

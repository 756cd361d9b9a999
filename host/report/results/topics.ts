import { sortBy, uniqBy } from "es-toolkit/array";

import type { OptionView } from "@/lib/engine";
import { stopCount } from "@/lib/engine/question-types/number-scale";

import { entryOf } from "../../maps";
import type { Part } from "./results.types";
import { VARIABLE, type Subject } from "./subjects";

/** One section of the report: a question or variable, in all the versions in which it means the same. */
export interface Topic extends Pick<Subject, "id" | "type" | "text" | "picture" | "isRepeated"> {
  /** The id, with an ending if a newer version has another question of that id. */
  readonly anchor: string;
  readonly items?: readonly OptionView[];
  readonly parts: readonly Part[];
  /** As each version has it, newest first. */
  readonly subjects: readonly Subject[];
}

export const partKey = ({ kind, code }: Part) => (code === undefined ? kind : `${kind} ${code}`);

/** Answers on different scales, or of different types, must never be averaged together. */
function meaningOf({ id, type, items, isRepeated, partsIn }: Subject): string {
  const measured = partsIn().map((part) => [
    "scale" in part && part.scale && [part.scale.min, part.scale.max, stopCount(part.scale)],
    "unit" in part && part.unit,
    "several" in part && part.several,
  ]);
  return JSON.stringify([id, type, Boolean(items), isRepeated, type !== VARIABLE && measured[0]]);
}

const eachCodeOnce = <Item extends { readonly code: string }>(lists: (readonly Item[])[]) =>
  lists.length === 1 && lists[0] ? lists[0] : uniqBy(lists.flat(), ({ code }) => code);

/** The newest wording, with the options, columns and measures of every version. */
function mergedParts(subjects: readonly Subject[]): Part[] {
  const all = subjects.flatMap((subject) => subject.partsIn());
  return uniqBy(all, partKey).map((newest) => {
    const versions = all.filter((part) => partKey(part) === partKey(newest));
    const lists = (["options", "columns", "measures"] as const)
      .filter((name) => Reflect.get(newest, name))
      .map((name) => [name, eachCodeOnce(versions.map((part) => Reflect.get(part, name) ?? []))]);
    return { ...newest, ...Object.fromEntries(lists) };
  });
}

/** `subjects` are those of the newest version first. Variables follow the questions, and what has no result comes last. */
export function topicsOf(subjects: readonly Subject[]): Topic[] {
  const byMeaning = new Map<string, [Subject, ...Subject[]]>();
  for (const subject of subjects) {
    const same = entryOf(byMeaning, meaningOf(subject), (): [Subject] => [subject]);
    if (same[0] !== subject) same.push(subject);
  }

  const uses = new Map<string, number>();
  const topics = Array.from(byMeaning.values(), (same): Topic => {
    const [newest] = same;
    const earlier = uses.get(newest.id) ?? 0;
    uses.set(newest.id, earlier + 1);
    return {
      ...newest,
      anchor: earlier > 0 ? `${newest.id}-earlier-${earlier}` : newest.id,
      items: newest.items && eachCodeOnce(same.map(({ items }) => items ?? [])),
      parts: mergedParts(newest.type === VARIABLE ? [newest] : same),
      subjects: same,
    };
  });
  return sortBy(topics, [
    ({ type, parts }) => (parts.length === 0 ? 2 : Number(type === VARIABLE)),
  ]);
}

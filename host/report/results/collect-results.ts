import type { OptionView, Project } from "@/lib/engine";
import { findByCode } from "@/lib/engine/lists/find-item";
import { isBlank } from "@/lib/engine/question-types/toolkit";
import { codesOfPath, parseKey } from "@/lib/engine/round-path";

import { countUp, entryOf, type Counts } from "../../maps";
import { kindOf } from "./kinds";
import { openSplits, type Split } from "./splits";
import { subjectsOf, VARIABLE, type Respondent, type ResultAnswer, type Subject } from "./subjects";
import { Tally } from "./tally";
import { createTextList, type TextList } from "./text-list";
import { partKey, topicsOf, type Topic } from "./topics";
import { withheldIds } from "./withheld";

/** The room for all lists of texts together, in the page and in memory. */
const TEXT_BYTES = 5_000_000;

export const EVERYBODY: OptionView = { code: "", label: "Total" };
/** In place of an item's code, where no items are compared. */
export const NO_ITEM = "";

/** One group's answers to one topic, and in a loop to one of its items. */
export interface Cell {
  interviews: number;
  answered: number;
  lastRespondent: number;
  /** Those who were asked and gave no value, by the reason. */
  readonly gaps: Counts;
  readonly tallies: Map<string, Tally>;
}

export interface TopicResult extends Topic {
  /** By the item's code, and then by the group. */
  readonly cells: Map<string, Map<OptionView, Cell>>;
  readonly texts: TextList;
  readonly picturesShown: Set<string>;
}

export interface Results {
  readonly topics: readonly TopicResult[];
  readonly splits: readonly Split[];
  /** The number of interviews in each group, and under `EVERYBODY` in all. */
  readonly sizes: ReadonlyMap<OptionView, number>;
  add(respondent: Respondent): void;
}

interface Version {
  readonly contentHash: string;
  readonly project: Project;
}

const newCell = (): Cell => ({
  interviews: 0,
  answered: 0,
  lastRespondent: 0,
  gaps: new Map(),
  tallies: new Map(),
});
const newGroups = () => new Map<OptionView, Cell>();
const newTally = () => new Tally();

const listsTexts = ({ parts, subjects }: Topic) =>
  parts.some((part) => kindOf(part).listTexts) ||
  subjects.some(({ options }) => options.some(({ other }) => other));

/** Counts interviews one at a time, and keeps none. `versions` has the newest first. */
export function collectResults(versions: readonly Version[], by: readonly string[] = []): Results {
  const projects = versions.map(({ project }) => project);
  const withheld = withheldIds(projects);
  const subjectLists = projects.map((project) =>
    subjectsOf(project).filter(({ id }) => !withheld.has(id)),
  );
  const merged = topicsOf(subjectLists.flat());
  const textRoom = TEXT_BYTES / merged.filter(listsTexts).length;
  const topics = merged.map((topic): TopicResult => ({
    ...topic,
    cells: new Map(),
    texts: createTextList(textRoom),
    picturesShown: new Set(),
  }));
  const splits = openSplits(by, topics, projects, withheld);

  const topicOf = new Map(
    topics.flatMap((topic) => topic.subjects.map((subject) => [subject, topic] as const)),
  );
  const lookups = subjectLists.map(
    (subjects) =>
      new Map(subjects.map((subject) => [subject.id, { subject, topic: topicOf.get(subject) }])),
  );
  const byHash = new Map(versions.map(({ contentHash }, at) => [contentHash, lookups[at]]));
  const sizes = new Map([[EVERYBODY, 0]]);
  let respondents = 0;

  function count(
    topic: TopicResult,
    subject: Subject,
    answer: ResultAnswer,
    respondent: Respondent,
    groups: readonly OptionView[],
  ) {
    const item = (topic.items && codesOfPath(answer.round).at(-1)) ?? NO_ITEM;
    const ofItem = entryOf(topic.cells, item, newGroups);
    const cells = groups.map((group) => entryOf(ofItem, group, newCell));
    const isEmpty = isBlank(answer.value);
    const shown = isEmpty ? undefined : subject.read(answer, respondent);
    for (const cell of cells) {
      if (shown) {
        cell.answered++;
        if (cell.lastRespondent !== respondents) cell.interviews++;
        cell.lastRespondent = respondents;
      } else countUp(cell.gaps, isEmpty ? (answer.missing ?? "skipped") : "unreadable");
    }
    if (!shown) return;

    function addText(text: string, about?: string) {
      if (!text.trim()) return;
      const place = [findByCode(topic.items ?? [], item)?.label, about].filter(Boolean).join(" · ");
      topic.texts.add(
        text.trim(),
        place,
        groups.slice(1).map(({ label }) => label),
      );
    }
    if (shown.picture) topic.picturesShown.add(shown.picture);
    for (const [code, text] of Object.entries(answer.other ?? {}))
      addText(text, findByCode(subject.options, code)?.label);

    const counted = { ...shown, addText };
    for (const part of topic.type === VARIABLE
      ? topic.parts
      : subject.partsIn(respondent.language)) {
      const kind = kindOf(part);
      kind.listTexts?.(part, counted);
      for (const cell of cells) {
        const tally = entryOf(cell.tallies, partKey(part), newTally);
        tally.answered++;
        kind.count?.(part, counted, tally);
      }
    }
  }

  function add(respondent: Respondent): void {
    const ofVersion = byHash.get(respondent.contentHash) ?? lookups[0] ?? new Map<string, never>();
    const groups = [EVERYBODY, ...splits.flatMap((split) => split.groupsOf(respondent, ofVersion))];
    for (const group of groups) sizes.set(group, (sizes.get(group) ?? 0) + 1);
    respondents++;

    const calculated = Object.entries(respondent.variables).flatMap(([key, value]) => {
      const { id, path } = parseKey(key);
      return isBlank(value) ? [] : { questionId: id, value, round: path };
    });
    for (const answer of [...respondent.answers, ...calculated]) {
      const { topic, subject } = ofVersion.get(answer.questionId) ?? {};
      // A variable's newest labels also name the values from before it had them.
      const reader = topic?.type === VARIABLE ? topic.subjects[0] : subject;
      if (topic && reader) count(topic, reader, answer, respondent, groups);
    }
  }

  return { topics, splits, sizes, add };
}

import { uniq, uniqBy } from "es-toolkit/array";

import { own, type OptionView, type Project, type QuestionTypeName } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { findByCode } from "@/lib/engine/lists/find-item";
import { questionType, type AnyQuestionType } from "@/lib/engine/question-types";
import { languageName } from "@/utils/language-name";

import { HostError } from "../../host-error";
import { VARIABLE, variableCodes, type Respondent, type Subject } from "./subjects";
import type { Topic } from "./topics";

const MAX_GROUPS = 50;
const FIELD_PREFIX = "assignment.";
const SPLITTING_KINDS: readonly unknown[] = ["code", "codes", "number", "text", "day", "time"];

type SubjectsById = ReadonlyMap<string, { readonly subject: Subject }>;

/** What `--by` names. */
export interface Split {
  readonly name: string;
  readonly label: string;
  /** A multiple choice may put a respondent into several groups, and a missing answer into none. */
  groupsOf(respondent: Respondent, ofVersion: SubjectsById): OptionView[];
  /** The groups that anybody was in, in the questionnaire's order. */
  groups(): OptionView[];
}

interface Source extends Pick<Split, "name" | "label"> {
  readonly options: readonly OptionView[];
  read(respondent: Respondent, ofVersion: SubjectsById): unknown;
}

const makesGroups = ({ kind, ranksOptions }: AnyQuestionType) =>
  SPLITTING_KINDS.includes(kind) && !ranksOptions;

function topicSource({ id, type, text, items, isRepeated, subjects }: Topic): Source {
  if (items || isRepeated)
    throw new HostError(
      `--by ${id}: it has a value for each round of a loop. Split by a variable that sums them up.`,
    );
  if (type !== VARIABLE && !makesGroups(questionType(type as QuestionTypeName)))
    throw new HostError(
      `--by ${id}: a ${type} question makes no groups. Split by a variable that reads a part of it.`,
    );
  return {
    name: id,
    label: text,
    options: uniqBy(
      subjects.flatMap(({ options }) => options),
      ({ code }) => code,
    ),
    read({ answers, variables }, ofVersion) {
      if (type === VARIABLE) return own(variables, id);
      const meansTheSame = subjects.some((subject) => subject === ofVersion.get(id)?.subject);
      return meansTheSame ? answers.find(({ questionId }) => questionId === id)?.value : null;
    },
  };
}

const fieldSource = (field: string): Source => ({
  name: field,
  label: `The assignment’s ${field}`,
  options: [],
  read: ({ assignment }) => own(assignment?.fields, field),
});

const languageSource = (versions: readonly Project[]): Source => ({
  name: "language",
  label: "The interview’s language",
  options: uniq(versions.flatMap(({ languages = [] }) => languages)).map((code) => ({
    code,
    label: languageName(code),
  })),
  read: ({ language }) => language,
});

function createSplit({ name, label, options, read }: Source): Split {
  const seen = new Map<string, OptionView>();
  function groupOf(code: string): OptionView {
    const group = seen.get(code) ?? { code, label: findByCode(options, code)?.label ?? code };
    if (seen.set(code, group).size <= MAX_GROUPS) return group;
    throw new HostError(
      `--by ${name}: it has more than ${MAX_GROUPS} different values. Split by a variable that groups them.`,
    );
  }
  const placeOf = ({ code }: OptionView) =>
    options.findIndex((option) => option.code === code) + 1 || options.length + 1;
  const inOrder = (a: OptionView, b: OptionView) =>
    placeOf(a) - placeOf(b) ||
    Number(a.code) - Number(b.code) ||
    a.code.localeCompare(b.code, "en");
  return {
    name,
    label,
    groupsOf: (respondent, ofVersion) =>
      variableCodes(read(respondent, ofVersion), options).filter(Boolean).map(groupOf),
    groups: () => [...seen.values()].sort(inOrder),
  };
}

/** Throws if a name is unknown or cannot split the results. Names match in any case. */
export function openSplits(
  names: readonly string[],
  topics: readonly Topic[],
  versions: readonly Project[],
  withheld: ReadonlySet<string>,
): Split[] {
  const sources = new Map<string, () => Source>();
  sources.set("interview_language", () => languageSource(versions));
  for (const field of versions.flatMap(({ assignments }) => Object.keys(assignments?.fields ?? {})))
    for (const name of [field, FIELD_PREFIX + field]) sources.set(name, () => fieldSource(field));
  for (const topic of topics) sources.set(topic.anchor, () => topicSource(topic));
  for (const id of withheld) {
    sources.set(id, () => {
      throw new HostError(
        `--by ${id}: it is personal, a location or an interviewer's name, so a client must not see it.`,
      );
    });
  }

  function sourceOf(name: string): Source {
    const known = [...sources.keys()].find((key) => key.toLowerCase() === name.toLowerCase());
    const open = sources.get(name) ?? sources.get(known ?? "");
    if (open) return open();
    const meant = nearMiss(name, sources.keys());
    throw new HostError(
      `--by ${name}: no question, variable, split or assignment field has that name.${meant ? ` Did you mean ${meant}?` : ""}`,
    );
  }
  const typed = names.flatMap((name) => (sources.has(name) ? name : name.split(",")));
  return uniqBy(
    typed.map((name) => sourceOf(name.trim())),
    ({ label, name }) => name + label,
  ).map(createSplit);
}

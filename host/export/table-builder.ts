import type { ExportField } from "@/lib/engine";

import { entryOf } from "../maps";
import type { Cell, Field, ResponseSet, Table } from "./table.types";
import { createNamer } from "./unique-names";

const NAME_BYTES = 64;

/** The questionnaire version that asks for a field. */
export interface VersionTag {
  readonly number: number;
  /** 0 for the newest version, 1 for the one before it, and so on. */
  readonly age: number;
  /** The version has no interviews yet. It reserves its names and adds no column. */
  readonly unused?: boolean;
}

interface FieldRequest extends Omit<ExportField, "kind">, Pick<Field, "kind" | "question" | "set"> {
  /** Fields of one group stand together. */
  readonly group: string;
  /** Tells apart fields of one name, such as row `1_2` of round `1` and row `2` of round `1_1`. */
  readonly identity?: readonly (string | undefined)[];
  readonly version?: VersionTag;
}

/** A field's place in a row, known once the table is built. */
export interface Slot {
  readonly index: number;
}

/** Each wording with the newest version that uses it. */
type Wordings = Map<string, number | undefined>;

interface MergedField {
  index: number;
  /** The oldest version that has the field, and the field's place among that version's. */
  seniority: readonly [age: number, place: number];
  readonly request: FieldRequest;
  readonly labels: Wordings;
  readonly valueLabels: Map<string, Wordings>;
}

export type TableBuilder = ReturnType<typeof createTableBuilder>;

function allWordings(wordings: Wordings): string {
  return [...wordings]
    .map(([text, version], place) => (place === 0 ? text : `[version ${version}: ${text}]`))
    .join(" ");
}

/** Names go to the oldest fields first, so that no later version can take a column's name. */
function nameFields(fields: readonly MergedField[]) {
  const [nameOf, setNameOf] = [createNamer(NAME_BYTES), createNamer(NAME_BYTES - "$".length)];
  const sets = new Map<string, ResponseSet>();
  const oldestFirst = [...fields].sort(
    ({ seniority: a }, { seniority: b }) => b[0] - a[0] || a[1] - b[1],
  );
  return oldestFirst.map((field) => {
    const { name, set, question } = field.request;
    const shared =
      set &&
      entryOf(sets, JSON.stringify([question, set.name]), () => ({
        ...set,
        name: setNameOf(set.name),
      }));
    return { field, name: nameOf(name), set: shared };
  });
}

/** Merges several versions, newest first. Versions that request the same field share its column. */
export function createTableBuilder(name: string) {
  const groups = new Map<string, Map<string, MergedField>>();
  let requests = 0;
  let width = 0;

  function slot(request: FieldRequest): Slot {
    const { version } = request;
    const group = entryOf(groups, request.group, () => new Map<string, MergedField>());
    // A question whose type changed measures something else, and gets columns of its own.
    const key = JSON.stringify([
      request.name,
      request.identity,
      request.kind,
      request.question?.type,
    ]);
    const seniority = [version?.age ?? Number.MAX_SAFE_INTEGER, requests++] as const;
    const field = entryOf(group, key, (): MergedField => ({
      index: -1,
      seniority,
      request,
      labels: new Map(),
      valueLabels: new Map(),
    }));
    if (seniority[0] > field.seniority[0]) field.seniority = seniority;
    if (version?.unused) return field;

    entryOf(field.labels, request.label, () => version?.number);
    for (const { code, label } of request.valueLabels ?? []) {
      const wordings = entryOf(field.valueLabels, code, (): Wordings => new Map());
      entryOf(wordings, label, () => version?.number);
    }
    return field;
  }

  function build(): Table {
    const merged = [...groups.values()].flatMap((group) => [...group.values()]);
    width = 0;
    for (const field of merged) if (field.labels.size > 0) field.index = width++;

    const named = nameFields(merged).filter(({ field }) => field.index >= 0);
    const fields = named
      .sort((a, b) => a.field.index - b.field.index)
      .map(({ field: { request, labels, valueLabels }, ...names }): Field => ({
        ...names,
        label: allWordings(labels),
        kind: request.kind,
        ordinal: request.ordinal,
        valueLabels: new Map(
          [...valueLabels].map(([code, wordings]) => [code, allWordings(wordings)]),
        ),
        question: request.question,
      }));
    return { name, fields };
  }

  return { name, slot, build, emptyRow: () => new Array<Cell>(width).fill(null) };
}

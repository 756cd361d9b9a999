import type { ExportField } from "@/lib/engine";

import { entryOf } from "../maps";
import type { Cell, Field, Table } from "./table.types";
import { createNamer } from "./unique-names";

const NAME_BYTES = 64;

interface FieldRequest extends ExportField, Pick<Field, "question"> {
  /** Fields of one group stand together. */
  readonly group: string;
  /** Tells apart fields of one name, such as row `1_2` of round `1` and row `2` of round `1_1`. */
  readonly identity?: readonly (string | undefined)[];
  /** The questionnaire version that asks for the field. */
  readonly version?: number;
}

/** A field's place in a row, known once the table is built. */
export interface Slot {
  readonly index: number;
}

/** Each wording with the newest version that uses it. */
type Wordings = Map<string, number | undefined>;

interface MergedField {
  index: number;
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

/** Lines up several versions, newest first: those that ask for the same field share its column. */
export function createTableBuilder(name: string) {
  const groups = new Map<string, Map<string, MergedField>>();
  let width = 0;

  function slot(request: FieldRequest): Slot {
    const group = entryOf(groups, request.group, () => new Map<string, MergedField>());
    // A question whose type changed measures something else, and gets columns of its own.
    const key = JSON.stringify([
      request.name,
      request.identity,
      request.kind,
      request.question?.type,
    ]);
    const field = entryOf(group, key, (): MergedField => ({
      index: -1,
      request,
      labels: new Map(),
      valueLabels: new Map(),
    }));

    entryOf(field.labels, request.label, () => request.version);
    for (const { code, label } of request.valueLabels ?? []) {
      const wordings = entryOf(field.valueLabels, code, (): Wordings => new Map());
      entryOf(wordings, label, () => request.version);
    }
    return field;
  }

  function build(): Table {
    const nameOf = createNamer(NAME_BYTES);
    const merged = [...groups.values()].flatMap((group) => [...group.values()]);
    width = merged.length;
    const fields = merged.map((field, index): Field => {
      field.index = index;
      return {
        name: nameOf(field.request.name),
        label: allWordings(field.labels),
        kind: field.request.kind,
        valueLabels: new Map(
          [...field.valueLabels].map(([code, wordings]) => [code, allWordings(wordings)]),
        ),
        question: field.request.question,
      };
    });
    return { name, fields };
  }

  return { name, slot, build, emptyRow: () => new Array<Cell>(width).fill(null) };
}

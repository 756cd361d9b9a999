import { own } from "@/lib/engine";
import { childAt, type Path } from "@/lib/engine/check/place";

import type { Written } from "./conversion.types";
import type { FormRow } from "./form-row";

/** The columns from which a property is made, unless a column has its own name. */
const COLUMNS: Record<string, readonly string[]> = {
  id: ["name", "form_id"],
  code: ["name"],
  title: ["label", "form_title"],
  text: ["label"],
  instruction: ["hint"],
  help: ["guidance_hint"],
  showIf: ["relevant"],
  requiredIf: ["required"],
  message: ["constraint_message"],
  limitMessage: ["constraint_message"],
  checks: ["constraint"],
  params: ["parameters", "constraint"],
  where: ["choice_filter"],
  optionsFrom: ["type"],
  options: ["type"],
  preset: ["default"],
  presetFrom: ["calculation", "default"],
  value: ["calculation", "default"],
  loop: ["repeat_count", "type"],
  mediaRefs: ["image", "audio", "video"],
  imageRef: ["image"],
};

/** A feature such as `selfCompletion` with its usual settings. It is the one empty value that is kept. */
export const TURNED_ON: Written = Object.freeze({});

export type Places = ReturnType<typeof createPlaces>;

/** Remembers the row of each part, so that a problem that `check` finds can name its cell. */
export function createPlaces() {
  const rows = new WeakMap<object, FormRow>();
  const isEmpty = (value: unknown) =>
    value === undefined ||
    (typeof value === "object" && value !== TURNED_ON && Object.keys(value ?? {}).length === 0);

  return {
    /** The part without its empty properties. */
    from(row: FormRow | undefined, part: Written): Written {
      const written = Object.fromEntries(
        Object.entries(part).filter(([, value]) => !isEmpty(value)),
      );
      if (row) rows.set(written, row);
      return written;
    },

    cellAt(definition: Written, path: Path): string | undefined {
      let part: unknown = definition;
      let [row, keys] = [rows.get(definition), [] as string[]];
      for (const key of path) {
        part = childAt(part, key);
        const partRow = part instanceof Object ? rows.get(part) : undefined;
        [row, keys] = partRow ? [partRow, []] : [row, [...keys, ...String(key).split(".")]];
      }
      const columns = [
        keys.slice(0, 2).join("."),
        ...keys.reverse().flatMap((key) => [key, ...(own(COLUMNS, key) ?? [])]),
      ];
      return row?.place(columns.find((column) => row.text(column)) ?? null);
    },
  };
}

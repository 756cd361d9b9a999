import { z } from "zod";
import { own } from "../../records";
import { code } from "../../schema/fields.schema";
import { columnList } from "../../schema/option.schema";
import { applyExclusive } from "../basic/multi";
import {
  CHOSEN_LABELS,
  defineQuestionType,
  keepEntries,
  keepOffered,
  keepOfferedKeys,
} from "../toolkit";
import { checkEveryItem, forEveryItem } from "./by-item";

export const association = defineQuestionType({
  description: "Brands (the columns) put onto pictures (the options).",
  params: z.strictObject({
    columns: columnList.describe("The brands. Each can go onto any number of pictures."),
  }),
  resolve: () => ({}),
  value: z.record(z.string(), z.array(code)),
  kind: "byOption",
  needs: { options: 1, columns: 1 },
  accept: (value, { columns }) => keepEntries(value, (brands) => applyExclusive(brands, columns)),
  prune: (value, { options, columns }) =>
    keepOfferedKeys(value, options, (brands) => keepOffered(brands, columns)),
  check: (value, question) => checkEveryItem(value, question, "leftToMatch"),
  replaces: (before, after) =>
    Object.entries(before).some(([picture, brands]) =>
      brands.some((brand) => !own(after, picture)?.includes(brand)),
    ),
  random: ({ options, columns }, random) =>
    forEveryItem(options, () =>
      applyExclusive([random.pick(columns).code, random.pick(columns).code], columns),
    ),
  exportColumns: ({ options, columns }) =>
    options.flatMap((picture) =>
      columns.map((brand) => ({
        name: `${picture.code}_${brand.code}`,
        label: `${picture.label}: ${brand.label}`,
        kind: "number",
        valueLabels: CHOSEN_LABELS,
        option: picture.code,
        column: brand.code,
        read: (value) => Number(own(value, picture.code)?.includes(brand.code) ?? false),
      })),
    ),
  summary: ({ options, columns }) => [
    { kind: "grid", options, columns, several: true, chosen: (value) => value },
  ],
});

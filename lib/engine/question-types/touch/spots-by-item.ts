import { z } from "zod";
import { own } from "../../records";
import type { QuestionType } from "../question-type.types";
import { keepOfferedKeys } from "../toolkit";
import { changesAnItem, checkEveryItem, forEveryItem } from "./by-item";
import { AXES, AXIS_LABELS, randomSpot, spot } from "./spot";

const spots = z.record(z.string(), spot);

type SpotsType<Written, Params> = QuestionType<Written, Params, z.output<typeof spots>>;

/** A type that gives each option a spot on an area. */
export const defineSpotsType = <Written, Params>(
  settings: Pick<SpotsType<Written, Params>, "description" | "params" | "resolve" | "summary">,
): SpotsType<Written, Params> => ({
  ...settings,
  value: spots,
  kind: "byOption",
  needs: { options: 1, media: 0 },
  prune: (value, { options }) => keepOfferedKeys(value, options),
  check: (value, question) => checkEveryItem(value, question, "leftToPlace"),
  replaces: changesAnItem,
  random: ({ options }, random) => forEveryItem(options, () => randomSpot(random)),
  exportColumns: ({ options }) =>
    options.flatMap(({ code, label }) =>
      AXES.map((axis) => ({
        name: `${code}_${axis}`,
        label: `${label}, ${AXIS_LABELS[axis]}`,
        kind: "number",
        option: code,
        read: (value) => own(value, code)?.[axis] ?? null,
      })),
    ),
});

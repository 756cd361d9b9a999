import { z } from "zod";
import { code, fileRef, name, text } from "../../schema/fields.schema";
import { labelledSchema } from "../../schema/option.schema";
import type { ExportField } from "../question-type.types";
import type { Summary } from "../summary.types";
import { CHOSEN_LABELS, defineQuestionType, isOffered, YES_NO_LABELS } from "../toolkit";
import { hasLevels, type Card } from "./conjoint-cards";
import { conjointProblems } from "./conjoint-definition";
import { designCards } from "./conjoint-design";
import { keepDesigned, SET_FIELD, setCount, setsLeft } from "./sets";

/** What is stored as `chosen` for "None of these". The cards count from 1. */
export const NO_CARD = 0;

const levelSchema = labelledSchema.extend({
  imageRef: fileRef
    .optional()
    .describe("A picture on the card: a web address, or a file beside this one."),
});

const attributeSchema = labelledSchema.extend({
  levels: z.array(levelSchema).min(2).max(30).describe("The values that a card may have."),
});

const choicesSchema = z.array(
  z.object({ cards: z.array(z.record(z.string(), code)), chosen: z.int().min(NO_CARD) }),
);
type Choices = z.output<typeof choicesSchema>;

export const conjoint = defineQuestionType({
  description: "Choice-based conjoint: one of a few product cards, set after set.",
  format: 2,
  params: z.strictObject({
    attributes: z.array(attributeSchema).min(2).max(12).describe("The rows of every card."),
    cards: z.int().min(2).max(6).default(3).describe("The cards in each set."),
    sets: setCount.max(30).default(8).describe("How many choices the respondent makes."),
    none: z
      .union([z.boolean(), text])
      .optional()
      .describe('Offers "None of these", or this text in its place.'),
    prohibit: z
      .array(z.record(name, code))
      .max(200)
      .default([])
      .describe('Levels that never share a card: [{"brand": "1", "price": "4"}].'),
  }),
  resolve: ({ attributes, none, ...params }, resolver) => ({
    ...params,
    attributes: attributes.map((attribute) => ({
      code: attribute.code,
      label: resolver.text(attribute.label),
      levels: attribute.levels.map((level) => ({
        code: level.code,
        label: resolver.text(level.label),
        imageRef: resolver.file(level.imageRef),
      })),
    })),
    none: Boolean(none),
    noneLabel: typeof none === "boolean" ? undefined : resolver.text(none),
    design: new Array<Card[]>(),
  }),
  value: choicesSchema,
  kind: "list",

  checkDefinition: ({ params }) => conjointProblems(params),
  design: ({ params }, seed) => ({ ...params, design: designCards(params, seed) }),
  fromScript: (scripted, { params: { design } }) =>
    Array.isArray(scripted) && scripted.every((chosen) => typeof chosen === "number")
      ? scripted.map((chosen, index) => ({ cards: design[index], chosen }))
      : scripted,

  prune: (value, { params: { design, none, attributes } }) =>
    keepDesigned(value, design, ({ cards, chosen }, shown) => {
      if (chosen === NO_CARD ? !none : chosen > cards.length) return false;
      if (shown)
        return (
          shown.length === cards.length && shown.every((card, at) => hasLevels(cards[at], card))
        );
      return cards.every((card) =>
        attributes.every(({ code, levels }) => isOffered(card[code] ?? "", levels)),
      );
    }),
  check: (value, { params }) => setsLeft(params.design.length - value.length),
  replaces: (before, after) => before.some(({ chosen }, index) => chosen !== after[index]?.chosen),
  random: ({ params }, random) =>
    params.design.map((cards) => ({
      cards,
      chosen: random.int(params.none ? NO_CARD : 1, cards.length),
    })),

  exportColumns: ({ params }) =>
    Array.from({ length: params.sets }, (_, set) => ({
      name: String(set + 1),
      label: `Card chosen in set ${set + 1}${params.none ? ", or 0 for none" : ""}`,
      kind: "number",
      read: (value) => value[set]?.chosen ?? null,
    })),
  exportTable: ({ params: { attributes, none } }) => ({
    name: "choices",
    fields: [
      SET_FIELD,
      { name: "card", label: "Card, counted from 1, or 0 for none", kind: "number" },
      { name: "chosen", label: "Chosen in its set", kind: "number", valueLabels: CHOSEN_LABELS },
      {
        name: "none",
        label: 'The row for "None of these"',
        kind: "number",
        valueLabels: YES_NO_LABELS,
      },
      ...attributes.map((attribute): ExportField => ({
        name: attribute.code,
        label: attribute.label,
        kind: "code",
        valueLabels: attribute.levels,
      })),
    ],
    rows: (value) =>
      value.flatMap(({ cards, chosen }, set) => {
        const row = (number: number, card?: Card) => [
          set + 1,
          number,
          Number(number === chosen),
          Number(number === NO_CARD),
          ...attributes.map((attribute) => card?.[attribute.code] ?? null),
        ];
        return [
          ...cards.map((card, place) => row(place + 1, card)),
          ...(none ? [row(NO_CARD)] : []),
        ];
      }),
  }),
  summary: ({ params: { attributes, none, noneLabel = "None of these" } }) => {
    const wins = attributes.map(({ code, label, levels }): Summary<Choices> => ({
      kind: "measures",
      code,
      title: label,
      options: levels,
      codes: () => levels.map((level) => level.code),
      measures: [
        {
          code: "wins",
          label: "Share of wins when shown",
          isShare: true,
          read: (sets, level) =>
            sets.flatMap(({ cards, chosen }) =>
              cards.flatMap((card, at) => (card[code] === level ? Number(chosen === at + 1) : [])),
            ),
        },
      ],
    }));
    const read = (sets: Choices) => sets.map(({ chosen }) => Number(chosen === NO_CARD));
    const noCard = { code: "none", label: noneLabel, isShare: true, read };
    return none ? [...wins, { kind: "measures", measures: [noCard] }] : wins;
  },
});

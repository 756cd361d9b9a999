import { z } from "zod";
import { sameJson } from "../../records";
import { code, wording } from "../../schema/fields.schema";
import { defineQuestionType } from "../toolkit";
import {
  keepOfferedMarks,
  kindField,
  markColors,
  markCounts,
  markWithoutKind,
  randomKind,
  SPOT_FIELDS,
  unknownColorCodes,
} from "./marks";
import { passageWords } from "./passage-words";
import { share, spot } from "./spot";

/** A corner and a size that were each rounded may add up to slightly more than 1. */
const FAR_EDGE = 1.0002;

const passageMark = z.object({
  start: z.int().min(0),
  end: z.int().min(1),
  text: z.string().min(1),
  code: code.optional(),
});

const areaMark = spot
  .extend({ width: share.positive(), height: share.positive(), code: code.optional() })
  .refine(({ x, y, width, height }) => x + width <= FAR_EDGE && y + height <= FAR_EDGE);

export const marker = defineQuestionType({
  description: "Words of a passage and areas of a picture, highlighted. The options are the pens.",
  params: z.strictObject({
    passage: wording("The text to highlight. The picture, if any, is in mediaRefs."),
    colors: markColors,
  }),
  resolve: ({ passage, colors }, resolver) => ({ passage: resolver.text(passage) ?? "", colors }),
  value: z.strictObject({
    passages: z.array(passageMark).default([]),
    areas: z.array(areaMark).default([]),
  }),
  kind: { fields: ["passages", "areas"], holdMarks: true },
  needs: { media: 0 },
  checkDefinition(question) {
    if (question.params.passage.trim() || question.mediaRefs[0]) return unknownColorCodes(question);
    return [{ property: "params.passage", cause: "there is neither a passage nor a picture" }];
  },
  prune(value, { options }) {
    const passages = keepOfferedMarks(value.passages, options);
    const areas = keepOfferedMarks(value.areas, options);
    return passages === value.passages && areas === value.areas ? value : { passages, areas };
  },
  settle: (value) => (value.passages.length + value.areas.length > 0 ? value : null),
  check({ passages, areas }, { params, options, mediaRefs }) {
    const stray = passages.find(
      ({ start, end, text }) =>
        end - start !== text.length || params.passage.slice(start, end) !== text,
    );
    if (stray) return { phrase: "notInPassage", slots: { text: stray.text }, isTrueSoFar: true };
    if (areas.length > 0 && mediaRefs.length === 0) return { phrase: "invalidAnswer" };
    return markWithoutKind([...passages, ...areas], options);
  },
  replaces: (before, after) =>
    !sameJson(before.areas, after.areas.slice(0, before.areas.length)) ||
    !before.passages.every((old) =>
      after.passages.some(
        (now) => now.code === old.code && now.start <= old.start && now.end >= old.end,
      ),
    ),
  random({ params: { passage }, options, mediaRefs }, random) {
    const words = random.shuffle(passageWords(passage)).slice(0, 1);
    return {
      passages: words.map(({ start, end }) => ({
        start,
        end,
        text: passage.slice(start, end),
        ...randomKind(options, random),
      })),
      areas: mediaRefs.slice(0, 1).map(() => ({
        x: random.int(0, 70) / 100,
        y: random.int(0, 70) / 100,
        width: random.int(5, 30) / 100,
        height: random.int(5, 30) / 100,
        ...randomKind(options, random),
      })),
    };
  },
  exportColumns: ({ options }) =>
    markCounts(options, ({ passages, areas }) => [...passages, ...areas]),
  exportTable: ({ options }) => ({
    name: "marks",
    fields: [
      kindField(options),
      { name: "text", label: "Highlighted words", kind: "text" },
      { name: "start", label: "Offset of the first character", kind: "number" },
      { name: "end", label: "Offset after the last character", kind: "number" },
      ...SPOT_FIELDS,
      { name: "width", label: "Width of the area", kind: "number" },
      { name: "height", label: "Height of the area", kind: "number" },
    ],
    rows: ({ passages, areas }) => [
      ...passages.map(({ code: pen = null, text, start, end }) => [
        pen,
        text,
        start,
        end,
        null,
        null,
        null,
        null,
      ]),
      ...areas.map(({ code: pen = null, x, y, width, height }) => [
        pen,
        null,
        null,
        null,
        x,
        y,
        width,
        height,
      ]),
    ],
  }),
  summary: ({ options, params: { passage, colors } }) => [
    { kind: "passage", options, colors, passage, marks: (value) => value.passages },
    { kind: "marks", options, colors, marks: (value) => value.areas },
  ],
});

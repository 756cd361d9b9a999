import { z } from "zod";
import { roundTo } from "../../numbers";
import { numberLimit, wording } from "../../schema/fields.schema";
import { defineQuestionType } from "../toolkit";
import {
  allowsNoNumber,
  DEFAULT_DECIMALS,
  numberRuleProblems,
  randomNumber,
  readNumber,
} from "./typed-number";

export const numeric = defineQuestionType({
  description: "A typed number.",
  params: z.strictObject({
    min: numberLimit.optional().describe('The least number, or an earlier answer such as "Q5".'),
    max: numberLimit.optional().describe('The greatest number, or an earlier answer such as "Q5".'),
    decimals: z.int().min(0).max(10).optional().describe("Decimals allowed: 2 unless given."),
    unit: wording("A unit or currency beside the number."),
  }),
  resolve: (params, resolver) => ({
    min: resolver.number(params.min),
    max: resolver.number(params.max),
    decimals: params.decimals,
    unit: resolver.text(params.unit),
  }),
  value: z.union([z.number(), z.string()]),
  kind: "number",
  fromNumber: (number, { decimals = DEFAULT_DECIMALS }) => roundTo(number, decimals),
  checkDefinition: ({ params }) => numberRuleProblems(params),
  allowsNoAnswer: (params) => allowsNoNumber(params),
  settle(value, { params }) {
    const read = readNumber(value, params);
    return typeof read === "number" ? read : null;
  },
  check(value, { params }) {
    if (typeof value === "string" && value.trim() === "") return null;
    const read = readNumber(value, params);
    return typeof read === "number" ? null : read;
  },
  random: ({ params }, random) => randomNumber(params, random),
  exportColumns: ({ params }) => [
    { name: "", label: params.unit ?? "", kind: "number", read: (value) => value },
  ],
  summary: ({ params: { unit } }) => [{ kind: "numbers", unit, read: (value) => Number(value) }],
});

import { z } from "zod";
import { defineQuestionType } from "../toolkit";
import { spotsByItem } from "./spots-by-item";

export const mapping = defineQuestionType({
  description: "The options placed freely on a square, or on the picture in mediaRefs.",
  params: z.strictObject({}),
  resolve: (params) => params,
  ...spotsByItem,
});

import { z } from "zod";
import { flag, keyword } from "../../schema/fields.schema";

export const choiceDisplay = {
  display: keyword(["list", "pictures"]).optional().describe("A list, or a grid of pictures."),
  optionColumns: z
    .int()
    .min(1)
    .max(6)
    .optional()
    .describe("Columns of options, where there is room."),
  search: flag("Puts a search field above a long list."),
};

import { z } from "zod";
import { flag, keyword } from "../../schema/fields.schema";
import { format2 } from "../../schema/formats";

export const scan = format2(flag("Adds a button to the search that finds an item by its barcode."));

export const choiceDisplay = {
  display: keyword(["list", "pictures"]).optional().describe("A list, or a grid of pictures."),
  optionColumns: z
    .int()
    .min(1)
    .max(6)
    .optional()
    .describe("Columns of options, where there is room."),
  search: flag("Puts a search field above a long list."),
  scan,
};

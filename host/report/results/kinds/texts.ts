import { findByCode } from "@/lib/engine/lists/find-item";

import { html } from "../../page/html";
import type { SummaryKind } from "../results.types";

/** It has no figures. A section lists all its texts together, those typed for "Other" too. */
export const texts: SummaryKind<"texts"> = {
  listTexts({ options = [], title, ...part }, { value, addText }) {
    for (const { text, option = "" } of part.texts(value))
      addText(text, [findByCode(options, option)?.label, title].filter(Boolean).join(" · "));
  },
  tables: () => [],
  draw: () => html``,
};
